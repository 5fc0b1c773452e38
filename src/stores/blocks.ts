import { createPersistedStore } from './createPersistedStore';

export const useBlocksStore = createPersistedStore<{ blockedUserIds: string[] }>('blocks', { blockedUserIds: [] });

export function useBlockedUserIds(): string[] {
  return useBlocksStore((state) => state.blockedUserIds);
}
