import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@lichthof/domain/core/time';
import {
  OPTION_MAX_COUNT,
  OPTION_MAX_LENGTH,
  POLL_MAX_DURATION_MS,
  QUESTION_MAX_LENGTH,
} from '@lichthof/domain/polls/polls';
import { requireOk, type Actor } from '@lichthof/dev/seed/actors';
import { backdateServices, type SeedContext } from '@lichthof/dev/seed/seedContext';
import { closePoll } from '@lichthof/functions/polls/closePoll';
import { createPoll } from '@lichthof/functions/polls/polls';
import { castVote } from '@lichthof/functions/polls/votes';
import type { Services } from '@lichthof/functions/services/services';
import { createLongText } from './createLongText';

/** Returns the id of a new named poll whose question starts with `prefix`. */
export async function createLongestPoll(
  services: Services,
  creator: Actor,
  prefix: string,
  durationMs = POLL_MAX_DURATION_MS,
): Promise<string> {
  const id = randomUUID();
  await requireOk(
    createPoll(services, creator, {
      id,
      question: createLongText(QUESTION_MAX_LENGTH, prefix),
      options: Array.from({ length: OPTION_MAX_COUNT }, (_, index) => ({
        id: String(index),
        label: createLongText(OPTION_MAX_LENGTH, `${index + 1}.`),
      })),
      multi: true,
      anonymous: false,
      visibility: 'institution',
      closesAtMs: services.clock.getTimeMs() + durationMs,
    }),
  );
  return id;
}

export async function seedLongestPolls({ services, members }: SeedContext): Promise<void> {
  const openPollId = await createLongestPoll(services, members.longest, 'Längste Umfrage');
  const closedPollId = await createLongestPoll(services, members.longest, 'Längstes Ergebnis', MINUTE_MS);
  for (const pollId of [openPollId, closedPollId]) {
    await requireOk(castVote(services, members.longestPartner, { pollId, optionIds: ['0', '2'] }));
  }
  await requireOk(closePoll(backdateServices(services, 0), members.longest, { pollId: closedPollId }));
}
