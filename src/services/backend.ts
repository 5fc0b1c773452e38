import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, memoryLocalCache, memoryLruGarbageCollector, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@lichthof/domain/core/appIdentity';

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createBackend(options: FirebaseOptions, persistence: Persistence): Backend {
  const app = initializeApp(options, { automaticDataCollectionEnabled: false });
  // The LRU collector keeps resume tokens, so a listener that restarts reads only the documents that changed.
  const localCache = memoryLocalCache({ garbageCollector: memoryLruGarbageCollector() });
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { localCache }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export async function getAuthorizationHeaders({ auth }: Backend): Promise<Record<string, string>> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new Error('No user is signed in.');
  return { Authorization: `Bearer ${await auth.currentUser.getIdToken()}` };
}
