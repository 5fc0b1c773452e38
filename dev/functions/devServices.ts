import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { RATE_LIMITS } from '@lichthof/domain/core/rateLimits';
import { DEV_OPERATOR, getPublicOrigin, PROJECT_ID, type BackendSettings } from '@lichthof/dev/backendSettings';
import { createSmtpMailer } from '@lichthof/functions/services/mailer';
import { systemClock, type Services } from '@lichthof/functions/services/services';
import { createDirectoryFileStore } from './directoryFileStore';
import { createRecordingPushSender } from './recordingPushSender';

/** Triggers fire only for `PROJECT_ID`. Another `demo-` project id gives an empty database without triggers. */
export function createDevServices(settings: BackendSettings, projectId = PROJECT_ID): Services {
  const app = initializeApp({ projectId }, randomUUID());
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: systemClock,
    fileStore: createDirectoryFileStore(path.join(settings.dataDirectory, 'files', projectId)),
    mailer: createSmtpMailer(
      `smtp://127.0.0.1:${settings.ports.smtp}?ignoreTLS=true`,
      `Lichthof <${DEV_OPERATOR.email}>`,
    ),
    pushSender: createRecordingPushSender(getFirestore(app)),
    rateLimits: RATE_LIMITS,
    site: {
      publicOrigin: getPublicOrigin(settings),
      appLinkPrefix: settings.appLinkPrefix,
      appleTeamId: 'DEVTEAM',
      androidCertificateFingerprint: '00:00',
      operator: DEV_OPERATOR,
    },
  };
}
