import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { phoneFiles } from '@/services/phoneFiles';
import { createSecurePersistence } from '@/services/securePersistence';
import { createDevApp } from './app/createDevApp';
import { createEmulatorServices } from './app/emulatorServices';
import { createMemoryFiles } from './app/memoryFiles';
import { parseBackendSettings } from './backendSettings';

const settings = parseBackendSettings(process.env.EXPO_PUBLIC_LICHTHOF_BACKEND);

// A browser has neither a keychain nor a document directory.
const platformServices =
  Platform.OS === 'web'
    ? {
        persistence: browserLocalPersistence,
        deviceFiles: createMemoryFiles((blob) => window.open(URL.createObjectURL(blob))),
      }
    : { persistence: createSecurePersistence(), deviceFiles: phoneFiles };

registerRootComponent(createDevApp(createEmulatorServices(settings, platformServices)));
