import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineBoolean, defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { BUNDLE_ID } from '@lichthof/domain/core/appIdentity';
import { RATE_LIMITS } from '@lichthof/domain/core/rateLimits';
import { createApnsPushSender } from './apnsPushSender';
import { createFcmPushSender } from './fcmPushSender';
import { createSmtpMailer } from './mailer';
import { combinePushSenders } from './pushSender';
import { createS3FileStore } from './s3FileStore';
import { systemClock, type Services } from './services';

const publicOrigin = defineString('LICHTHOF_PUBLIC_ORIGIN');
const operatorName = defineString('LICHTHOF_OPERATOR_NAME');
const operatorAddress = defineString('LICHTHOF_OPERATOR_ADDRESS');
const operatorEmail = defineString('LICHTHOF_OPERATOR_EMAIL');
const mailFrom = defineString('LICHTHOF_MAIL_FROM');
const s3BucketUrl = defineString('LICHTHOF_S3_BUCKET_URL');
const s3Region = defineString('LICHTHOF_S3_REGION');
const s3AccessKeyId = defineString('LICHTHOF_S3_ACCESS_KEY_ID');
const appleTeamId = defineString('LICHTHOF_APPLE_TEAM_ID');
const androidCertificateFingerprint = defineString('LICHTHOF_ANDROID_CERTIFICATE_SHA256');
const apnsKeyId = defineString('LICHTHOF_APNS_KEY_ID');
const usesApnsSandbox = defineBoolean('LICHTHOF_APNS_SANDBOX');
const minInstances = defineInt('LICHTHOF_MIN_INSTANCES', { default: 0 });
const apnsKey = defineSecret('LICHTHOF_APNS_KEY');
const s3SecretAccessKey = defineSecret('LICHTHOF_S3_SECRET_ACCESS_KEY');
const smtpUrl = defineSecret('LICHTHOF_SMTP_URL');

export const productionOptions = { secrets: [apnsKey, s3SecretAccessKey, smtpUrl], minInstances };

/** Reads parameter values, which exist only while a function runs. */
export function createProductionServices(): Services {
  const app = initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: systemClock,
    fileStore: createS3FileStore({
      bucketUrl: s3BucketUrl.value(),
      region: s3Region.value(),
      accessKeyId: s3AccessKeyId.value(),
      secretAccessKey: s3SecretAccessKey.value(),
    }),
    mailer: createSmtpMailer(smtpUrl.value(), mailFrom.value()),
    pushSender: combinePushSenders({
      android: createFcmPushSender(app),
      ios: createApnsPushSender(BUNDLE_ID, {
        token: { key: apnsKey.value(), keyId: apnsKeyId.value(), teamId: appleTeamId.value() },
        production: !usesApnsSandbox.value(),
      }),
    }),
    rateLimits: RATE_LIMITS,
    site: {
      publicOrigin: publicOrigin.value(),
      appleTeamId: appleTeamId.value(),
      androidCertificateFingerprint: androidCertificateFingerprint.value(),
      appLinkPrefix: 'lichthof://',
      operator: { name: operatorName.value(), address: operatorAddress.value(), email: operatorEmail.value() },
    },
  };
}
