import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';
import { DEFAULT_PORTS, type Ports } from '@lichthof/dev/backendSettings';
import { ScriptError } from '@scripts/lib/runScript';

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

async function findTakenPort(ports: Partial<Ports>): Promise<[name: string, port: number] | undefined> {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) return [name, port];
  }
  return undefined;
}

export async function assertPortsFree(ports: Partial<Ports>): Promise<void> {
  const taken = await findTakenPort(ports);
  if (!taken) return;
  throw new ScriptError(`Port ${taken[1]} (${taken[0]}) is in use. Stop its process or set LICHTHOF_PORT_OFFSET.`);
}

function getPorts(offset: number): Ports {
  return Object.fromEntries(Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + offset])) as Ports;
}

export function getDevPorts(): Ports {
  return getPorts(Number(process.env.LICHTHOF_PORT_OFFSET ?? 0));
}

/** Returns free ports below the ephemeral range, where an outgoing connection could take one before it is bound. */
export async function findFreePorts(): Promise<Ports> {
  const ports = getPorts(randomInt(10_000, 22_000));
  return (await findTakenPort(ports)) ? findFreePorts() : ports;
}
