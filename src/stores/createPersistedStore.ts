import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storeStorage } from './storage';

export type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/**
 * Creates a store with its own AsyncStorage key. List it in `persistedStores.ts`, which loads and erases it.
 * A change to the shape of `State` needs a new `version` and a `migrate` function.
 */
export function createPersistedStore<State extends object>(name: string, initialState: State): PersistedStore<State> {
  return create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: `lichthof.${name}`,
      version: 1,
      storage: createJSONStorage(() => storeStorage),
      skipHydration: true,
    }),
  );
}

export function omitKey<Value>(record: Record<string, Value>, omittedKey: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}
