import { emailSchema } from '@lichthof/domain/accounts/email';
import { requestAccountDeletion } from '@lichthof/functions/accountData/deleteAccount';
import { getAddressId, getEmailAddressRef } from '@lichthof/functions/accounts/references';
import { connectOperatorFirestore } from './lib/operatorFirestore';
import { runScript, ScriptError } from './lib/runScript';

runScript(async () => {
  const { data: email } = emailSchema.safeParse(process.argv[2]);
  if (email === undefined) throw new ScriptError('Usage: npm run delete:account -- <email>');
  const firestore = connectOperatorFirestore();
  const address = (await getEmailAddressRef(firestore, getAddressId(email)).get()).data();
  if (!address) throw new ScriptError(`No account has the address ${email}.`);
  await requestAccountDeletion(firestore, address.userId, Date.now());
  console.log(`Requested the deletion of account ${address.userId}.`);
});
