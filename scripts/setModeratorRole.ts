import { emailSchema } from '@lichthof/domain/accounts/email';
import { setRole } from '@lichthof/functions/moderation/setRole';
import { connectOperatorFirestore } from './lib/operatorFirestore';
import { runScript, ScriptError } from './lib/runScript';

runScript(async () => {
  const [command, address] = process.argv.slice(2);
  const email = emailSchema.safeParse(address).data;
  if ((command !== 'grant' && command !== 'revoke') || email === undefined) {
    throw new ScriptError('Usage: npm run moderator -- grant|revoke <e-mail address>');
  }
  const role = command === 'grant' ? 'moderator' : 'member';
  if (!(await setRole(connectOperatorFirestore(), email, role))) {
    throw new ScriptError(`${email} has no verified account. Its owner must sign in once first.`);
  }
  console.log(`${email} now has the role "${role}".`);
});
