import type { Profile } from '@lichthof/domain/accounts/users';
import { getPartner, type Conversation } from '@lichthof/domain/chat/conversations';
import type { Message } from '@lichthof/domain/chat/messages';
import type { Comment } from '@lichthof/domain/feed/comments';
import type { Post } from '@lichthof/domain/feed/posts';
import type { Listing } from '@lichthof/domain/market/listings';
import { isImage } from '@lichthof/domain/media/media';
import type { Poll } from '@lichthof/domain/polls/polls';
import type { Application } from '@lichthof/domain/projects/applications';
import type { Project } from '@lichthof/domain/projects/projects';

export const TARGET_TYPES = [
  'post',
  'comment',
  'listing',
  'project',
  'application',
  'poll',
  'message',
  'conversation',
  'user',
] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export interface TargetRef {
  targetType: TargetType;
  targetId: string;
}

/** An item that a member can report. */
export type ReportTarget =
  | { type: 'post'; item: Post }
  | { type: 'comment'; item: Comment }
  | { type: 'listing'; item: Listing }
  | { type: 'project'; item: Project }
  | { type: 'application'; item: Application }
  | { type: 'poll'; item: Poll }
  | { type: 'message'; item: Message }
  | { type: 'conversation'; item: Conversation }
  | { type: 'user'; item: Profile };

/** What any kind of item says. `title` and `text` are empty if the item has none. */
export interface TargetContent {
  title: string;
  text: string;
  mediaKeys: string[];
  coverKey: string | null;
}

function createContent(title: string, paragraphs: string[], imageKey: string | null = null): TargetContent {
  return {
    title,
    text: paragraphs.filter(Boolean).join('\n\n'),
    mediaKeys: imageKey === null ? [] : [imageKey],
    coverKey: imageKey,
  };
}

/** Returns every text and file that the owner put into the item. */
export function getTargetContent({ type, item }: ReportTarget): TargetContent {
  switch (type) {
    case 'post':
      return {
        ...createContent(
          item.title,
          [item.body, item.tags.map((tag) => `#${tag}`).join(' ')],
          item.attachments.find(isImage)?.key,
        ),
        mediaKeys: item.attachmentKeys,
      };
    case 'listing':
      return {
        ...createContent(
          item.title,
          [item.description, item.mode === 'swap' ? item.wants : '', item.city],
          item.photoKeys[0],
        ),
        mediaKeys: item.photoKeys,
      };
    case 'comment':
      return createContent('', [item.body]);
    case 'project':
      return createContent(item.title, [item.description, item.skills.join(', ')]);
    case 'application':
      return createContent('', [item.pitch]);
    case 'poll':
      return createContent(item.question, [item.options.map(({ label }) => `• ${label}`).join('\n')]);
    case 'message':
      return createContent('', [item.text ?? ''], item.imageKey);
    case 'conversation':
      return createContent(item.kind === 'group' ? item.name : '', []);
    case 'user':
      return createContent(item.displayName, [item.program], item.avatarKey);
  }
}

/** Returns the owner's profile if the item embeds it. A group does not, and a poll can outlast its creator. */
export function getTargetOwner({ type, item }: ReportTarget, reporterId: string): Profile | null {
  switch (type) {
    case 'post':
    case 'comment':
      return item.author;
    case 'listing':
      return item.seller;
    case 'project':
      return item.owner;
    case 'application':
      return item.applicant;
    case 'poll':
      return item.creator;
    case 'message':
      return item.sender;
    case 'conversation':
      return item.kind === 'direct' ? getPartner(item, reporterId) : null;
    case 'user':
      return item;
  }
}

/** Returns the member who answers for the item. For a group that is its admin. */
export function getTargetOwnerId(target: ReportTarget, reporterId: string): string | null {
  if (target.type === 'conversation' && target.item.kind === 'group') return target.item.adminId;
  return getTargetOwner(target, reporterId)?.id ?? null;
}
