import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import type { Scene, SceneContext } from '@lichthof/dev/screenshots/scene';
import { findControl, pressControl, pressExactControl } from '@lichthof/dev/screenshots/steps/controls';
import { goOffline } from '@lichthof/dev/screenshots/steps/networkSteps';

const QUESTION_TITLE = /Wieso schwingt/;
const LONGEST_TITLE = /Längster Beitrag/;

function openQuestion({ page }: SceneContext): Promise<void> {
  return pressControl(page, QUESTION_TITLE);
}

async function openPostMenu({ page, texts }: SceneContext, title: RegExp): Promise<void> {
  await pressControl(page, title);
  await pressExactControl(page, texts.common.options);
}

async function showComments({ page, texts }: SceneContext, title: RegExp): Promise<void> {
  await pressControl(page, title);
  await findControl(page, texts.feed.comments.options).scrollIntoViewIfNeeded();
}

export const FEED_SCENES: Scene[] = [
  { name: 'feed', login: 'lena' },
  {
    name: 'feed-scrolled',
    login: 'lena',
    async open({ page }) {
      await page.getByText(QUESTION_TITLE).hover();
      await page.mouse.wheel(0, 600);
    },
  },
  ...createLoadStateScenes({
    name: 'feed',
    login: 'lena',
    open: ({ page, texts }) => pressControl(page, texts.common.allInstitutions, 'tab'),
  }),
  { name: 'feed-empty', login: 'newcomer' },
  { name: 'feed-longest', login: 'longest' },
  { name: 'feed-no-match', login: 'noah', open: ({ page, texts }) => pressControl(page, texts.feed.typeFilters.idea) },
  { name: 'post', login: 'jonas', open: openQuestion },
  ...createLoadStateScenes({
    name: 'post',
    login: 'lena',
    isLive: true,
    open: ({ page }) => pressControl(page, /Thermo II/),
  }),
  { name: 'post-comments', login: 'jonas', open: (context) => showComments(context, QUESTION_TITLE) },
  {
    name: 'post-empty',
    login: 'marc',
    async open({ page, texts }) {
      await page.getByText(QUESTION_TITLE).hover();
      await page.mouse.wheel(0, 5000);
      await pressControl(page, /Hausarbeit in 48 Stunden/);
      await page.getByText(texts.feed.comments.empty).waitFor();
    },
  },
  { name: 'post-longest', login: 'longest', open: ({ page }) => pressControl(page, LONGEST_TITLE) },
  { name: 'post-longest-comments', login: 'longest', open: (context) => showComments(context, LONGEST_TITLE) },
  { name: 'post-menu', login: 'jonas', open: (context) => openPostMenu(context, QUESTION_TITLE) },
  {
    name: 'post-edit-longest',
    login: 'longest',
    async open(context) {
      await openPostMenu(context, LONGEST_TITLE);
      await pressControl(context.page, context.texts.common.edit);
      await findControl(context.page, /#?0wahrscheinlichkeit/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'post-edit-comment-offline',
    login: 'longestPartner',
    async open({ page, texts }) {
      await pressControl(page, LONGEST_TITLE);
      await pressControl(page, texts.feed.comments.options);
      await pressControl(page, texts.common.edit);
      await goOffline(page);
      await pressControl(page, texts.common.save);
    },
  },
  {
    name: 'photo-viewer',
    login: 'lena',
    async open({ page }) {
      await pressControl(page, /Leuchte für/);
      await pressControl(page, /(Foto|Photo) 1/);
    },
  },
];
