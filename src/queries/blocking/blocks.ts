import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { BLOCK_MAX_COUNT, type Block } from '@lichthof/domain/blocking/blocks';
import { getBlocksQuery } from '@lichthof/domain/blocking/queries';
import { createBlock, deleteBlock } from '@/api/blocking';
import { listenToItems } from '@/api/firestore';
import { useAccount } from '@/queries/accounts/session';
import { assertOnline } from '@/queries/core/assertOnline';
import { useListener } from '@/queries/core/useListener';
import { RefusalError } from '@/services/refusalError';
import { useServices } from '@/services/services';
import { setBlockedUserIds, useBlocksStore } from '@/stores/blocks';

/** Keeps the blocks store current. The listener also reports a pending write, and its rollback if it is refused. */
export function useBlocksSync(): void {
  const { backend } = useServices();
  const userId = useAccount().id;
  useListener<Block[]>({
    key: ['blocks', userId],
    isEnabled: true,
    listen: (observer) => listenToItems(backend, getBlocksQuery(userId), { maxCount: BLOCK_MAX_COUNT }, observer),
    onValue: (blocks) => setBlockedUserIds(blocks.map((block) => block.blockedId)),
  });
}

export function useSetBlocked(): UseMutationResult<void, Error, { memberId: string; isBlocked: boolean }> {
  const { backend } = useServices();
  const userId = useAccount().id;
  return useMutation({
    async mutationFn({ memberId, isBlocked }) {
      assertOnline();
      if (!isBlocked) return deleteBlock(backend, userId, memberId);
      if (useBlocksStore.getState().blockedUserIds.length >= BLOCK_MAX_COUNT) {
        throw new RefusalError({ status: 'tooManyBlocks', limit: BLOCK_MAX_COUNT });
      }
      return createBlock(backend, userId, memberId);
    },
  });
}
