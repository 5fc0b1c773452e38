import { createHash, randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { HOUR_MS } from '@lichthof/domain/core/time';
import type { Actor } from '@lichthof/dev/seed/actors';
import { updateProfile } from '@lichthof/functions/accounts/updateProfile';
import { deleteContent } from '@lichthof/functions/content/deleteContent';
import { refreshEmbeddedProfiles } from '@lichthof/functions/content/refreshEmbeddedProfiles';
import { readMedia } from '@lichthof/functions/media/getMedia';
import { renderPollCheckPage } from '@lichthof/functions/site/pollCheckPage';
import { extractPdfLines } from '@test/backend/pdfText';
import { createTestBackend, type TestBackend } from '@test/backend/testBackend';
import { runBeforeNextCommit, runUntilCrash } from '@test/backend/writeFaults';
import { closeDuePolls, closePoll } from './closePoll';
import { createPoll, updatePoll } from './polls';
import { castVote, deletePollVotes } from './votes';

const OK = { status: 'ok' };
const DENIED = { code: 'permission-denied' };
const CONTENT = {
  question: 'Wann?',
  options: [
    { id: 'a', label: 'Montag' },
    { id: 'b', label: 'Freitag' },
  ],
  closesAtMs: Date.UTC(2027, 0, 15, 13),
};
const pollId = randomUUID();
let backend: TestBackend;
let creator: Actor;
let voter: Actor;

beforeEach(async () => {
  backend = await createTestBackend();
  [creator, voter] = await Promise.all([backend.createMember(), backend.createMember('Elif')]);
});

const startPoll = (fields = {}) =>
  createPoll(backend.services, creator, {
    ...CONTENT,
    id: pollId,
    multi: false,
    anonymous: true,
    visibility: 'institution',
    ...fields,
  });
const editPoll = (caller = creator) => updatePoll(backend.services, caller, { ...CONTENT, pollId, question: 'Wo?' });
const sendVote = (fields = {}, caller = voter) =>
  castVote(backend.services, caller, { pollId, optionIds: ['a'], ...fields });
const requestClose = (caller = voter) => closePoll(backend.services, caller, { pollId });
const deletePoll = (caller = creator) =>
  deleteContent(backend.services, caller, { targetType: 'poll', targetId: pollId });
const readPoll = () => backend.readDocument(`polls/${pollId}`);
const readShards = () => backend.readCollection(`polls/${pollId}/tallies`);

async function finishPoll() {
  backend.advanceTime(HOUR_MS);
  await requestClose();
  return (await readPoll())!;
}

async function downloadPdf({ userId }: Actor) {
  return (await readMedia(backend.services, userId, { key: (await readPoll())!.pdfKey, size: 'original' })).bytes;
}

describe('createPoll', () => {
  it('refuses a closing time in the past', async () => {
    backend.advanceTime(HOUR_MS);
    expect(await startPoll()).toEqual({ status: 'closingTimeInPast' });
  });

  it('keeps the votes when the request is repeated', async () => {
    await startPoll();
    await sendVote();
    expect(await startPoll()).toEqual(OK);
    expect(await finishPoll()).toMatchObject({ totalVotes: 1 });
  });
});

describe('an open poll', () => {
  beforeEach(() => startPoll());

  it('can be edited before its first vote', async () => {
    await editPoll();
    expect(await readPoll()).toMatchObject({ question: 'Wo?', version: 2 });
  });

  it('cannot be edited by another member', async () => {
    await expect(editPoll(voter)).rejects.toMatchObject(DENIED);
  });

  it('cannot be edited after its first vote', async () => {
    await sendVote();
    expect(await editPoll()).toEqual({ status: 'pollHasVotes' });
  });

  it('cannot be extended after its closing time', async () => {
    backend.advanceTime(HOUR_MS);
    const request = { ...CONTENT, pollId, closesAtMs: CONTENT.closesAtMs + HOUR_MS };
    expect(await updatePoll(backend.services, creator, request)).toEqual({ status: 'pollClosed' });
  });

  it('never changes its anonymity', async () => {
    const request = { ...CONTENT, pollId, anonymous: false };
    await expect(updatePoll(backend.services, creator, request)).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  it('refuses an edit that a vote overtakes', async () => {
    runBeforeNextCommit(backend.services.firestore, sendVote);
    expect(await editPoll()).toEqual({ status: 'pollHasVotes' });
  });

  it('refuses a vote that an edit overtakes', async () => {
    runBeforeNextCommit(backend.services.firestore, editPoll);
    expect(await sendVote()).toEqual({ status: 'pollChanged' });
  });

  it('refuses a vote that the close overtakes', async () => {
    runBeforeNextCommit(backend.services.firestore, finishPoll);
    expect(await sendVote()).toEqual({ status: 'pollClosed' });
    expect(await backend.readCollection('votes')).toEqual([]);
  });

  it('counts a vote that overtakes the close', async () => {
    const laggingServices = { ...backend.services, clock: { getTimeMs: () => CONTENT.closesAtMs - 1 } };
    runBeforeNextCommit(backend.services.firestore, () =>
      castVote(laggingServices, voter, { pollId, optionIds: ['b'] }),
    );
    expect(await finishPoll()).toMatchObject({ counts: { a: 0, b: 1 }, totalVotes: 1 });
  });

  it('counts simultaneous votes of one member once', async () => {
    const results = await Promise.all([sendVote(), sendVote(), sendVote()]);
    expect(results.map(({ status }) => status).sort()).toEqual(['alreadyVoted', 'alreadyVoted', 'ok']);
    expect(await finishPoll()).toMatchObject({ totalVotes: 1 });
  });

  it('refuses a vote at the closing time before any job has run', async () => {
    backend.advanceTime(HOUR_MS);
    expect(await sendVote()).toEqual({ status: 'pollClosed' });
  });

  it('takes no vote while hidden', async () => {
    await backend.services.firestore.doc(`polls/${pollId}`).update({ hidden: true });
    expect(await sendVote()).toEqual({ status: 'notFound' });
  });

  it('stores that a member voted anonymously, and not what', async () => {
    await sendVote();
    await refreshEmbeddedProfiles(backend.services, voter.userId);
    expect(await backend.readCollection('votes')).toEqual([
      { id: `${pollId}_${voter.userId}`, pollId, userId: voter.userId, createdAt: expect.anything() },
    ]);
    expect(JSON.stringify([await readShards(), await readPoll()])).not.toContain(voter.userId);
  });

  it('answers another institution as if it did not exist', async () => {
    const outsider = await backend.createMember('Noah', 'lmu.de');
    const results = [
      await sendVote({}, outsider),
      await editPoll(outsider),
      await requestClose(outsider),
      await deletePoll(outsider),
    ];
    expect(results.map(({ status }) => status)).toEqual(['notFound', 'notFound', 'notFound', 'ok']);
    expect(await readPoll()).toMatchObject({ question: 'Wann?' });
  });

  it('does not close early', async () => {
    expect(await requestClose(creator)).toEqual({ status: 'notDue' });
  });

  it('cannot be deleted by another member', async () => {
    await expect(deletePoll(voter)).rejects.toMatchObject(DENIED);
  });

  it('is deleted with its shards and votes', async () => {
    await sendVote();
    await deletePoll();
    await deletePollVotes(backend.services, pollId);
    expect([await readPoll(), await readShards(), await backend.readCollection('votes')]).toEqual([undefined, [], []]);
  });
});

describe('castVote', () => {
  it('accepts another institution in a poll for everyone', async () => {
    await startPoll({ visibility: 'all' });
    expect(await sendVote({}, await backend.createMember('Noah', 'lmu.de'))).toEqual(OK);
  });

  it('counts a member with two choices as one voter', async () => {
    await startPoll({ multi: true });
    await sendVote({ optionIds: ['a', 'b'] });
    expect(await finishPoll()).toMatchObject({ counts: { a: 1, b: 1 }, totalVotes: 1 });
  });

  it('stores the choice and the current profile in a named poll', async () => {
    await startPoll({ anonymous: false });
    await sendVote();
    await updateProfile(backend.services, voter, { displayName: 'Elif Y.', program: 'Physik' });
    await refreshEmbeddedProfiles(backend.services, voter.userId);
    expect(await backend.readCollection('votes')).toMatchObject([
      { optionIds: ['a'], voter: { displayName: 'Elif Y.' } },
    ]);
  });
});

describe('closing', () => {
  beforeEach(() => startPoll({ question: 'Çağrı, Łódź,\nКиїв 🎉' }));

  it('hashes the canonical JSON of the result', async () => {
    await sendVote();
    const expectedJson =
      '{"closesAt":"2027-01-15T13:00:00.000Z","counts":{"a":1,"b":0},' +
      '"options":[{"id":"a","label":"Montag"},{"id":"b","label":"Freitag"}],' +
      `"pollId":"${pollId}","question":"Çağrı, Łódź,\\nКиїв 🎉","totalVotes":1}`;
    expect((await finishPoll()).resultHash).toBe(createHash('sha256').update(expectedJson).digest('hex'));
  });

  it('gives the creator a PDF with the hash', async () => {
    const { resultHash } = await finishPoll();
    expect(await extractPdfLines(await downloadPdf(creator))).toContain(resultHash);
  });

  it('withholds the PDF from other members', async () => {
    await finishPoll();
    await expect(downloadPdf(voter)).rejects.toMatchObject(DENIED);
  });

  it('yields one notification and one PDF for simultaneous requests', async () => {
    backend.advanceTime(HOUR_MS);
    await Promise.all([closeDuePolls(backend.services), ...Array.from({ length: 20 }, () => requestClose())]);
    expect(await backend.readCollection('notifications')).toMatchObject([
      { type: 'pollClosed', userId: creator.userId },
    ]);
    expect(await backend.readCollection('media')).toMatchObject([{ id: (await readPoll())!.pdfKey }]);
  });

  it('succeeds although the PDF fails, and the job supplies it later', async () => {
    vi.spyOn(backend.services.fileStore, 'put').mockRejectedValueOnce(new Error('The file store is unavailable.'));
    expect(await finishPoll()).toMatchObject({ state: 'closed', pdfKey: null });
    await closeDuePolls(backend.services);
    expect(await readPoll()).toMatchObject({ pdfKey: expect.any(String), isPdfPending: false });
  });

  it.each([0, 1, 2])('is completed by the next run after a crash that follows %i commits', async (commitCount) => {
    const { services, advanceTime, readCollection } = backend;
    await sendVote();
    advanceTime(HOUR_MS);
    expect(await runUntilCrash(services.firestore, commitCount, () => closeDuePolls(services))).toBe(true);

    await closeDuePolls(services);

    expect(await readPoll()).toMatchObject({ state: 'closed', totalVotes: 1, pdfKey: expect.any(String) });
    expect(await readCollection('notifications')).toMatchObject([{ type: 'pollClosed', totalVotes: 1 }]);
  });

  it('leaves a notification that a deletion request from another institution does not redact', async () => {
    const { question } = await finishPoll();
    await deletePoll(await backend.createMember('Noah', 'lmu.de'));
    expect(await backend.readCollection('notifications')).toMatchObject([{ title: question }]);
  });

  it('is done by the job for a poll without a creator', async () => {
    await backend.services.firestore.doc(`polls/${pollId}`).update({ creatorId: null, creator: null });
    backend.advanceTime(HOUR_MS);
    await closeDuePolls(backend.services);
    expect(await readPoll()).toMatchObject({ state: 'closed', pdfKey: null, isPdfPending: false });
  });

  it('leaves a PDF that is deleted with the poll', async () => {
    await finishPoll();
    await deletePoll();
    expect(await backend.readCollection('media')).toEqual([]);
  });

  it('lets the public page confirm the hash without showing the poll', async () => {
    const page = await renderPollCheckPage(backend.services, 'en', { hash: (await finishPoll()).resultHash });
    expect(page.title).toBe('Hash confirmed');
    expect(page.content.markup).not.toMatch(new RegExp(`Çağrı|Montag|Lena|München|${pollId}`));
  });

  it.each(['0'.repeat(64), '<b>x</b>', undefined])('does not let the public page confirm %s', async (hash) => {
    expect(await renderPollCheckPage(backend.services, 'en', { hash })).toMatchObject({
      title: 'Hash not known',
      statusCode: 404,
    });
  });
});
