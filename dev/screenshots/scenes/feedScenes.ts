import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import {
  chooseFile,
  fillField,
  goOffline,
  pressControl,
  type Scene,
  type SceneContext,
} from '@lichthof/dev/screenshots/scene';
import { renderIllustration, renderPdf } from '@lichthof/dev/seed/sampleFiles';

const QUESTION_TITLE = /Wieso schwingt/;

async function writePost({ page, texts }: SceneContext): Promise<void> {
  await pressControl(page, texts.feed.write);
  await fillField(page, texts.feed.form.title, 'Tragwerk für einen Lernpavillon');
  await fillField(page, texts.feed.form.body, 'Unser Entwurf steht. Reichen vier Bögen für die Dachlast?');
  await fillField(page, texts.feed.form.addTag, 'tragwerk, holzbau,');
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
  {
    name: 'feed-offline-draft',
    login: 'lena',
    async open(context) {
      await writePost(context);
      await goOffline(context.page);
      await pressControl(context.page, context.texts.feed.form.publish);
    },
  },
  { name: 'post', login: 'jonas', open: ({ page }) => pressControl(page, QUESTION_TITLE) },
  {
    name: 'post-menu',
    login: 'jonas',
    async open({ page, texts }) {
      await pressControl(page, QUESTION_TITLE);
      await pressControl(page, new RegExp(`^${texts.common.options}$`));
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
  {
    name: 'compose',
    login: 'lena',
    async open(context) {
      const { page, texts } = context;
      await writePost(context);
      await pressControl(page, texts.feed.form.addAttachment);
      await chooseFile(page, texts.media.sources.library, {
        name: 'regal.jpg',
        mimeType: 'image/jpeg',
        buffer: await renderIllustration('shelf'),
      });
      await page.waitForResponse(/uploadMedia/);
      await page.route(/uploadMedia/, (route) => route.abort());
      await pressControl(page, texts.feed.form.addAttachment);
      await chooseFile(page, texts.media.sources.pdf, {
        name: 'Statik.pdf',
        mimeType: 'application/pdf',
        buffer: await renderPdf('Statik', ''),
      });
      await page.getByText(texts.media.uploadFailed).waitFor();
    },
  },
  {
    name: 'compose-invalid',
    login: 'lena',
    async open({ page, texts }) {
      await pressControl(page, texts.feed.write);
      await pressControl(page, texts.feed.form.publish);
    },
  },
];
