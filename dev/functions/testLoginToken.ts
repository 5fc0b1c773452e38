import { HttpsError } from 'firebase-functions/https';
import { TEST_LOGINS } from '@lichthof/dev/testLogins';
import { getAddressId, getEmailAddressRef } from '@lichthof/functions/accounts/references';
import type { Services } from '@lichthof/functions/services/services';

export async function createTestLoginToken({ firestore, auth }: Services, email: string): Promise<string> {
  const isTestLogin = Object.values(TEST_LOGINS).some((login) => login.email === email);
  const address = (await getEmailAddressRef(firestore, getAddressId(email)).get()).data();
  if (!isTestLogin || !address) throw new HttpsError('not-found', `${email} is not a seeded test login.`);
  return auth.createCustomToken(address.userId);
}
