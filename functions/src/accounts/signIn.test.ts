import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@lichthof/domain/core/time';
import { ANONYMOUS_CALLER, createAccount } from '@lichthof/dev/seed/actors';
import { getSignInCode, getSignInToken } from '@lichthof/dev/seed/signInMail';
import { createTestBackend, type TestBackend } from '@test/backend/testBackend';
import { purgePendingAccounts } from './purgePendingAccounts';
import { requestSignup } from './requestSignup';
import { verifyLink } from './verifyLink';

const EMAIL = 'a.b@tum.de';
let backend: TestBackend;

beforeEach(async () => {
  backend = await createTestBackend();
});

const requestMail = (email = EMAIL, locale = 'en') =>
  requestSignup(backend.services, ANONYMOUS_CALLER, { email, locale });
const sendVerification = (request: object) => verifyLink(backend.services, ANONYMOUS_CALLER, request);

async function receiveCredentials() {
  await requestMail();
  const { text } = backend.sentMails.at(-1)!;
  return { token: getSignInToken(text), code: getSignInCode(text) };
}

async function enterWrongCodes(code: string, count: number) {
  const wrongCode = code === '00000000' ? '11111111' : '00000000';
  const statuses = [];
  for (let index = 0; index < count; index += 1) {
    statuses.push((await sendVerification({ email: EMAIL, code: wrongCode })).status);
  }
  return statuses;
}

describe('requestSignup', () => {
  it.each(['x@nottum.de', 'x@tum.de.example.com', 'x@alumni.fh-aachen.de'])('sends no mail to %s', async (email) => {
    expect(await requestMail(email)).toEqual({ status: 'unsupported' });
    expect(backend.sentMails).toEqual([]);
  });

  it('writes the mail in the requested language', async () => {
    await requestMail(EMAIL, 'de');
    expect(backend.sentMails[0]?.subject).toBe('Dein Anmeldelink für Lichthof');
  });

  it('stores neither the token nor the code', async () => {
    const { token, code } = await receiveCredentials();
    expect(JSON.stringify(await backend.readCollection('signInChallenges'))).not.toMatch(
      new RegExp(`${token}|"${code}"`),
    );
  });

  it('maps spellings of one address to one account', async () => {
    await requestMail();
    backend.advanceTime(MINUTE_MS);
    await requestMail(' A.B+2@TUM.DE ');
    await requestMail('ab@tum.de');
    const users = await backend.readCollection('users');
    expect(users.map((user) => user.email).sort()).toEqual([EMAIL, 'ab@tum.de']);
  });

  it('answers alike for a new and an existing account', async () => {
    await createAccount(backend.services, EMAIL);
    backend.advanceTime(MINUTE_MS);
    expect(await requestMail()).toEqual(await requestMail('new@tum.de'));
  });

  it('refuses a resend within 60 s', async () => {
    await requestMail();
    backend.advanceTime(18 * SECOND_MS);
    expect(await requestMail()).toEqual({ status: 'rateLimited', retryAfterMs: 42 * SECOND_MS });
  });

  it('refuses an eleventh mail in a day', async () => {
    for (let index = 0; index < 10; index += 1) {
      await requestMail();
      backend.advanceTime(MINUTE_MS);
    }
    expect(await requestMail()).toEqual({ status: 'rateLimited', retryAfterMs: DAY_MS - 10 * MINUTE_MS });
  });

  it('allows a resend at once after an SMTP failure', async () => {
    const mailer = { send: () => Promise.reject(new Error('ECONNREFUSED')) };
    const failure = await requestSignup({ ...backend.services, mailer }, ANONYMOUS_CALLER, {
      email: EMAIL,
      locale: 'en',
    });
    expect([failure, await requestMail()]).toEqual([{ status: 'mailFailed' }, { status: 'ok' }]);
  });

  it('limits the requests of one IP address', async () => {
    backend.services.rateLimits = { ...backend.services.rateLimits, signInRequests: { maxCount: 1, windowMs: DAY_MS } };
    await requestMail();
    expect(await requestMail('other@tum.de')).toMatchObject({ status: 'rateLimited' });
  });
});

