import { randomUUID } from 'node:crypto';
import type { OperationResult } from '@lichthof/domain/core/results';
import type { UploadKind } from '@lichthof/domain/media/media';
import type { TestLogin } from '@lichthof/dev/testLogins';
import { getAddressId, getEmailAddressRef, getUserRef } from '@lichthof/functions/accounts/references';
import { requestSignup } from '@lichthof/functions/accounts/requestSignup';
import { updateProfile } from '@lichthof/functions/accounts/updateProfile';
import { verifyLink } from '@lichthof/functions/accounts/verifyLink';
import { sendMessage } from '@lichthof/functions/chat/messages';
import type { Caller } from '@lichthof/functions/core/operation';
import { storeUpload } from '@lichthof/functions/media/uploadMedia';
import type { Services } from '@lichthof/functions/services/services';
import { getSignInToken } from './signInMail';

/** A signed-in caller of the real handlers, for the seed, tests and benchmarks. */
export interface Actor extends Caller {
  userId: string;
}

export const ANONYMOUS_CALLER: Caller = { ipAddress: '127.0.0.1' };

export async function requireOk<Result extends OperationResult>(
  pendingResult: Promise<Result>,
): Promise<Result & { status: 'ok' }> {
  const result = await pendingResult;
  if (result.status !== 'ok') throw new Error(`Expected status "ok", received ${JSON.stringify(result)}.`);
  return { ...result, status: 'ok' };
}

/** Signs up and verifies `email`. The account is active and has no profile yet. */
export async function createAccount(services: Services, email: string): Promise<Actor> {
  let token = '';
  const mailer: Services['mailer'] = {
    async send(mail) {
      token = getSignInToken(mail.text);
    },
  };
  await requireOk(requestSignup({ ...services, mailer }, ANONYMOUS_CALLER, { email, locale: 'de' }));
  await requireOk(verifyLink(services, ANONYMOUS_CALLER, { token }));
  const address = await getEmailAddressRef(services.firestore, getAddressId(email)).get();
  return { ...ANONYMOUS_CALLER, userId: address.get('userId') };
}

export async function createMember(services: Services, { email, role, ...profile }: TestLogin): Promise<Actor> {
  const actor = await createAccount(services, email);
  await requireOk(updateProfile(services, actor, profile));
  if (role) await getUserRef(services.firestore, actor.userId).update({ role });
  return actor;
}

export async function sendText(services: Services, sender: Actor, conversationId: string, text: string): Promise<void> {
  await requireOk(sendMessage(services, sender, { id: randomUUID(), conversationId, text }));
}

export async function uploadBytes(
  services: Services,
  actor: Actor,
  kind: UploadKind,
  bytes: Buffer,
  fileName = '',
): Promise<string> {
  const { key } = await requireOk(storeUpload(services, actor, { kind, bytes, fileName }));
  return key;
}
