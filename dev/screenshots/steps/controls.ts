import type { Locator, Page } from 'playwright-core';

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'textbox';

/** Screens below the top of the stack stay in the document, so the last visible match is the one on screen. */
export function findControl(page: Page, name: string | RegExp, role: ControlRole = 'button'): Locator {
  return page.getByRole(role, { name }).filter({ visible: true }).last();
}

/** A string matches any part of the control's name. */
export function pressControl(page: Page, name: string | RegExp, role?: ControlRole): Promise<void> {
  return findControl(page, name, role).click();
}

export function pressExactControl(page: Page, name: string, role?: ControlRole): Promise<void> {
  return pressControl(page, new RegExp(`^${name}$`), role);
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).filter({ visible: true }).last().fill(text);
}

export function waitUntilLoaded(page: Page): Promise<void> {
  return page.getByRole('progressbar').first().waitFor({ state: 'detached' });
}

/** Playwright scrolls to a control outside the viewport, which would displace a sheet that is still opening. */
export async function waitUntilSheetOpened(page: Page, closeLabel: string): Promise<void> {
  const closeButton = await findControl(page, new RegExp(`^${closeLabel}$`)).elementHandle();
  await page.waitForFunction((button) => button!.getBoundingClientRect().bottom < window.innerHeight, closeButton);
  await closeButton?.waitForElementState('stable');
}
