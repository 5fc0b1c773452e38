// Lets this file import TypeScript modules.
import 'tsx/cjs';
import { APP_LINK_PATH_PREFIXES, BUNDLE_ID } from '@lichthof/domain/core/appIdentity';
import { ANDROID_CHANNEL_ID } from '@lichthof/domain/notifications/push';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const BRAND_COLOR = '#0A7548';
/** Both stores need a higher number with each upload. */
const BUILD_NUMBER = 3;

const SETTING_NAMES = [
  'LICHTHOF_PUBLIC_ORIGIN',
  'LICHTHOF_OPERATOR_NAME',
  'LICHTHOF_OPERATOR_ADDRESS',
  'LICHTHOF_OPERATOR_EMAIL',
  'LICHTHOF_FIREBASE_PROJECT_ID',
  'LICHTHOF_FIREBASE_API_KEY',
  'LICHTHOF_FIREBASE_APP_ID',
];

/** Fails `expo prebuild`, the first step of a store build, if a setting is missing. `expo export` runs no mods. */
function withRequiredSettings(config: ExpoConfig): ExpoConfig {
  function assertSettings<ModConfig>(modConfig: ModConfig): ModConfig {
    const missingNames = [...SETTING_NAMES, 'LICHTHOF_GOOGLE_SERVICES_FILE'].filter(
      (name) => !process.env[name]?.trim(),
    );
    if (missingNames.length === 0) return modConfig;
    throw new Error(`A store build needs these settings: ${missingNames.join(', ')}. See .env.example.`);
  }
  return withDangerousMod(withDangerousMod(config, ['android', assertSettings]), ['ios', assertSettings]);
}

/** Keeps FCM from registering the phone with Google at launch, before the member has allowed pushes. */
function withoutFcmAutoInit(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });
}

const LINKED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  'DeviceID',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'SearchHistory',
];
// Apple's reason codes for the restricted APIs that React Native, AsyncStorage and expo-file-system call.
const REQUIRED_API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

function describeCollectedData(type: string, isLinkedToMember: boolean) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToMember,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

const publicOrigin = process.env.LICHTHOF_PUBLIC_ORIGIN;
const linkHosts = publicOrigin ? [new URL(publicOrigin).host] : [];

const appConfig: ExpoConfig = {
  name: 'Lichthof',
  slug: 'lichthof',
  scheme: 'lichthof',
  version: '1.1.1',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { de: './assets/locales/de.json' },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.LICHTHOF_APPLE_TEAM_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        ...LINKED_DATA_TYPES.map((type) => describeCollectedData(type, true)),
        describeCollectedData('CrashData', false),
      ],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: BUNDLE_ID,
    versionCode: BUILD_NUMBER,
    googleServicesFile: process.env.LICHTHOF_GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.RECEIVE_BOOT_COMPLETED'],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: ANDROID_CHANNEL_ID },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Lichthof needs your photos so that you can add them to your profile and to what you share.',
        cameraPermission: 'Lichthof needs the camera so that you can take a photo of what you share.',
        microphonePermission: false,
      },
    ],
  ],
  extra: Object.fromEntries(SETTING_NAMES.map((name) => [name, process.env[name]])),
};

export default withRequiredSettings(withoutFcmAutoInit(appConfig));
