import { expect, it } from 'vitest';
import { getStackFrames } from './crashReports';

it('keeps only function names and positions of a Hermes stack trace', () => {
  const stack =
    'TypeError: no account for lena@tum.de\n    at PostCard (address at /data/user/0/index.android.bundle:1:48213)';
  expect(getStackFrames(stack)).toEqual(['PostCard:1:48213']);
});
