import { useEffect, type ReactNode } from 'react';
import { hideModerationSheet, useModerationSheetStore } from '@/stores/moderationSheet';
import { MeasureSheet } from './MeasureSheet';
import { ReportSheet } from './ReportSheet';

/** Renders the sheet that `showReportSheet` or `showMeasureSheet` opens. */
export function ModerationSheetHost(): ReactNode {
  const sheet = useModerationSheetStore((state) => state.sheet);
  // The host unmounts when a session ends, and the next account must not inherit the sheet.
  useEffect(() => hideModerationSheet, []);
  if (sheet === null) return null;
  return sheet.name === 'report' ? (
    <ReportSheet target={sheet.target} />
  ) : (
    <MeasureSheet moderationCase={sheet.moderationCase} measure={sheet.measure} />
  );
}
