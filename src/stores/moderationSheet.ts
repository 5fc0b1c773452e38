import { create } from 'zustand';
import type { Measure, ModerationCase } from '@lichthof/domain/moderation/cases';
import type { ReportTarget } from '@lichthof/domain/moderation/targets';

type ModerationSheet =
  { name: 'report'; target: ReportTarget } | { name: 'measure'; moderationCase: ModerationCase; measure: Measure };

/** One host renders the sheet, so it stays open when the row that opened it is recycled or removed. */
export const useModerationSheetStore = create<{ sheet: ModerationSheet | null }>(() => ({ sheet: null }));

export function showReportSheet(target: ReportTarget): void {
  useModerationSheetStore.setState({ sheet: { name: 'report', target } });
}

export function showMeasureSheet(moderationCase: ModerationCase, measure: Measure): void {
  useModerationSheetStore.setState({ sheet: { name: 'measure', moderationCase, measure } });
}

export function hideModerationSheet(): void {
  useModerationSheetStore.setState({ sheet: null });
}
