import { parseArgs } from 'node:util';
import { chromium } from 'playwright-core';
import type { Ports } from '@lichthof/dev/backendSettings';
import { createDevServices } from '@lichthof/dev/functions/devServices';
import { startTemporaryBackend } from '@lichthof/dev/launcher/backend';
import { startMetro } from '@lichthof/dev/launcher/metro';
import { getDevPorts } from '@lichthof/dev/launcher/ports';
import { superviseProcesses, type ProcessSupervisor } from '@lichthof/dev/launcher/processes';
import { seedCampus } from '@lichthof/dev/seed/seedCampus';
import { runCommand } from '@scripts/lib/runCommand';
import { runScript, ScriptError } from '@scripts/lib/runScript';
import { ALL_SCENES } from './allScenes';
import { captureScene } from './captureScene';
import { VARIANTS } from './variants';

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
    const variants = VARIANTS.filter(({ name }) => new RegExp(options.variant).test(name));
    let problemCount = 0;
    for (const scene of scenes) {
      for (const locale of new Set(variants.map((variant) => variant.locale))) {
        const localeVariants = variants.filter((variant) => variant.locale === locale);
        const problems = await captureScene(browser, ports, scene, locale, localeVariants);
        for (const problem of problems) console.error(`${scene.name}: ${problem}`);
        problemCount += problems.length;
      }
    }
    console.log(`Captured ${scenes.length} scenes in ${variants.length} variants to screenshots/.`);
    if (problemCount > 0) throw new ScriptError(`The scenes have ${problemCount} problems.`);
  }),
);
