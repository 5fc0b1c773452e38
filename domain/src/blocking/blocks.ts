/** The app listens to all blocks of a member at once, so it refuses to add more. */
export const BLOCK_MAX_COUNT = 500;

/** The document `blocks/{userId}_{blockedId}`. Only `userId` reads and writes it. */
export interface Block {
  id: string;
  userId: string;
  blockedId: string;
}
