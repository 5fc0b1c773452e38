import { createMemoryFiles } from '@lichthof/dev/app/memoryFiles';
import { PHOTO_BYTES, setPickedFiles } from '@test/app/actions';
import { nativeState } from '@test/app/nativeState';
import { pickFiles } from './filePicker';

it('releases the native bitmaps of converted photos', async () => {
  setPickedFiles({ 'a.heic': PHOTO_BYTES, 'b.heic': PHOTO_BYTES });
  const result = await pickFiles(createMemoryFiles(jest.fn()), 'library', 2);
  expect(result).toHaveProperty('files.length', 2);
  expect(nativeState.retainedBitmapCount).toBe(0);
});
