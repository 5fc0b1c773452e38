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

it('removes the temporary copies of a saved photo', async () => {
  setPickedFiles({ 'a.heic': PHOTO_BYTES });
  const pickedUri = nativeState.pickedFiles[0]!.uri;
  const removeTemporary = jest.fn();
  await pickFiles({ ...createMemoryFiles(jest.fn()), removeTemporary }, 'library', 1);
  expect(removeTemporary.mock.calls).toEqual([[`${pickedUri}#converted`], [pickedUri]]);
});
