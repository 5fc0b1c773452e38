import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { TEST_SEED } from '@test/randomness';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Each fault closes the connection: a drop instead of forwarding a chunk, a cut after forwarding half of it. */
const FAULTS_BY_DIRECTION = {
  request: ['dropRequest', 'cutRequest'],
  response: ['dropResponse', 'cutResponse'],
} as const;

type Direction = keyof typeof FAULTS_BY_DIRECTION;
export type Fault = (typeof FAULTS_BY_DIRECTION)[Direction][number];
export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

/** Returns the number at `index` of a seeded sequence in the range [0, 1). */
function getRandomFraction(index: number) {
  return createHash('sha256').update(`${TEST_SEED}:${index}`).digest().readUInt32BE() / 2 ** 32;
}

/** Forwards TCP connections to `targetPort` on loopback, so it serves HTTP and gRPC alike. It starts without faults. */
export async function startFaultProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  const scheduledFaults: Fault[] = [];
  const injectedFaults: Fault[] = [];
  let faultRate = 0;
  let chunkCount = 0;

  function selectFault(direction: Direction) {
    const faults: readonly Fault[] = FAULTS_BY_DIRECTION[direction];
    if (scheduledFaults[0]) return faults.includes(scheduledFaults[0]) ? scheduledFaults.shift() : undefined;
    const fraction = getRandomFraction(chunkCount++);
    return fraction < faultRate ? faults[Math.floor((fraction / faultRate) * faults.length)] : undefined;
  }

  function forwardChunks(source: Socket, target: Socket, direction: Direction) {
    sockets.add(source);
    source.on('data', (chunk: Buffer) => {
      const fault = selectFault(direction);
      if (!fault) return void target.write(chunk);
      injectedFaults.push(fault);
      if (fault.startsWith('cut')) target.write(chunk.subarray(0, chunk.length / 2));
      source.destroy();
    });
    // A socket emits 'close' after every error.
    source.on('error', () => undefined);
    source.on('close', () => {
      sockets.delete(source);
      target.destroySoon();
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ host: LOOPBACK_ADDRESS, port: targetPort, noDelay: true });
    forwardChunks(client, upstream, 'request');
    forwardChunks(upstream, client, 'response');
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    injectedFaults,
    /** Sets the probability of a fault per chunk. */
    setFaultRate: (rate: number) => void (faultRate = rate),
    /** Injects `faults` in order, each at the next chunk of its direction. */
    scheduleFaults: (...faults: Fault[]) => void scheduledFaults.push(...faults),
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
