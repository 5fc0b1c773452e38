import { emailSchema } from '@lichthof/domain/accounts/email';
import { idSchema } from '@lichthof/domain/core/ids';
import { requestAccountDeletion } from '@lichthof/functions/accountData/deleteAccount';
import { findUserId } from '@lichthof/functions/accounts/lookups';
import { getUserRef } from '@lichthof/functions/accounts/references';
import { connectOperatorFirestore } from './lib/operatorFirestore';
import { runScript, ScriptError } from './lib/runScript';

runScript(async () => {
  const account = process.argv[2];
  if (account === undefined) throw new ScriptError('Usage: npm run delete:account -- <e-mail address or user id>');
  const firestore = connectOperatorFirestore();
  const email = emailSchema.safeParse(account).data;
  const userId = email === undefined ? idSchema.safeParse(account).data : await findUserId(firestore, email);
  if (userId === undefined || !(await getUserRef(firestore, userId).get()).exists) {
    throw new ScriptError(`No account has the address or id ${account}.`);
  }
  await requestAccountDeletion(firestore, userId, Date.now());
  console.log(`Requested the deletion of account ${userId}.`);
});
