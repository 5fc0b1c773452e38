import { pressControl, type Scene, type SceneContext } from '@lichthof/dev/screenshots/scene';
import { MISSING_ID, openShareLink } from './shareLinkActions';

const LIBRARY_POLL = /Wie lange soll die Bib/;

async function openShareMenu({ page, texts }: SceneContext, question: RegExp): Promise<void> {
  await pressControl(page, texts.polls.tab, 'tab');
  await pressControl(page, question);
  await pressControl(page, texts.sharing.share);
}

async function openQrCode(context: SceneContext, question: RegExp): Promise<void> {
  await openShareMenu(context, question);
  await pressControl(context.page, context.texts.sharing.qrCode.show);
}

export const SHARING_SCENES: Scene[] = [
  { name: 'share-poll-menu', login: 'lena', open: (context) => openShareMenu(context, LIBRARY_POLL) },
  { name: 'share-poll-qr-code', login: 'lena', open: (context) => openQrCode(context, LIBRARY_POLL) },
  { name: 'share-poll-qr-code-longest', login: 'longest', open: (context) => openQrCode(context, /Längste Umfrage/) },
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
