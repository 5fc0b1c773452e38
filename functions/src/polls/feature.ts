import { LOW_LATENCY_OPTIONS, type Feature } from '@lichthof/functions/core/feature';
import { closeDuePolls, closePoll } from './closePoll';
import { createPoll, updatePoll } from './polls';
import { castVote, deletePollVotes } from './votes';

export const pollsFeature: Feature = {
  operations: { createPoll, updatePoll, castVote, closePoll },
  triggers: { onPollDeleted: { collection: 'polls', event: 'deleted', run: deletePollVotes } },
  scheduledJobs: { closeDuePolls: { schedule: 'every 1 minutes', run: closeDuePolls } },
  runtimeOptions: {
    castVote: LOW_LATENCY_OPTIONS,
    // Both render PDFs, which loads up to 12 MB of fonts.
    closePoll: { memory: '1GiB' },
    closeDuePolls: { memory: '1GiB' },
  },
};
