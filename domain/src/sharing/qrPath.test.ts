import { expect, it } from 'vitest';
import { createQrPath } from './qrPath';

const { path, size } = createQrPath('https://lichthof.example/share/poll/0b9e6a52-7c1d-4f3a-9e58-2d6c41a7b803');

function readRow(x: number, y: number, length: number) {
  return Array.from({ length }, (_, offset) => (path.includes(`M${x + offset} ${y}h`) ? '#' : '.')).join('');
}

it.each([
  ['top left', 4, 4],
  ['top right', size - 11, 4],
  ['bottom left', 4, size - 11],
])('draws the finder pattern at the %s, inside the quiet zone', (_corner, x, y) => {
  const rows = Array.from({ length: 7 }, (_, offset) => readRow(x, y + offset, 7));
  expect(rows).toEqual(['#######', '#.....#', '#.###.#', '#.###.#', '#.###.#', '#.....#', '#######']);
});
