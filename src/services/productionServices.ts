import Constants from 'expo-constants';
import { Appearance } from 'react-native';
import { FUNCTIONS_REGION } from '@lichthof/domain/core/appIdentity';
import { createBackend } from './backend';
import { expoPushGateway } from './expoPushGateway';
import { createHttpMediaStore } from './httpMediaStore';
import { phoneFiles } from './phoneFiles';
import { createSecurePersistence } from './securePersistence';
import type { AppServices } from './services';

function getSetting(name: string): string {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  if (typeof value !== 'string' || value === '') throw new Error(`The app was built without the setting ${name}.`);
  return value;
}

export function createProductionServices(): AppServices {
  const projectId = getSetting('LICHTHOF_FIREBASE_PROJECT_ID');
  const backend = createBackend(
    { projectId, apiKey: getSetting('LICHTHOF_FIREBASE_API_KEY'), appId: getSetting('LICHTHOF_FIREBASE_APP_ID') },
    createSecurePersistence(),
  );
  const functionsOrigin = `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
  return {
    backend,
    deviceFiles: phoneFiles,
    functionsOrigin,
    mediaStore: createHttpMediaStore(backend, phoneFiles, functionsOrigin),
    pushGateway: expoPushGateway,
    publicOrigin: getSetting('LICHTHOF_PUBLIC_ORIGIN'),
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
    operator: {
      name: getSetting('LICHTHOF_OPERATOR_NAME'),
      address: getSetting('LICHTHOF_OPERATOR_ADDRESS'),
      email: getSetting('LICHTHOF_OPERATOR_EMAIL'),
    },
  };
}
