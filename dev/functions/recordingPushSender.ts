import type { Firestore } from 'firebase-admin/firestore';
import type { Push, PushSender } from '@lichthof/functions/services/pushSender';

const COLLECTION = 'recordedPushes';

/** Records each push in Firestore, because every emulated function runs in a process of its own. */
export function createRecordingPushSender(firestore: Firestore): PushSender {
  return {
    async send(push) {
      await firestore.collection(COLLECTION).add(push);
      return 'sent';
    },
  };
}

export async function readRecordedPushes(firestore: Firestore, userId: string): Promise<Push[]> {
  const snapshot = await firestore.collection(COLLECTION).where('data.userId', '==', userId).get();
  return snapshot.docs.map((document) => document.data() as Push);
}
