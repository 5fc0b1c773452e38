import type { Bid } from '@lichthof/domain/market/auctions';
import { getBidHistoryQuery } from '@lichthof/domain/market/queries';
import { getTalliesQuery } from '@lichthof/domain/polls/queries';
import { sumTallies, type Tally } from '@lichthof/domain/polls/tallies';
import { getErrorMessage } from '@/i18n/errorMessages';
import { usePlaceBid } from '@/queries/market/auctions';
import { useCastVote, useOwnVote } from '@/queries/polls/votes';
import { UnconfirmedError } from '@/services/unconfirmedError';
import { createAuction, createTraders } from '@test/app/marketActions';
import { createPoll, POLL_CONTENT } from '@test/app/pollActions';
import { createInstitution, createMember } from '@test/http/httpClient';
import type { Fault } from './faultProxy';
import { proxies, startHeadlessApp, waitUntil } from './headlessApp';
import { fetchStoredItems } from './storedData';

const UNCONFIRMED_MESSAGE = /^No confirmation arrived/;

/** Repeats `submit` as a member would, until the server answers. */
function submitUntilAnswered(submit: () => Promise<void>): Promise<string> {
  return submit().then(
    () => 'ok',
    (error: unknown) => (error instanceof UnconfirmedError ? submitUntilAnswered(submit) : getErrorMessage(error)),
  );
}

describe('a bid', () => {
  async function startBidder() {
    const { seller, buyer } = await createTraders();
    const listingId = await createAuction(seller);
    const { result } = await startHeadlessApp(buyer, () => usePlaceBid(listingId));
    return { buyer, listingId, placeBid: (amountCents: number) => result.current.mutateAsync(amountCents) };
  }

  it('is stored once and confirmed, however often faults make the member repeat it', async () => {
    const { buyer, listingId, placeBid } = await startBidder();
    const amountsCents = Array.from({ length: 20 }, (_, index) => 1500 + 100 * index);
    proxies.functions.setFaultRate(0.25);

    for (const amountCents of amountsCents) expect(await submitUntilAnswered(() => placeBid(amountCents))).toBe('ok');

    const [bids = []] = await fetchStoredItems<Bid>(buyer, getBidHistoryQuery({ id: listingId, round: 1 }));
    expect(bids.map(({ amountCents }) => amountCents).reverse()).toEqual(amountsCents);
    expect(proxies.functions.injectedFaults).not.toEqual([]);
  });

  it('is reported as unconfirmed, not as failed, after a lost response', async () => {
    const { placeBid } = await startBidder();
    proxies.functions.scheduleFaults('dropResponse');

    expect(await placeBid(1500).catch(getErrorMessage)).toMatch(UNCONFIRMED_MESSAGE);
  });
});

describe('an anonymous vote', () => {
  async function startVoter() {
    const voter = await createMember(await createInstitution());
    const pollId = await createPoll(voter);
    const { result } = await startHeadlessApp(voter, useCastVote);
    const castVote = (optionId: string) => result.current.mutateAsync({ pollId, optionIds: [optionId] });

    async function readShownChoice() {
      const { result: ownVote } = await startHeadlessApp(voter, () => useOwnVote(pollId));
      await waitUntil(() => expect(ownVote.current).not.toBeNull());
      return ownVote.current?.optionIds;
    }

    return { voter, pollId, castVote, readShownChoice };
  }

  it('is counted once, however often faults make the member repeat it', async () => {
    const { voter, pollId, castVote } = await startVoter();
    proxies.functions.scheduleFaults('dropRequest', 'cutRequest', 'dropResponse', 'cutResponse');

    expect(await submitUntilAnswered(() => castVote('b'))).toBe('You have already voted.');

    const [shards = []] = await fetchStoredItems<Tally>(voter, getTalliesQuery(pollId));
    expect(sumTallies(POLL_CONTENT.options, shards)).toEqual({ counts: { a: 0, b: 1 }, totalVotes: 1 });
  });

  it('is reported as unconfirmed, not as failed, after a lost response', async () => {
    const { castVote } = await startVoter();
    proxies.functions.scheduleFaults('dropResponse');

    expect(await castVote('a').catch(getErrorMessage)).toMatch(UNCONFIRMED_MESSAGE);
  });

  // Two unanswered requests leave it open which one was counted, so the phone then shows no choice.
  it.each<[Fault[], string[]]>([
    [['dropResponse'], ['a']],
    [['dropRequest'], ['b']],
    [['dropResponse', 'dropRequest'], []],
  ])('for a and then for b, with the faults %j, shows the choice %j', async (faults, expectedOptionIds) => {
    const { castVote, readShownChoice } = await startVoter();

    for (const [index, optionId] of ['a', 'b'].entries()) {
      proxies.functions.scheduleFaults(...faults.slice(index, index + 1));
      await castVote(optionId).catch(() => undefined);
    }

    expect(await readShownChoice()).toEqual(expectedOptionIds);
  });
});
