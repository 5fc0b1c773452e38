import type { Page } from 'playwright-core';
import { renderIllustration } from '@lichthof/dev/seed/sampleFiles';
import { pressControl } from './controls';

export async function chooseFile(
  page: Page,
  actionLabel: string,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(page, actionLabel)]);
  await chooser.setFiles(file);
}

/** Chooses a seed illustration as the file `<illustration>.jpg`. */
export async function choosePhoto(page: Page, actionLabel: string, illustration: string): Promise<void> {
  const buffer = await renderIllustration(illustration);
  await chooseFile(page, actionLabel, { name: `${illustration}.jpg`, mimeType: 'image/jpeg', buffer });
}
