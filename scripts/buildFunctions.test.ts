import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { parse } from 'dotenv';
import { deleteApp, getApp } from 'firebase-admin/app';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { FUNCTIONS_REGION } from '@lichthof/domain/core/appIdentity';
import { ANONYMOUS_CALLER } from '@lichthof/dev/seed/actors';
import { FEATURES } from '@lichthof/functions/features';
import { createThreeMemberBackend } from '@test/backend/threeMemberBackend';
import { createFunctionClient } from '@test/backend/functionClient';
import { LOOPBACK_HOST } from '@test/backend/loopbackServer';
import { extractPdfLines } from '@test/backend/pdfText';
import { startS3Server } from '@test/backend/s3Server';
import { readAllFiles } from '@test/backend/storedData';
import { createJpeg } from '@test/backend/testBackend';
import { backendSettings } from '@test/backendSettings';
import { readMails } from '@test/http/httpClient';
import { ROOT_DIRECTORY } from './lib/paths';
import { runCommand } from './lib/runCommand';

const SETTINGS = {
  LICHTHOF_PUBLIC_ORIGIN: 'https://lichthof.example',
  LICHTHOF_OPERATOR_NAME: 'Lichthof gGmbH',
  LICHTHOF_OPERATOR_ADDRESS: 'Hofstraße 1, 80333 München',
  LICHTHOF_OPERATOR_EMAIL: 'team@lichthof.example',
  LICHTHOF_MAIL_FROM: 'Lichthof <team@lichthof.example>',
  LICHTHOF_S3_BUCKET_URL: 'https://files.example',
  LICHTHOF_S3_REGION: 'eu-central-1',
  LICHTHOF_S3_ACCESS_KEY_ID: 'access-key',
  LICHTHOF_ANDROID_CERTIFICATE_SHA256: '00:00',
  LICHTHOF_APPLE_TEAM_ID: 'TEAM',
  LICHTHOF_APNS_KEY_ID: 'KEY',
  LICHTHOF_APNS_SANDBOX: 'false',
};

let bundleDirectory: string;

beforeAll(async () => {
  bundleDirectory = await mkdtemp(path.join(tmpdir(), 'lichthof-functions-'));
});
afterAll(() => rm(bundleDirectory, { recursive: true }));

const buildBundle = (settings = {}) =>
  runCommand('tsx', ['scripts/buildFunctions.ts', bundleDirectory], { ...SETTINGS, ...settings });
const readBundleFile = (name: string) => readFile(path.join(bundleDirectory, name), 'utf8');
const createBundleRequire = () => createRequire(path.join(bundleDirectory, 'index.js'));

async function readDependencies(): Promise<Record<string, string>> {
  return JSON.parse(await readBundleFile('package.json')).dependencies;
}

/** Stands in for `npm install`. Node resolves the dependencies of a linked package from its real path. */
async function linkDependencies() {
  for (const name of Object.keys(await readDependencies())) {
    const linkPath = path.join(bundleDirectory, 'node_modules', name);
    await mkdir(path.dirname(linkPath), { recursive: true });
    await symlink(path.join(ROOT_DIRECTORY, 'node_modules', name), linkPath, 'junction');
  }
}

/** Loads the bundle with its own `.env` file, and points its production services at the test's database and servers. */
async function startBundle() {
  const backend = await createThreeMemberBackend();
  const { auth, fileStore } = backend.services;
  const environment = {
    ...parse(await readBundleFile('.env')),
    FIREBASE_CONFIG: JSON.stringify({ projectId: auth.app.options.projectId }),
    LICHTHOF_S3_BUCKET_URL: await startS3Server(fileStore),
    LICHTHOF_S3_SECRET_ACCESS_KEY: 'secret',
    LICHTHOF_SMTP_URL: `smtp://${LOOPBACK_HOST}:${backendSettings.ports.smtp}?ignoreTLS=true`,
    LICHTHOF_APNS_KEY: 'unused',
  };
  for (const [name, value] of Object.entries(environment)) vi.stubEnv(name, value);
  const requireInBundle = createBundleRequire();
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    delete requireInBundle.cache[requireInBundle.resolve('./index.js')];
    await deleteApp(getApp());
  });
  return { ...backend, client: await createFunctionClient(requireInBundle('./index.js'), auth) };
}

it('names a missing setting', async () => {
  await expect(buildBundle({ LICHTHOF_OPERATOR_NAME: '' })).rejects.toThrow(
    'A deployment needs these settings: LICHTHOF_OPERATOR_NAME.',
  );
});

it('refuses an origin that ends in a slash', async () => {
  await expect(buildBundle({ LICHTHOF_PUBLIC_ORIGIN: 'https://lichthof.example/' })).rejects.toThrow(
    'LICHTHOF_PUBLIC_ORIGIN must not end in a slash.',
  );
});

describe('the bundle outside the checkout', () => {
  beforeAll(async () => {
    await buildBundle();
    await linkDependencies();
  });

  it('cannot resolve a package that it does not declare', () => {
    expect(() => createBundleRequire().resolve('express')).toThrow("Cannot find module 'express'");
  });

  it('declares the installed version of each dependency, because it has no lockfile', async () => {
    for (const [name, version] of Object.entries(await readDependencies())) {
      expect(JSON.parse(await readBundleFile(`node_modules/${name}/package.json`))).toMatchObject({ name, version });
    }
  });

  it('lists every function in its region for the discovery that `firebase deploy` runs', async () => {
    const manifestPath = path.join(bundleDirectory, 'manifest.json');
    const env = { ...process.env, FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath };
    await promisify(execFile)('firebase-functions', { cwd: bundleDirectory, env });
    const endpoints: Record<string, { region: string[] }> = JSON.parse(await readBundleFile('manifest.json')).endpoints;

    const expectedNames = FEATURES.flatMap(({ operations, httpHandlers, triggers, scheduledJobs }) =>
      [operations, httpHandlers, triggers, scheduledJobs].flatMap((definitions) => Object.keys(definitions ?? {})),
    );
    expect(Object.entries(endpoints).map(([name, { region }]) => [name, region])).toEqual(
      expectedNames.map((name) => [name, [FUNCTIONS_REGION]]),
    );
  });

  it('processes an image', async () => {
    const { services, client, member } = await startBundle();
    const response = await client.sendRequest('uploadMedia?kind=post', member, await createJpeg(1040, 780));
    const { key } = await response.json();
    const thumbnail = await services.fileStore.get(`thumbnail/${key}`);
    expect(await sharp(thumbnail!).metadata()).toMatchObject({ format: 'webp', width: 520 });
  });

  it('renders a PDF with its fonts', async () => {
    const { services, client, member, createPoll } = await startBundle();
    const pollId = await createPoll(member);
    await services.firestore.doc(`polls/${pollId}`).update({ question: 'Київ م 王 🎉', closesAt: new Date(0) });

    await client.callFunction('closePoll', member, { pollId });

    const [pdf] = readAllFiles(services).values();
    expect((await extractPdfLines(pdf!)).join('')).toMatch(/Київ.*م.*王.*🎉/u);
  });

  it('sends a mail with the settings of its build', async () => {
    const { client } = await startBundle();
    await client.callFunction('requestSignup', ANONYMOUS_CALLER, { email: 'bundle@tum.de', locale: 'de' });
    expect(await readMails('bundle@tum.de')).toEqual([expect.stringContaining(SETTINGS.LICHTHOF_OPERATOR_ADDRESS)]);
  });
});