describe('verifyLink', () => {
  it('activates a pending account', async () => {
    const { token } = await receiveCredentials();
    backend.advanceTime(12 * MINUTE_MS);
    await sendVerification({ token });
    expect(await backend.readCollection('users')).toMatchObject([{ status: 'active', institutionId: 'tum' }]);
  });

  it('accepts a link once', async () => {
    const { token } = await receiveCredentials();
    await sendVerification({ token });
    expect(await sendVerification({ token })).toEqual({ status: 'invalid' });
  });

  it('voids the code when the link is used', async () => {
    const { token, code } = await receiveCredentials();
    await sendVerification({ token });
    expect(await sendVerification({ email: EMAIL, code })).toEqual({ status: 'invalid' });
  });

  it('accepts a code in two groups', async () => {
    const { code } = await receiveCredentials();
    expect(await sendVerification({ email: EMAIL, code: `${code.slice(0, 4)} ${code.slice(4)}` })).toMatchObject({
      status: 'ok',
    });
  });

  it('accepts an earlier mail that arrives after a resend', async () => {
    const { code } = await receiveCredentials();
    backend.advanceTime(MINUTE_MS);
    await requestMail();
    expect(await sendVerification({ email: EMAIL, code })).toMatchObject({ status: 'ok' });
  });

  it.each(['token', 'code'])('refuses the %s after 30 minutes', async (kind) => {
    const { token, code } = await receiveCredentials();
    backend.advanceTime(30 * MINUTE_MS);
    expect(await sendVerification(kind === 'token' ? { token } : { email: EMAIL, code })).toEqual({
      status: 'expired',
    });
  });

  it('accepts the code after four wrong ones', async () => {
    const { code } = await receiveCredentials();
    await enterWrongCodes(code, 4);
    expect(await sendVerification({ email: EMAIL, code })).toMatchObject({ status: 'ok' });
  });

  it('voids the code after five wrong ones', async () => {
    const { code } = await receiveCredentials();
    expect((await enterWrongCodes(code, 5)).at(-1)).toBe('tooManyAttempts');
    expect(await sendVerification({ email: EMAIL, code })).toEqual({ status: 'tooManyAttempts' });
  });

  it('accepts the link after five wrong codes', async () => {
    const { token, code } = await receiveCredentials();
    await enterWrongCodes(code, 5);
    expect(await sendVerification({ token })).toMatchObject({ status: 'ok' });
  });

  it('does not lift a suspension', async () => {
    const { userId } = await createAccount(backend.services, EMAIL);
    await backend.services.firestore.doc(`users/${userId}`).update({ status: 'suspended' });
    backend.advanceTime(MINUTE_MS);
    await sendVerification({ token: (await receiveCredentials()).token });
    expect(await backend.readDocument(`users/${userId}`)).toMatchObject({ status: 'suspended' });
  });
});

describe('purgePendingAccounts', () => {
  it('deletes only pending accounts that are older than a week', async () => {
    await requestMail('old@tum.de');
    await createAccount(backend.services, 'active@tum.de');
    backend.advanceTime(2 * DAY_MS);
    await requestMail('recent@tum.de');
    backend.advanceTime(6 * DAY_MS);
    await purgePendingAccounts(backend.services);
    const users = await backend.readCollection('users');
    expect(users.map((user) => user.email).sort()).toEqual(['active@tum.de', 'recent@tum.de']);
  });

  it('keeps an old pending account whose new link is still valid', async () => {
    await requestMail();
    backend.advanceTime(8 * DAY_MS);
    const { token } = await receiveCredentials();
    await purgePendingAccounts(backend.services);
    expect(await sendVerification({ token })).toMatchObject({ status: 'ok' });
  });
});
