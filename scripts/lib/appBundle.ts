import { runCommand } from './runCommand';

export const EXPO_OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Exports the production entry as Hermes bytecode. */
export async function exportApp(outputDirectory: string, exportArguments: string[]): Promise<void> {
  const environment = { ...EXPO_OFFLINE_ENVIRONMENT, CI: 'true' };
  await runCommand('expo', ['export', '--output-dir', outputDirectory, ...exportArguments], environment);
}
