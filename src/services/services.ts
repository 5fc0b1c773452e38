import { createContext, use } from 'react';
import type { ColorSchemeName } from 'react-native';
import type { Operator } from '@lichthof/domain/legal/types';
import type { Backend } from './backend';
import type { DeviceFiles } from './deviceFiles';
import type { MediaStore } from './mediaStore';
import type { PushGateway } from './pushGateway';

/** Everything that differs between a store build, development and tests. An entry point creates it once. */
export interface AppServices {
  backend: Backend;
  deviceFiles: DeviceFiles;
  /** The address below which the HTTP functions are served. */
  functionsOrigin: string;
  mediaStore: MediaStore;
  pushGateway: PushGateway;
  publicOrigin: string;
  operator: Operator;
  /** Sets the appearance of what the system draws, such as date pickers and share sheets. */
  setColorScheme: (scheme: ColorSchemeName) => void;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext.');
  return services;
}
