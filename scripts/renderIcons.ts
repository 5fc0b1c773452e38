import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from './lib/paths';
import { runScript } from './lib/runScript';

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');
// Android masks the outer third of an adaptive icon.
const ADAPTIVE_VIEW_BOX = 'viewBox="-18 -18 136 136"';

async function renderPng(svg: string, fileName: string, sidePx: number): Promise<void> {
  await sharp(Buffer.from(svg), { density: 400 }).resize(sidePx).toFile(path.join(ASSET_DIRECTORY, fileName));
}

runScript(async () => {
  const logo = await readFile(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  const monochromeLogo = await readFile(path.join(ASSET_DIRECTORY, 'logo-monochrome.svg'), 'utf8');
  const mark = logo.replace(/<rect id="background"[^>]*>/, '');
  const whiteMark = monochromeLogo.replace('currentColor', '#FFFFFF');

  await renderPng(logo.replace('rx="22"', 'rx="0"'), 'icon.png', 1024);
  await renderPng(mark, 'splash-icon.png', 1024);
  await renderPng(mark.replace(/viewBox="[^"]*"/, ADAPTIVE_VIEW_BOX), 'adaptive-icon.png', 1024);
  await renderPng(whiteMark.replace(/viewBox="[^"]*"/, ADAPTIVE_VIEW_BOX), 'monochrome-icon.png', 1024);
  await renderPng(whiteMark, 'notification-icon.png', 96);
});
