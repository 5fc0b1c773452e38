import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { Poll, PollOption } from '@lichthof/domain/polls/polls';
import { FORM_OPTIONS, type Routes, type Tab } from './routeTypes';

export interface PollParams {
  PollDetail: { pollId: string };
  PollVoters: { pollId: string; options: PollOption[] };
  CreatePoll: undefined;
  EditPoll: { poll: Poll };
}

export const POLLS_TAB: Tab = {
  name: 'Polls',
  titleKey: 'polls.tab',
  icon: ChartPie,
  getComponent: () => require('@/screens/polls/PollsScreen').PollsScreen,
};

export const POLL_ROUTES: Routes<PollParams> = {
  PollDetail: { getComponent: () => require('@/screens/polls/PollDetailScreen').PollDetailScreen },
  PollVoters: { getComponent: () => require('@/screens/polls/PollVotersScreen').PollVotersScreen },
  CreatePoll: {
    getComponent: () => require('@/screens/polls/CreatePollScreen').CreatePollScreen,
    options: FORM_OPTIONS,
  },
  EditPoll: { getComponent: () => require('@/screens/polls/EditPollScreen').EditPollScreen, options: FORM_OPTIONS },
};
