import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from 'playwright-core';
import type { Ports } from '@lichthof/dev/backendSettings';
import { createDevServices } from '@lichthof/dev/functions/devServices';
import { startTemporaryBackend } from '@lichthof/dev/launcher/backend';
import { startMetro } from '@lichthof/dev/launcher/metro';
import { getDevPorts } from '@lichthof/dev/launcher/ports';
import { superviseProcesses, type ProcessSupervisor } from '@lichthof/dev/launcher/processes';
import { seedCampus } from '@lichthof/dev/seed/seedCampus';
import { ROOT_DIRECTORY } from '@scripts/lib/paths';
import { runCommand } from '@scripts/lib/runCommand';
import { runScript, ScriptError } from '@scripts/lib/runScript';
import { ALL_SCENES } from './allScenes';
import { captureScene, type Variant } from './captureScene';

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 54, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS: Record<string, Variant> = {
  'de-light': { ...PHONE, locale: 'de', colorScheme: 'light' },
  'en-dark': { ...PHONE, locale: 'en', colorScheme: 'dark' },
  'de-small': { ...SMALL_PHONE, locale: 'de', colorScheme: 'light' },
};

const CHROMIUM_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
];

const { values: options } = parseArgs({
  options: {
    scene: { type: 'string', default: '' },
    variant: { type: 'string', default: '' },
    attach: { type: 'boolean' },
  },
});

async function findChromium(): Promise<string> {
  const executablePath = process.env.CHROMIUM_PATH ?? (await runCommand('which', ['chromium'], {}).catch(() => ''));
  if (!executablePath) throw new ScriptError('Screenshots need "chromium" on the PATH, or its path in CHROMIUM_PATH.');
  return executablePath.trim();
}

async function startSeededApp(supervisor: ProcessSupervisor): Promise<Ports> {
  const settings = await startTemporaryBackend(supervisor, 'sequential');
  await Promise.all([seedCampus(createDevServices(settings)), startMetro(supervisor, settings)]);
  return settings.ports;
}

runScript(() =>
  superviseProcesses(async (supervisor) => {
    const executablePath = await findChromium();
    const ports = options.attach ? getDevPorts() : await startSeededApp(supervisor);
    const browser = await chromium.launch({ executablePath, args: CHROMIUM_FLAGS });
    supervisor.addCleanup(() => browser.close());

    const scenes = ALL_SCENES.filter(({ name }) => new RegExp(options.scene).test(name));
    const variants = Object.entries(VARIANTS).filter(([name]) => new RegExp(options.variant).test(name));
    let failureCount = 0;
    for (const [variantName, variant] of variants) {
      for (const scene of scenes) {
        const outputPath = path.join(ROOT_DIRECTORY, 'screenshots', variantName, `${scene.name}.png`);
        await captureScene(browser, ports, scene, variant, outputPath).catch((error: unknown) => {
          failureCount += 1;
          console.error(`${variantName}/${scene.name} failed: ${String(error)}`);
        });
      }
      console.log(`Wrote ${scenes.length} screenshots to screenshots/${variantName}.`);
    }
    if (failureCount > 0) throw new ScriptError(`${failureCount} scenes failed.`);
  }),
);
