import 'dotenv/config';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { ScriptError } from './runScript';

/** Connects to the configured project with the operator's application default credentials. */
export function connectOperatorFirestore(): Firestore {
  const projectId = process.env.LICHTHOF_FIREBASE_PROJECT_ID;
  if (!projectId) throw new ScriptError('LICHTHOF_FIREBASE_PROJECT_ID is not set. See .env.example.');
  return getFirestore(initializeApp({ projectId }));
}
