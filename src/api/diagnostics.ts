import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getStackFrames, type CrashReport } from '@lichthof/domain/diagnostics/crashReports';
import type { Backend } from '@/services/backend';
import { callFunction } from './callFunction';

/** Sends the type and code locations of `error`, never its message. It does not reject. */
export async function reportCrash(backend: Backend, error: unknown): Promise<void> {
  const report: CrashReport = {
    errorName: error instanceof Error ? error.name : typeof error,
    frames: error instanceof Error ? getStackFrames(error.stack ?? '') : [],
    platform: Platform.OS,
    appVersion: Constants.expoConfig?.version ?? '0',
  };
  await callFunction(backend, 'reportCrash', report).catch(() => undefined);
}
