import { shallow } from 'zustand/shallow';
import { createPersistedStore } from './createPersistedStore';

export const useBlocksStore = createPersistedStore<{ blockedUserIds: string[] }>('blocks', { blockedUserIds: [] });

export function useBlockedUserIds(): string[] {
  return useBlocksStore((state) => state.blockedUserIds);
}

export function useIsBlocked(memberId: string): boolean {
  return useBlocksStore((state) => state.blockedUserIds.includes(memberId));
}

/** Keeps the identity of an unchanged list, because every list on screen filters by it. */
export function setBlockedUserIds(blockedUserIds: string[]): void {
  if (!shallow(useBlocksStore.getState().blockedUserIds, blockedUserIds)) useBlocksStore.setState({ blockedUserIds });
}
