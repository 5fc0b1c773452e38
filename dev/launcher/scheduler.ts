import { setTimeout as delay } from 'node:timers/promises';
import { getFunctionsOrigin, type BackendSettings } from '@lichthof/dev/backendSettings';
import { isResponding } from './processes';

const SCHEDULE_INTERVAL_MS = 5000;

/** Runs every scheduled job on an interval. It never resolves; a failed run appears in the emulator log. */
export async function runScheduler(settings: BackendSettings): Promise<never> {
  for (;;) {
    await Promise.all([isResponding(`${getFunctionsOrigin(settings)}/runScheduledJobs`), delay(SCHEDULE_INTERVAL_MS)]);
  }
}
