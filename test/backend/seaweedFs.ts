import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { vi } from 'vitest';
import { findFreePorts } from '@lichthof/dev/launcher/ports';
import { createS3FileStore } from '@lichthof/functions/services/s3FileStore';

const CREDENTIALS = { accessKeyId: 'test', secretAccessKey: 'test-secret', region: 'eu-central-1' };
const PORT_OPTIONS = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [`-${name}.port`, `-${name}.port.grpc`]);

/** Starts SeaweedFS on loopback with one bucket. `weed` must be on the PATH. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'lichthof-s3-'));
  const configPath = path.join(directory, 's3.json');
  const credentials = [{ accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey }];
  await writeFile(
    configPath,
    JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }] }),
  );

  const ports = Object.values(await findFreePorts());
  const server = spawn(
    'weed',
    [
      ...'server -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -master.volumeSizeLimitMB=128'.split(' '),
      ...'-volume.max=20 -volume.minFreeSpace=50MiB -filer -s3 -s3.port.iceberg=0'.split(' '),
      `-dir=${directory}`,
      `-s3.config=${configPath}`,
      ...PORT_OPTIONS.map((option, index) => `${option}=${ports[index]}`),
    ],
    { stdio: 'ignore' },
  );
  await once(server, 'spawn');

  const settings = { ...CREDENTIALS, bucketUrl: `http://127.0.0.1:${ports[0]}/media` };
  await vi.waitFor(
    async () => {
      await new AwsClient({ ...CREDENTIALS, service: 's3', retries: 0 }).fetch(settings.bucketUrl, { method: 'PUT' });
      await createS3FileStore(settings).put('ready', Buffer.from('1'), 'text/plain');
    },
    { timeout: 100_000, interval: 500 },
  );

  return {
    settings,
    async stop() {
      server.kill('SIGKILL');
      await once(server, 'exit');
      await rm(directory, { recursive: true });
    },
  };
}
