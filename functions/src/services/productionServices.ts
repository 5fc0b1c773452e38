import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import { RATE_LIMITS } from '@lichthof/domain/core/rateLimits';
import { createSmtpMailer } from './mailer';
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
const s3SecretAccessKey = defineSecret('LICHTHOF_S3_SECRET_ACCESS_KEY');
const smtpUrl = defineSecret('LICHTHOF_SMTP_URL');

export const productionSecrets = [s3SecretAccessKey, smtpUrl];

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
    rateLimits: RATE_LIMITS,
    site: {
      publicOrigin: publicOrigin.value(),
      appLinkPrefix: 'lichthof://',
      operator: { name: operatorName.value(), address: operatorAddress.value(), email: operatorEmail.value() },
    },
  };
}
