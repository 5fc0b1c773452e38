import type { Page } from 'playwright-core';

const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [tabindex="0"]';
/** Screens below the top of the stack, decorations and the dev handle. */
const EXCLUDED_SELECTOR = '[aria-hidden=true], [data-testid=account-picker]';

export interface ControlMetrics {
  name: string;
  hasRole: boolean;
  width: number;
  height: number;
  /** The distances to the edges of the screen, with the control scrolled as far away from that edge as possible. */
  topDistance: number;
  bottomDistance: number;
}

export interface TextMetrics {
  text: string;
  isOutsideScreen: boolean;
  isTruncated: boolean;
  hasSplitWord: boolean;
}

/** Runs in the page. */
function measureControls(elements: HTMLElement[], excludedSelector: string): ControlMetrics[] {
  return elements
    .filter((element) => !element.closest(excludedSelector) && getComputedStyle(element).display !== 'inline')
    .map((element) => {
      const { top, bottom } = element.getBoundingClientRect();
      let topDistance = top;
      let bottomDistance = window.innerHeight - bottom;
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        if (getComputedStyle(parent).overflowY !== 'auto') continue;
        topDistance += parent.scrollTop;
        bottomDistance += parent.scrollHeight - parent.clientHeight - parent.scrollTop;
      }
      return {
        name: element.ariaLabel ?? element.innerText,
        hasRole: element.role !== null || element.tagName !== 'DIV',
        width: element.offsetWidth,
        height: element.offsetHeight,
        topDistance,
        bottomDistance,
      };
    });
}

/** Runs in the page. */
function measureTexts(elements: HTMLElement[], excludedSelector: string): TextMetrics[] {
  return elements
    .filter((element) => !element.closest(excludedSelector))
    .map((element) => {
      let isInHorizontalList = false;
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        isInHorizontalList ||= getComputedStyle(parent).overflowX === 'auto';
      }
      const textNode = element.firstChild instanceof Text ? element.firstChild : new Text();
      const hasSplitWord = [...textNode.data.matchAll(/\p{L}+/gu)].some(({ index, 0: word }) => {
        const range = new Range();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      });
      const { left, right } = element.getBoundingClientRect();
      return {
        text: element.textContent,
        isOutsideScreen: !isInHorizontalList && (left < -1 || right > window.innerWidth + 1),
        isTruncated: element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 8,
        hasSplitWord,
      };
    });
}

/** Measures the controls and texts of the visible screen. */
export async function measureLayout(page: Page): Promise<{ controls: ControlMetrics[]; texts: TextMetrics[] }> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(measureControls, EXCLUDED_SELECTOR);
  const texts = await page
    .locator(':is(div, h1)[dir=auto]')
    .filter({ visible: true })
    .evaluateAll(measureTexts, EXCLUDED_SELECTOR);
  return { controls, texts };
}
