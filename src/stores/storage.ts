import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { StateStorage } from 'zustand/middleware';

/**
 * Android writes a value of more than 2 MB without an error, but cannot read it again.
 * A UTF-16 code unit takes at most 3 bytes in UTF-8.
 */
export const STORED_VALUE_MAX_LENGTH = 650_000;

/** Tells for each key whether its last write failed. */
const useWriteFailuresStore = create<Record<string, boolean>>(() => ({}));

async function writeValue(key: string, value: string): Promise<void> {
  if (value.length > STORED_VALUE_MAX_LENGTH) {
    throw new RangeError(`The value of ${key} has length ${value.length}, more than ${STORED_VALUE_MAX_LENGTH}.`);
  }
  await AsyncStorage.setItem(key, value);
}

/** AsyncStorage for the stores. A write that fails, as on a full disk, keeps the previous value and is reported. */
export const storeStorage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) =>
    writeValue(key, value).then(
      () => useWriteFailuresStore.setState({ [key]: false }),
      () => useWriteFailuresStore.setState({ [key]: true }),
    ),
};

/** Returns true while a store holds changes that a restart would lose. */
export function useHasWriteFailure(): boolean {
  return useWriteFailuresStore((failures) => Object.values(failures).includes(true));
}
