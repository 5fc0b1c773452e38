import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '@lichthof/domain/core/time';
import { ANONYMOUS_CALLER, createAccount } from '@lichthof/dev/seed/actors';
import { deleteAccount } from '@lichthof/functions/accountData/deleteAccount';
import { requestSignup } from '@lichthof/functions/accounts/requestSignup';
import { createComment } from '@lichthof/functions/feed/comments';
import { createModerationScenario, EXPLANATION } from '@test/backend/moderationScenario';

const DENIED = { code: 'permission-denied' };

describe('suspension', () => {
  it('ends access to functions until it is lifted', async () => {
    const { services, offender, openCase, decideCase, revertCase } = await createModerationScenario();
    const { target, caseId } = await openCase('post');
    const writeComment = () =>
      createComment(services, offender, { id: randomUUID(), postId: target.targetId, body: 'Again' });
    await decideCase(caseId, 'suspend');
    await expect(writeComment()).rejects.toMatchObject(DENIED);
    await revertCase(caseId, 'suspend');
    expect(await writeComment()).toEqual({ status: 'ok' });
  });

  it('lasts while another case suspends the member', async () => {
    const { offender, openCase, decideCase, revertCase, readDocument } = await createModerationScenario();
    const [first, second] = [await openCase('project'), await openCase('user')];
    await decideCase(first.caseId, 'suspend');
    await decideCase(second.caseId, 'suspend');
    expect(await revertCase(first.caseId, 'suspend')).toMatchObject({ isStillSuspended: true });
    expect(await readDocument(`users/${offender.userId}`)).toMatchObject({
      status: 'suspended',
      suspensions: [{ caseId: second.caseId }],
    });
  });

  it('frees the address of a deleted account when it is lifted', async () => {
    const { services, offender, openCase, decideCase, revertCase, readDocument } = await createModerationScenario();
    const { email } = (await readDocument(`users/${offender.userId}`))!;
    const { caseId } = await openCase('user');
    await decideCase(caseId, 'suspend');
    await deleteAccount(services, offender, {});
    await revertCase(caseId, 'suspend');
    expect((await createAccount(services, email)).userId).not.toBe(offender.userId);
  });
});

describe('a suspension that is decided after the owner deleted their account', () => {
  async function deleteReportedAccount() {
    const scenario = await createModerationScenario();
    const { services, offender, openCase, readDocument } = scenario;
    const { email } = (await readDocument(`users/${offender.userId}`))!;
    const { caseId } = await openCase('user');
    await deleteAccount(services, offender, {});
    return { ...scenario, caseId, email, registerAgain: () => createAccount(services, email) };
  }

  it('bars the address', async () => {
    const { caseId, decideCase, registerAgain } = await deleteReportedAccount();
    await decideCase(caseId, 'suspend');
    await expect(registerAgain()).rejects.toThrow('addressSuspended');
  });

  it('bars an address that has a pending account', async () => {
    const { services, caseId, email, decideCase, registerAgain } = await deleteReportedAccount();
    await requestSignup(services, ANONYMOUS_CALLER, { email, locale: 'de' });
    await decideCase(caseId, 'suspend');
    await expect(registerAgain()).rejects.toThrow('addressSuspended');
  });

  it('frees the address when it is lifted', async () => {
    const { caseId, offender, decideCase, revertCase, registerAgain } = await deleteReportedAccount();
    await decideCase(caseId, 'suspend');
    await revertCase(caseId, 'suspend');
    expect((await registerAgain()).userId).not.toBe(offender.userId);
  });

  it('applies to the account that has registered with the address since', async () => {
    const { caseId, decideCase, registerAgain, readDocument } = await deleteReportedAccount();
    const { userId } = await registerAgain();
    await decideCase(caseId, 'suspend');
    expect(await readDocument(`users/${userId}`)).toMatchObject({
      status: 'suspended',
      suspensions: [{ caseId, explanation: EXPLANATION }],
    });
  });

  it('lets that account sign in again when it is lifted', async () => {
    const { caseId, advanceTime, decideCase, revertCase, registerAgain, readDocument } = await deleteReportedAccount();
    const { userId } = await registerAgain();
    await decideCase(caseId, 'suspend');
    await revertCase(caseId, 'suspend');
    advanceTime(MINUTE_MS);

    expect(await readDocument(`users/${(await registerAgain()).userId}`)).toMatchObject({
      id: userId,
      status: 'active',
    });
  });
});
