import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, renderHook } from '@testing-library/react-native';
import { STORED_VALUE_MAX_LENGTH, storeStorage, useHasWriteFailure } from './storage';

afterEach(cleanupAsync);

it('keeps the previous value instead of one that Android could not read', async () => {
  await storeStorage.setItem('key', 'previous');
  await storeStorage.setItem('key', '語'.repeat(STORED_VALUE_MAX_LENGTH + 1));
  expect(await storeStorage.getItem('key')).toBe('previous');
});

it('reports a failed write until the next one succeeds', async () => {
  const { result } = renderHook(useHasWriteFailure);
  await act(() => storeStorage.setItem('key', 'first'));
  jest.mocked(AsyncStorage).setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await act(() => storeStorage.setItem('key', 'second'));
  expect(result.current).toBe(true);

  await act(() => storeStorage.setItem('key', 'third'));
  expect(result.current).toBe(false);
});
