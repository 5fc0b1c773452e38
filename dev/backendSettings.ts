import { FUNCTIONS_REGION } from '@lichthof/domain/core/appIdentity';
import type { Operator } from '@lichthof/domain/legal/types';

export const PROJECT_ID = 'demo-lichthof';

export const DEV_OPERATOR: Operator = {
  name: 'Lichthof (Entwicklung)',
  address: 'Musterstraße 1, 10623 Berlin',
  email: 'hallo@lichthof.example',
};

export const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  mailWeb: 1080,
  smtp: 1025,
  metro: 8081,
  firestoreWebsocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  inspector: 9229,
  // Nothing listens here. It replaces the default targets of the CLI's webhook and metadata requests.
  unused: 4599,
};

export type Ports = typeof DEFAULT_PORTS;

/** Describes one running dev backend. The launcher passes it to its child processes as JSON. */
export interface BackendSettings {
  /** The address under which the app reaches the backend. */
  host: string;
  ports: Ports;
  dataDirectory: string;
  appLinkPrefix: string;
}

export function parseBackendSettings(json: string | undefined): BackendSettings {
  if (!json) throw new Error('The backend settings are missing. Start this process through an npm script.');
  return JSON.parse(json);
}

export function getFunctionsOrigin({ host, ports }: BackendSettings): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

export function getPublicOrigin(settings: BackendSettings): string {
  return `${getFunctionsOrigin(settings)}/publicSite`;
}
