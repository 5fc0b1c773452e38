import { pressControl, type Scene, type SceneContext } from '@lichthof/dev/screenshots/scene';

async function openShareMenu({ page, texts }: SceneContext): Promise<void> {
  await pressControl(page, texts.polls.tab, 'tab');
  await pressControl(page, /Wie lange soll die Bib/);
  await pressControl(page, texts.sharing.share);
}

export const SHARING_SCENES: Scene[] = [
  { name: 'share-poll-menu', login: 'lena', open: openShareMenu },
  {
    name: 'share-poll-qr-code',
    login: 'lena',
    async open(context) {
      await openShareMenu(context);
      await pressControl(context.page, context.texts.sharing.qrCode.show);
    },
  },
  {
    name: 'share-link-signed-out',
    async open({ page, texts }) {
      // The browser preview receives no app links, so the scene stores what the phone would have stored.
      const state = { link: { target: { type: 'poll', id: 'example' }, receivedAtMs: Date.now() } };
      await page.evaluate(
        (json) => localStorage.setItem('lichthof.pendingLink', json),
        JSON.stringify({ state, version: 1 }),
      );
      await page.reload();
      await page.getByText(texts.sharing.signInFirst.poll).waitFor();
    },
  },
];
