import { z } from 'zod/v3';
import { idSchema, newIdSchema } from '@lichthof/domain/core/ids';
import type { NotFoundResult } from '@lichthof/domain/core/results';
import { createLineSchema } from '@lichthof/domain/core/text';
import { encodeValidationError, hasNoDuplicates } from '@lichthof/domain/core/validation';
import type { GroupConversation } from './conversations';

export const GROUP_NAME_MAX_LENGTH = 60;
/** Includes the admin. */
export const GROUP_MAX_MEMBER_COUNT = 200;

const groupNameSchema = createLineSchema({ min: 1, max: GROUP_NAME_MAX_LENGTH });
const otherMemberIdsSchema = z
  .array(idSchema)
  .min(1, 'noGroupMembers')
  .max(GROUP_MAX_MEMBER_COUNT - 1, encodeValidationError('tooManyGroupMembers', GROUP_MAX_MEMBER_COUNT))
  .refine(hasNoDuplicates, 'duplicateItem');

export const createGroupRequestSchema = z
  .object({ id: newIdSchema, name: groupNameSchema, memberIds: otherMemberIdsSchema })
  .strict();
export type CreateGroupRequest = z.input<typeof createGroupRequestSchema>;

export interface GroupSavedResult {
  status: 'ok';
  /** How many of the requested members were not added. The result does not say why. */
  omittedCount: number;
}

export const updateGroupRequestSchema = z
  .object({
    conversationId: idSchema,
    name: groupNameSchema.optional(),
    addedMemberIds: otherMemberIdsSchema.optional(),
    removedMemberId: idSchema.optional(),
  })
  .strict();
export type UpdateGroupRequest = z.input<typeof updateGroupRequestSchema>;
export type UpdateGroupResult = GroupSavedResult | NotFoundResult | { status: 'groupFull'; limit: number };

export const leaveGroupRequestSchema = z.object({ conversationId: idSchema }).strict();

type Membership = Pick<GroupConversation, 'memberIds' | 'adminId'>;

/** Appends the new ids. An existing member keeps their position, which decides the succession of the admin. */
export function appendMembers(memberIds: string[], addedIds: string[]): string[] {
  return [...new Set([...memberIds, ...addedIds])];
}

/** Returns the membership without `userId`, or null if nobody remains. The longest-standing member succeeds the admin. */
export function removeMember({ memberIds, adminId }: Membership, userId: string): Membership | null {
  const remainingIds = memberIds.filter((memberId) => memberId !== userId);
  const [successorId] = remainingIds;
  if (successorId === undefined) return null;
  return { memberIds: remainingIds, adminId: adminId === userId ? successorId : adminId };
}
