import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { RateLimit, RateLimitName } from '@lichthof/domain/core/rateLimits';
import type { Operator } from '@lichthof/domain/legal/types';
import type { FileStore } from './fileStore';
import type { Mailer } from './mailer';
import type { PushSender } from './pushSender';

export interface Clock {
  getTimeMs(): number;
}

export interface SiteSettings {
  /** The address of the `publicSite` function, without a trailing slash. */
  publicOrigin: string;
  /** The prefix of a link that opens the app, such as `lichthof://`. */
  appLinkPrefix: string;
  appleTeamId: string;
  /** The SHA-256 fingerprint of the certificate that signs the Android app. */
  androidCertificateFingerprint: string;
  operator: Operator;
}

/** Everything that a handler uses from outside its process. An entry point creates it once. */
export interface Services {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  fileStore: FileStore;
  mailer: Mailer;
  pushSender: PushSender;
  rateLimits: Record<RateLimitName, RateLimit>;
  site: SiteSettings;
}

export const systemClock: Clock = { getTimeMs: () => Date.now() };
