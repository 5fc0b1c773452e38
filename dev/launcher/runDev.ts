import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { toString as renderQrCode } from 'qrcode';
import { getFunctionsOrigin, type BackendSettings } from '@lichthof/dev/backendSettings';
import { createDevServices } from '@lichthof/dev/functions/devServices';
import { isSeeded, seedCampus } from '@lichthof/dev/seed/seedCampus';
import { TEST_LOGINS } from '@lichthof/dev/testLogins';
import { ROOT_DIRECTORY } from '@scripts/lib/paths';
import { runScript, ScriptError } from '@scripts/lib/runScript';
import { startBackend } from './backend';
import { startMetro } from './metro';
import { assertPortsFree, getDevPorts } from './ports';
import { superviseProcesses } from './processes';
import { runScheduler } from './scheduler';

const { values: options } = parseArgs({ options: { lan: { type: 'boolean' }, 'backend-only': { type: 'boolean' } } });

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new ScriptError('This computer has no IPv4 address on a local network.');
  return lanAddress.address;
}

function getAppLinkPrefix(host: string, metroPort: number): string {
  if (options['backend-only']) return 'lichthof://';
  return options.lan ? `exp://${host}:${metroPort}/--/` : `http://localhost:${metroPort}/`;
}

function createSettings(): BackendSettings {
  const host = options.lan ? getLanAddress() : '127.0.0.1';
  const ports = getDevPorts();
  const dataDirectory = path.resolve(ROOT_DIRECTORY, process.env.LICHTHOF_DATA_DIRECTORY ?? '.data');
  return { host, ports, dataDirectory, appLinkPrefix: getAppLinkPrefix(host, ports.metro) };
}

function printBackendSummary(settings: BackendSettings): void {
  const logins = Object.values(TEST_LOGINS).map(({ email, displayName }) => `  ${displayName.padEnd(40)} ${email}`);
  console.log(`
Test logins (tap "Dev" in the app, or request a mail):
${logins.join('\n')}

  Mail inbox       http://127.0.0.1:${settings.ports.mailWeb}
  Functions        ${getFunctionsOrigin(settings)}
  Data and logs    ${settings.dataDirectory}

Lichthof backend ready`);
}

async function printAppSummary({ host, ports }: BackendSettings): Promise<void> {
  const expoGoUrl = `exp://${host}:${ports.metro}`;
  if (options.lan) console.log(await renderQrCode(expoGoUrl, { type: 'terminal', small: true }));
  console.log(`
  Expo Go          ${expoGoUrl}
  Browser preview  http://localhost:${ports.metro}

Press Ctrl-C to stop.`);
}

runScript(() =>
  superviseProcesses(async (supervisor) => {
    const settings = createSettings();
    const { metro, ...backendPorts } = settings.ports;
    await assertPortsFree(options['backend-only'] ? backendPorts : { ...backendPorts, metro });

    console.log('Starting the emulators …');
    await startBackend(supervisor, settings, 'persistent');
    const services = createDevServices(settings);
    if (!(await isSeeded(services))) {
      console.log('Seeding the campus …');
      await seedCampus(services);
    }
    printBackendSummary(settings);

    if (!options['backend-only']) {
      await startMetro(supervisor, settings);
      await printAppSummary(settings);
    }
    await runScheduler(settings);
  }),
);
