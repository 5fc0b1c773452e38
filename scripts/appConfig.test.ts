import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import germanTexts from '@assets/locales/de.json';
import { EXPO_OFFLINE_ENVIRONMENT } from './lib/appBundle';
import { runCommand } from './lib/runCommand';

interface ManifestEntry {
  $: Record<string, string>;
}

let permissions: ManifestEntry[];
let applicationMetaData: ManifestEntry[];
let usageDescriptionKeys: string[];
let associatedDomains: string[];

beforeAll(async () => {
  const environment = { ...EXPO_OFFLINE_ENVIRONMENT, LICHTHOF_PUBLIC_ORIGIN: 'https://lichthof.example' };
  const config = JSON.parse(await runCommand('expo', ['config', '--type', 'introspect', '--json'], environment));
  const { android, ios } = config._internal.modResults;
  permissions = android.manifest.manifest['uses-permission'];
  applicationMetaData = android.manifest.manifest.application[0]['meta-data'];
  usageDescriptionKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  associatedDomains = ios.entitlements['com.apple.developer.associated-domains'];
});

it('declares only the Android permissions that the app uses', () => {
  const names = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.split('.').at(-1));
  // The photo picker needs the storage permissions up to Android 12.
  expect(names.sort()).toEqual(['INTERNET', 'READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
});

it('does not register with FCM at launch', () => {
  expect(applicationMetaData).toContainEqual({
    $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
  });
});

it('declares only the iOS permissions that the app uses', () => {
  expect(usageDescriptionKeys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

it('has a German text for every iOS permission', () => {
  expect(Object.keys(germanTexts.ios).sort()).toEqual(usageDescriptionKeys.sort());
});

it('associates the app with the public origin', () => {
  expect(associatedDomains).toEqual(['applinks:lichthof.example']);
});

it('fails a store build and names the missing operator setting', async () => {
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'lichthof-prebuild-'));
  onTestFinished(() => rm(projectDirectory, { recursive: true }));
  for (const name of ['app.config.ts', 'package.json']) await cp(name, path.join(projectDirectory, name));
  for (const name of ['node_modules', 'assets']) await symlink(path.resolve(name), path.join(projectDirectory, name));

  const prebuildArguments = ['prebuild', projectDirectory, '--no-install', '--platform', 'ios'];
  const prebuild = runCommand('expo', prebuildArguments, {
    ...EXPO_OFFLINE_ENVIRONMENT,
    CI: 'true',
    LICHTHOF_OPERATOR_NAME: '',
  });

  await expect(prebuild).rejects.toThrow(/A store build needs these settings: .*LICHTHOF_OPERATOR_NAME/);
});

it('depends on no analytics or advertising SDK', async () => {
  const lockfile = JSON.parse(await readFile('package-lock.json', 'utf8'));
  const pattern =
    /analytics|amplitude|mixpanel|posthog|@segment\/|appsflyer|admob|mobile-ads|fbsdk|sentry|expo-insights|tracking/;
  const packagePaths = Object.keys(lockfile.packages).filter((packagePath) => pattern.test(packagePath));
  // The firebase package installs every Firebase module. `npm run check:bundles` proves that the app imports none of these.
  expect(packagePaths.filter((packagePath) => !packagePath.includes('@firebase/analytics'))).toEqual([]);
});
