import type { Scene, SceneContext } from '@lichthof/dev/screenshots/scene';
import { pressControl } from '@lichthof/dev/screenshots/steps/controls';
import { LIBRARY_POLL, LONGEST_POLL, openPoll } from '@lichthof/dev/screenshots/steps/pollSteps';
import { openShareLink } from '@lichthof/dev/screenshots/steps/shareLinkSteps';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';

async function openShareMenu(context: SceneContext, question: RegExp): Promise<void> {
  await openPoll(context, question);
  await pressControl(context.page, context.texts.sharing.share);
}

async function openQrCode(context: SceneContext, question: RegExp): Promise<void> {
  await openShareMenu(context, question);
  await pressControl(context.page, context.texts.sharing.qrCode.show);
}

export const SHARING_SCENES: Scene[] = [
  { name: 'share-poll-menu', login: 'lena', open: (context) => openShareMenu(context, LIBRARY_POLL) },
  { name: 'share-poll-qr-code', login: 'lena', open: (context) => openQrCode(context, LIBRARY_POLL) },
  { name: 'share-poll-qr-code-longest', login: 'longest', open: (context) => openQrCode(context, LONGEST_POLL) },
  {
    name: 'share-link-signed-out',
    async open({ page, texts }) {
      await openShareLink(page, { type: 'poll', id: MISSING_ID });
      await page.getByText(texts.sharing.signInFirst.poll).waitFor();
    },
  },
  {
    name: 'share-link-gone',
    login: 'lena',
    async open({ page, texts }) {
      await openShareLink(page, { type: 'post', id: MISSING_ID });
      await page.getByText(texts.common.gone.title).waitFor();
    },
  },
];
