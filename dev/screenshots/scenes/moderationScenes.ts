import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import type { Scene, SceneContext, Step } from '@lichthof/dev/screenshots/scene';
import { openInbox, openSettings } from '@lichthof/dev/screenshots/steps/accountSteps';
import { findControl, pressControl, waitUntilSheetOpened } from '@lichthof/dev/screenshots/steps/controls';
import { goOffline } from '@lichthof/dev/screenshots/steps/networkSteps';

const REPORTED_LISTING = /Laptop, neu/;
const LONGEST_CASE = /Gemeldete Umfrage/;
const NOTICE_ENTRY = /wurde ausgeblendet|was hidden/;
const QUEUE_UPDATE_TIME_MS = 1500;

async function openReportSheet({ page, texts }: SceneContext): Promise<void> {
  await pressControl(page, texts.market.tab, 'tab');
  await pressControl(page, /Architektenlampe/);
  await pressControl(page, texts.moderation.report.titles.listing);
}

async function chooseReason({ page, texts }: SceneContext): Promise<void> {
  await waitUntilSheetOpened(page, texts.common.close);
  await pressControl(page, texts.moderation.reasons.fraud, 'radio');
}

async function loadQueue(context: SceneContext): Promise<void> {
  await openSettings(context);
  await pressControl(context.page, context.texts.moderation.title);
  await context.page.getByText(REPORTED_LISTING).waitFor();
}

/** Returns a scene of the moderator that starts in the loaded queue. */
function createQueueScene(name: string, open?: Step): Scene {
  return {
    name,
    login: 'moderator',
    async open(context) {
      await loadQueue(context);
      await open?.(context);
    },
  };
}

async function loadInbox(context: SceneContext): Promise<void> {
  await openInbox(context);
  await findControl(context.page, NOTICE_ENTRY).waitFor();
}

async function openNotice(context: SceneContext): Promise<void> {
  await loadInbox(context);
  await pressControl(context.page, NOTICE_ENTRY);
}

async function dismissAllCases(context: SceneContext): Promise<void> {
  const { page, texts } = context;
  const { title, dismiss, queue } = texts.moderation;
  const emptyTitle = page.getByText(queue.open.emptyTitle);
  await openSettings(context);
  await pressControl(page, title);
  await emptyTitle.or(findControl(page, dismiss.label)).waitFor();
  while (!(await emptyTitle.isVisible())) {
    await page.getByRole('button', { name: dismiss.label }).first().click();
    await Promise.all([page.waitForResponse(/resolveReport/), pressControl(page, dismiss.label)]);
    await page.waitForTimeout(QUEUE_UPDATE_TIME_MS);
  }
}

function openHistory({ page, texts }: SceneContext): Promise<void> {
  return pressControl(page, texts.moderation.queue.decided.tab, 'tab');
}

export const MODERATION_SCENES: Scene[] = [
  {
    name: 'moderation-report',
    login: 'lena',
    async open(context) {
      await openReportSheet(context);
      await chooseReason(context);
    },
  },
  createQueueScene('moderation-queue'),
  createQueueScene('moderation-queue-offline', ({ page }) => goOffline(page)),
  createQueueScene('moderation-history', openHistory),
  ...createLoadStateScenes({
    name: 'moderation-history',
    login: 'moderator',
    isLive: true,
    prepare: loadQueue,
    open: openHistory,
  }),
  ...createLoadStateScenes({
    name: 'moderation-case',
    login: 'moderator',
    isLive: true,
    prepare: loadQueue,
    open: ({ page }) => pressControl(page, REPORTED_LISTING),
  }),
  createQueueScene('moderation-case-longest', ({ page }) => pressControl(page, LONGEST_CASE)),
  createQueueScene('moderation-case', ({ page }) => pressControl(page, REPORTED_LISTING)),
  createQueueScene('moderation-case-decided', async (context) => {
    await openHistory(context);
    await pressControl(context.page, /Wer so fragt/);
  }),
  createQueueScene('moderation-suspend', ({ page, texts }) => pressControl(page, texts.moderation.suspend.label)),
  { name: 'moderation-notice', login: 'marc', open: openNotice },
  ...createLoadStateScenes({
    name: 'moderation-notice',
    login: 'marc',
    isLive: true,
    prepare: loadInbox,
    open: ({ page }) => pressControl(page, NOTICE_ENTRY),
  }),
  { name: 'moderation-notice-longest', login: 'longestPartner', open: openNotice },
  {
    name: 'moderation-report-longest-invalid',
    login: 'longestPartner',
    async open({ page, texts }) {
      await pressControl(page, texts.feed.post.options);
      await pressControl(page, texts.moderation.report.titles.post);
      await waitUntilSheetOpened(page, texts.common.close);
      await pressControl(page, texts.moderation.report.submit);
    },
  },
  {
    name: 'moderation-suspended',
    login: 'yuna',
    open: ({ page, texts }) => page.getByText(texts.moderation.suspended.title).waitFor(),
  },
  {
    // Jonas has reported the listing already, so this report changes no other scene.
    name: 'moderation-report-sent',
    login: 'jonas',
    async open(context) {
      const { page, texts } = context;
      await pressControl(page, texts.market.tab, 'tab');
      await pressControl(page, texts.market.categories.tech);
      await pressControl(page, REPORTED_LISTING);
      await pressControl(page, texts.moderation.report.titles.listing);
      await chooseReason(context);
      await pressControl(page, texts.moderation.report.submit);
      await page.getByText(texts.moderation.report.sentTitle).waitFor();
    },
  },
  // Last, because it decides the cases that the other scenes show.
  { name: 'moderation-queue-empty', login: 'moderator', open: dismissAllCases },
];
