import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { SIGN_IN_CODE_LENGTH } from '@lichthof/domain/accounts/signIn';

export interface Credentials {
  token: string;
  code: string;
}

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

export function generateCredentials(): Credentials {
  return {
    token: randomBytes(32).toString('base64url'),
    code: String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0'),
  };
}

/** Uses scrypt, because all 10^8 codes can be tried against a fast hash within the lifetime of one code. */
export async function hashCode(code: string, addressId: string): Promise<string> {
  return (await deriveKey(code, addressId, 32)).toString('hex');
}
