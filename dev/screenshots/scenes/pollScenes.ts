import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import type { Scene, SceneContext } from '@lichthof/dev/screenshots/scene';
import { fillField, findControl, pressControl, pressExactControl } from '@lichthof/dev/screenshots/steps/controls';
import { goOffline } from '@lichthof/dev/screenshots/steps/networkSteps';
import { LIBRARY_POLL, LONGEST_POLL, openPoll, openPolls } from '@lichthof/dev/screenshots/steps/pollSteps';

const STUDY_GROUP_POLL = /Wann passt euch die Lerngruppe/;

async function loadPolls(context: SceneContext): Promise<void> {
  await openPolls(context);
  await findControl(context.page, LIBRARY_POLL).waitFor();
}

function openLongestPoll(context: SceneContext): Promise<void> {
  return openPoll(context, LONGEST_POLL);
}

function openVoters({ page, texts }: SceneContext): Promise<void> {
  return pressControl(page, texts.polls.voters.title);
}

async function openScope(context: SceneContext, scope: 'closed' | 'mine'): Promise<void> {
  await openPolls(context);
  await pressControl(context.page, context.texts.polls.scopes[scope], 'tab');
}

async function chooseLibraryOption(context: SceneContext): Promise<void> {
  await openPoll(context, LIBRARY_POLL);
  await pressControl(context.page, 'Bis Mitternacht', 'radio');
}

function openStudyGroupPoll(context: SceneContext): Promise<void> {
  return openPoll(context, STUDY_GROUP_POLL);
}

async function openBudgetPoll(context: SceneContext): Promise<void> {
  await openScope(context, 'closed');
  await pressControl(context.page, /Restbudget/);
}

function pressVote({ page, texts }: SceneContext): Promise<void> {
  return pressExactControl(page, texts.polls.ballot.vote);
}

async function fillPollForm(context: SceneContext, optionLabels: string[]): Promise<void> {
  const { page, texts } = context;
  await openPolls(context);
  await pressControl(page, texts.polls.create);
  await fillField(page, texts.polls.form.question, 'Wann soll die Vollversammlung stattfinden?');
  await pressControl(page, texts.polls.form.addOption);
  for (const [index, label] of optionLabels.entries()) {
    await fillField(page, texts.polls.form.option.replace('{{number}}', String(index + 1)), label);
  }
}

export const POLL_SCENES: Scene[] = [
  { name: 'polls', login: 'lena', open: openPolls },
  { name: 'polls-closed', login: 'lena', open: (context) => openScope(context, 'closed') },
  { name: 'polls-empty', login: 'noah', open: (context) => openScope(context, 'mine') },
  ...createLoadStateScenes({ name: 'polls', login: 'lena', isLive: true, open: openPolls }),
  { name: 'polls-longest', login: 'longest', open: (context) => openScope(context, 'mine') },
  ...createLoadStateScenes({
    name: 'poll',
    login: 'jonas',
    isLive: true,
    prepare: loadPolls,
    open: ({ page }) => pressControl(page, LIBRARY_POLL),
  }),
  { name: 'poll-ballot-longest', login: 'longest', open: openLongestPoll },
  { name: 'poll-voted-longest', login: 'longestPartner', open: openLongestPoll },
  {
    name: 'poll-hidden',
    login: 'longestPartner',
    async open(context) {
      await openScope(context, 'mine');
      await pressControl(context.page, /Ausgeblendete Umfrage/);
    },
  },
  { name: 'poll-ballot', login: 'lena', open: chooseLibraryOption },
  {
    name: 'poll-confirm',
    login: 'lena',
    async open(context) {
      await chooseLibraryOption(context);
      await pressVote(context);
    },
  },
  {
    name: 'poll-named-offline',
    login: 'lena',
    async open(context) {
      await openStudyGroupPoll(context);
      await pressControl(context.page, /Mittwoch/, 'checkbox');
      await goOffline(context.page);
    },
  },
  { name: 'poll-voted', login: 'jonas', open: openStudyGroupPoll },
  {
    name: 'poll-voters',
    login: 'lena',
    async open(context) {
      await openStudyGroupPoll(context);
      await openVoters(context);
    },
  },
  ...createLoadStateScenes({
    name: 'poll-voters',
    login: 'lena',
    isLive: true,
    prepare: openStudyGroupPoll,
    open: openVoters,
  }),
  {
    name: 'poll-voters-longest-empty',
    login: 'longest',
    async open(context) {
      const { page, texts } = context;
      await openLongestPoll(context);
      await openVoters(context);
      await pressControl(page, new RegExp(`^${texts.polls.voters.option}:`));
      await page.getByRole('radio', { name: /^2\./ }).dispatchEvent('click');
      await page.getByText(texts.polls.voters.emptyTitle).waitFor();
    },
  },
  { name: 'poll-result', login: 'lena', open: openBudgetPoll },
  {
    name: 'poll-verified',
    login: 'lena',
    async open(context) {
      await openBudgetPoll(context);
      await pressControl(context.page, context.texts.polls.result.verify);
    },
  },
  { name: 'poll-create', login: 'lena', open: (context) => fillPollForm(context, ['Dienstag', 'Mittwoch', 'Freitag']) },
  {
    name: 'poll-create-settings',
    login: 'lena',
    async open(context) {
      await fillPollForm(context, ['Dienstag', 'Mittwoch', 'Freitag']);
      await findControl(context.page, context.texts.common.allInstitutions, 'tab').hover();
      await context.page.mouse.wheel(0, 1000);
    },
  },
  {
    name: 'poll-create-invalid',
    login: 'lena',
    async open(context) {
      await fillPollForm(context, ['Dienstag', 'dienstag']);
      await pressControl(context.page, context.texts.polls.form.publish);
    },
  },
  {
    name: 'poll-edit',
    login: 'lena',
    async open(context) {
      const { page, texts } = context;
      await openScope(context, 'mine');
      await pressControl(page, /Exkursion/);
      await page.getByText(texts.polls.voteUnit_other).last().waitFor();
      await pressControl(page, texts.common.options);
      await pressControl(page, texts.common.edit);
    },
  },
];
