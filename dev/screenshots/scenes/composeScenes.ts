import { TITLE_MAX_LENGTH } from '@lichthof/domain/core/text';
import { POST_BODY_MAX_LENGTH } from '@lichthof/domain/feed/posts';
import { FILE_MAX_BYTE_COUNT } from '@lichthof/domain/media/media';
import type { Scene, SceneContext } from '@lichthof/dev/screenshots/scene';
import { fillField, pressControl } from '@lichthof/dev/screenshots/steps/controls';
import { chooseFile, choosePhoto } from '@lichthof/dev/screenshots/steps/fileSteps';
import { goOffline } from '@lichthof/dev/screenshots/steps/networkSteps';
import { createLongText } from '@lichthof/dev/seed/longestTexts/createLongText';
import { renderPdf } from '@lichthof/dev/seed/sampleFiles';

async function writePost({ page, texts }: SceneContext): Promise<void> {
  await pressControl(page, texts.feed.write);
  await fillField(page, texts.feed.form.title, 'Tragwerk für einen Lernpavillon');
  await fillField(page, texts.feed.form.body, 'Unser Entwurf steht. Reichen vier Bögen für die Dachlast?');
  await fillField(page, texts.feed.form.addTag, 'tragwerk, holzbau,');
}

async function attachPhoto({ page, texts }: SceneContext): Promise<void> {
  await pressControl(page, texts.feed.form.addAttachment);
  await choosePhoto(page, texts.media.sources.library, 'shelf');
}

async function attachPdf({ page, texts }: SceneContext, buffer: Buffer): Promise<void> {
  await pressControl(page, texts.feed.form.addAttachment);
  await chooseFile(page, texts.media.sources.pdf, { name: 'Statik.pdf', mimeType: 'application/pdf', buffer });
}

export const COMPOSE_SCENES: Scene[] = [
  { name: 'compose-empty', login: 'lena', open: ({ page, texts }) => pressControl(page, texts.feed.write) },
  {
    name: 'compose',
    login: 'lena',
    async open(context) {
      const { page, texts } = context;
      await writePost(context);
      await Promise.all([page.waitForResponse(/uploadMedia/), attachPhoto(context)]);
      await page.route(/uploadMedia/, (route) => route.abort());
      await attachPdf(context, await renderPdf('Statik', ''));
      await page.getByText(texts.media.uploadFailed).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'compose-uploading',
    login: 'lena',
    async open(context) {
      await writePost(context);
      await context.page.route(/uploadMedia/, () => undefined);
      await attachPhoto(context);
      await context.page.getByRole('progressbar', { name: /shelf/ }).waitFor();
      await attachPdf(context, Buffer.alloc(FILE_MAX_BYTE_COUNT + 1));
      await context.page.getByText(context.texts.media.refusals.tooLarge).waitFor();
    },
  },
  {
    name: 'compose-invalid',
    login: 'lena',
    async open({ page, texts }) {
      await pressControl(page, texts.feed.write);
      await fillField(page, texts.feed.form.title, createLongText(TITLE_MAX_LENGTH + 1));
      await fillField(page, texts.feed.form.body, createLongText(POST_BODY_MAX_LENGTH + 1));
      await pressControl(page, texts.feed.form.publish);
    },
  },
  {
    name: 'compose-offline',
    login: 'lena',
    async open(context) {
      await writePost(context);
      await goOffline(context.page);
      await attachPhoto(context);
    },
  },
  {
    name: 'compose-queued',
    login: 'lena',
    async open(context) {
      await writePost(context);
      await goOffline(context.page);
      await pressControl(context.page, context.texts.feed.form.publish);
    },
  },
];
