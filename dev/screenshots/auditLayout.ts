import type { Page } from 'playwright-core';
import { getTranslations } from '@/i18n/translations';
import { measureLayout, type ControlMetrics, type TextMetrics } from './measureLayout';
import type { Variant } from './variants';

const MIN_TARGET_SIZE = 44;
/** The transparent margin of a target may reach this far into a safe-area inset. */
const INSET_TOLERANCE = 8;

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

function getTextProblems(metrics: TextMetrics, appTexts: Set<string>): string[] {
  const text = `Text "${metrics.text.slice(0, 40)}"`;
  // A member's text may be truncated or have a word that is wider than its line.
  const isAppText = appTexts.has(metrics.text);
  const problems = [];
  if (metrics.isOutsideScreen) problems.push(`${text} extends beyond the screen`);
  if (isAppText && metrics.isTruncated) problems.push(`${text} is truncated`);
  if (isAppText && metrics.hasSplitWord) problems.push(`${text} wraps inside a word`);
  return problems;
}

function listStrings(value: unknown): string[] {
  return typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(listStrings);
}

/** Returns the accessibility and layout problems of the visible screen. */
export async function auditLayout(page: Page, variant: Variant): Promise<string[]> {
  const { controls, texts } = await measureLayout(page);
  const appTexts = new Set(listStrings(getTranslations(variant.locale)));
  return [
    ...controls.flatMap((metrics) => getControlProblems(metrics, variant)),
    ...texts.flatMap((metrics) => getTextProblems(metrics, appTexts)),
  ];
}
