import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@lichthof/domain/core/time';
import type { TestLoginName } from '@lichthof/dev/testLogins';
import { closePoll } from '@lichthof/functions/polls/closePoll';
import { createPoll } from '@lichthof/functions/polls/polls';
import { castVote } from '@lichthof/functions/polls/votes';
import type { Services } from '@lichthof/functions/services/services';
import { createMember, requireOk, type Actor } from './actors';
import { SAMPLE_POLLS, SAMPLE_VOTER_NAMES, type SamplePoll } from './samplePolls';
import { backdateServices, type SeedContext } from './seedContext';

const PROGRAMS = ['Maschinenbau', 'Informatik', 'Elektrotechnik', 'Verkehrswesen', 'Biotechnologie'];

function createVoters(services: Services): Promise<Actor[]> {
  return Promise.all(
    SAMPLE_VOTER_NAMES.map((displayName, index) =>
      createMember(services, {
        email: `voter${index}@campus.tu-berlin.de`,
        displayName,
        program: PROGRAMS[index % PROGRAMS.length] ?? '',
      }),
    ),
  );
}

async function seedPoll({ services, members }: SeedContext, voters: Actor[], sample: SamplePoll): Promise<void> {
  const { creator, options, loginChoices = {}, ageMinutes, durationMinutes, ...fields } = sample;
  const pollId = randomUUID();
  const earlierServices = backdateServices(services, ageMinutes);
  await requireOk(
    createPoll(earlierServices, members[creator], {
      multi: false,
      anonymous: true,
      visibility: 'institution',
      ...fields,
      id: pollId,
      options: options.map(([label], index) => ({ id: String(index), label })),
      closesAtMs: earlierServices.clock.getTimeMs() + durationMinutes * MINUTE_MS,
    }),
  );

  const sendVote = (voter: Actor, optionIndex: number | undefined): Promise<unknown> =>
    requireOk(castVote(earlierServices, voter, { pollId, optionIds: [String(optionIndex)] }));
  const choices = options.flatMap(([, voteCount], index) => Array<number>(voteCount).fill(index));
  await Promise.all([
    ...voters.slice(0, choices.length).map((voter, index) => sendVote(voter, choices[index])),
    ...Object.entries(loginChoices).map(([login, choice]) => sendVote(members[login as TestLoginName], choice)),
  ]);
  if (durationMinutes < ageMinutes) {
    await requireOk(closePoll(backdateServices(services, ageMinutes - durationMinutes), members[creator], { pollId }));
  }
}

export async function seedPolls(context: SeedContext): Promise<void> {
  const voters = await createVoters(context.services);
  for (const sample of SAMPLE_POLLS) await seedPoll(context, voters, sample);
}
