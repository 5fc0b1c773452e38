import type { QueryFilter } from '@lichthof/domain/core/querySpec';

type MemberReference = [collection: string, field: string, operator?: QueryFilter[1]];

/** The fields that hold a member's id, by which export and deletion find that member's documents. */
export const MEMBER_REFERENCES = {
  posts: ['posts', 'authorId'],
  comments: ['comments', 'authorId'],
  listings: ['listings', 'sellerId'],
  bids: ['bids', 'bidderId'],
  auctionsWithBids: ['listings', 'bidderIds', 'array-contains'],
  savedListings: ['savedListings', 'userId'],
  savedSearches: ['savedSearches', 'userId'],
  projects: ['projects', 'ownerId'],
  applications: ['applications', 'applicantId'],
  polls: ['polls', 'creatorId'],
  votes: ['votes', 'userId'],
  conversations: ['conversations', 'memberIds', 'array-contains'],
  createdGroups: ['conversations', 'creatorId'],
  messages: ['messages', 'senderId'],
  readPositions: ['readPositions', 'userId'],
  receivedNotifications: ['notifications', 'userId'],
  causedNotifications: ['notifications', 'actorId'],
  pushTokens: ['pushTokens', 'userId'],
  ownBlocks: ['blocks', 'userId'],
  receivedBlocks: ['blocks', 'blockedId'],
  reports: ['reports', 'reporterId'],
  media: ['media', 'ownerId'],
} satisfies Record<string, MemberReference>;

export type MemberReferenceName = keyof typeof MEMBER_REFERENCES;
