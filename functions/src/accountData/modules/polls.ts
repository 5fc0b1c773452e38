import type { User } from '@lichthof/domain/accounts/users';
import type { Poll } from '@lichthof/domain/polls/polls';
import type { Vote } from '@lichthof/domain/polls/votes';
import {
  createConcurrentStep,
  createDeleteAllStep,
  createExportSection,
  type DataModule,
} from '@lichthof/functions/accountData/dataModule';
import { getPollRef } from '@lichthof/functions/polls/references';
import type { Services } from '@lichthof/functions/services/services';

/** The result hash covers none of these fields. The PDF is one of the member's files. */
async function removeCreator({ firestore }: Services, _user: User, pollId: string): Promise<void> {
  await getPollRef(firestore, pollId).update({ creatorId: null, creator: null, pdfKey: null });
}

export const pollsData: DataModule = {
  exportSections: {
    polls: createExportSection<Poll>('polls', [
      'id',
      'question',
      'options',
      'multi',
      'anonymous',
      'visibility',
      'state',
      'counts',
      'totalVotes',
      'resultHash',
      'hidden',
      'closesAtMs',
      'createdAtMs',
      'editedAtMs',
    ]),
    votes: createExportSection<Vote>('votes', ['pollId', 'optionIds', 'createdAtMs']),
  },
  // The counts are stored apart from the votes, so deleting a vote changes no result.
  deletionSteps: [createConcurrentStep('polls', removeCreator), createDeleteAllStep('votes')],
};
