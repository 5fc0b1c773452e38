import type { Page } from 'playwright-core';
import { getTranslations } from '@/i18n/translations';
import type { Variant } from './variants';

const MIN_TARGET_SIZE = 44;
/** The transparent margin of a target may reach this far into a safe-area inset. */
const INSET_TOLERANCE = 8;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [tabindex="0"]';
/** Screens below the top of the stack, decorations and the dev handle. */
const EXCLUDED_SELECTOR = '[aria-hidden=true], [data-testid=account-picker]';

interface ControlMetrics {
  name: string;
  hasRole: boolean;
  width: number;
  height: number;
  /** The distances to the edges of the screen, with the control scrolled as far away from that edge as possible. */
  topDistance: number;
  bottomDistance: number;
}

interface TextMetrics {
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

function getControlProblems(metrics: ControlMetrics, { insets }: Variant): string[] {
  const { name, hasRole, width, height, topDistance, bottomDistance } = metrics;
  const control = `Control "${name.slice(0, 40).replaceAll('\n', ' ')}"`;
  const problems = [];
  if (name.trim() === '') problems.push(`A control of ${width} × ${height} has no label`);
  if (!hasRole) problems.push(`${control} has no role`);
  if (Math.min(width, height) < MIN_TARGET_SIZE) problems.push(`${control} is smaller than ${MIN_TARGET_SIZE} dp`);
  // A large control, such as a photo, may extend into an inset while a whole target remains outside it.
  const allowedOverlap = INSET_TOLERANCE + Math.max(0, height - MIN_TARGET_SIZE);
  if (insets.top - topDistance > allowedOverlap) problems.push(`${control} is under the status bar`);
  if (insets.bottom - bottomDistance > allowedOverlap) problems.push(`${control} is under the home indicator`);
  return problems;
}

function getTextProblems(metrics: TextMetrics, variant: Variant, appTexts: Set<string>): string[] {
  const text = `Text "${metrics.text.slice(0, 40)}"`;
  // A member's text may be truncated, and at large sizes a long word cannot fit on one line.
  const isAppText = appTexts.has(metrics.text);
  const problems = [];
  if (metrics.isOutsideScreen) problems.push(`${text} extends beyond the screen`);
  if (isAppText && metrics.isTruncated) problems.push(`${text} is truncated`);
  if (isAppText && metrics.hasSplitWord && variant.fontScale === 1) problems.push(`${text} wraps inside a word`);
  return problems;
}

function listStrings(value: unknown): string[] {
  return typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(listStrings);
}

/** Returns the accessibility and layout problems of the visible screen. */
export async function auditLayout(page: Page, variant: Variant): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(measureControls, EXCLUDED_SELECTOR);
  const texts = await page
    .locator(':is(div, h1)[dir=auto]')
    .filter({ visible: true })
    .evaluateAll(measureTexts, EXCLUDED_SELECTOR);
  const appTexts = new Set(listStrings(getTranslations(variant.locale)));
  return [
    ...controls.flatMap((metrics) => getControlProblems(metrics, variant)),
    ...texts.flatMap((metrics) => getTextProblems(metrics, variant, appTexts)),
  ];
}
