import { z } from 'zod/v3';

const MAX_FRAME_COUNT = 30;
const IDENTIFIER = '[\\w$.<>]{1,80}';
const FRAME_PATTERN = new RegExp(`^\\s+at (${IDENTIFIER}) \\(.*:(\\d{1,9}:\\d{1,9})\\)$`);

/** A report has no free-text field: an error message or a file path can contain personal data. */
export const crashReportSchema = z
  .object({
    errorName: z.string().regex(new RegExp(`^${IDENTIFIER}$`)),
    frames: z.array(z.string().regex(new RegExp(`^${IDENTIFIER}:\\d{1,9}:\\d{1,9}$`))).max(MAX_FRAME_COUNT),
    platform: z.string().regex(/^[a-z]{1,10}$/),
    appVersion: z.string().regex(/^[\d.]{1,20}$/),
  })
  .strict();
export type CrashReport = z.infer<typeof crashReportSchema>;

/** Reduces a stack trace to `function:line:column` entries, which a source map resolves. */
export function getStackFrames(stack: string): string[] {
  return stack
    .split('\n')
    .flatMap((line) => {
      const match = FRAME_PATTERN.exec(line);
      return match ? [`${match[1]}:${match[2]}`] : [];
    })
    .slice(0, MAX_FRAME_COUNT);
}
