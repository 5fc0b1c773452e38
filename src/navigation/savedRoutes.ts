import type { Routes } from './routeTypes';

export interface SavedParams {
  Saved: undefined;
}

export const SAVED_ROUTES: Routes<SavedParams> = {
  Saved: { getComponent: () => require('@/screens/saved/SavedScreen').SavedScreen },
};
