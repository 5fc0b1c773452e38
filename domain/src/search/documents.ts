import { getPublicProfile, hasCompletedProfile, type User } from '@lichthof/domain/accounts/users';
import type { Post } from '@lichthof/domain/feed/posts';
import type { Listing } from '@lichthof/domain/market/listings';
import type { Poll } from '@lichthof/domain/polls/polls';
import type { Project } from '@lichthof/domain/projects/projects';
import type { ListingSearchFilter, SearchItem } from './search';
import { getListingText } from './searchableText';
import type { SearchableText } from './tokens';

/** What search knows about an item. The first heading of `text` is its title. */
export interface SearchDocument {
  content: SearchItem;
  ownerId: string | null;
  createdAtMs: number;
  text: SearchableText;
  /** The values that a search can filter by. */
  facets: ListingSearchFilter & { audience?: string };
}

// Each function returns null for an item that must not be found.

export function describePost(post: Post): SearchDocument | null {
  if (post.hidden) return null;
  return {
    content: { type: 'post', item: post },
    ownerId: post.authorId,
    createdAtMs: post.createdAtMs,
    text: { headings: [post.title, ...post.tags], bodies: [post.body] },
    facets: {},
  };
}

export function describeListing(listing: Listing): SearchDocument | null {
  if (listing.hidden || listing.state !== 'active') return null;
  const { institutionId, city, category, mode } = listing;
  return {
    content: { type: 'listing', item: listing },
    ownerId: listing.sellerId,
    createdAtMs: listing.createdAtMs,
    text: getListingText(listing),
    facets: { institutionId, city, category, mode },
  };
}

export function describeProject(project: Project): SearchDocument | null {
  if (project.hidden) return null;
  return {
    content: { type: 'project', item: project },
    ownerId: project.ownerId,
    createdAtMs: project.createdAtMs,
    text: { headings: [project.title, ...project.skills], bodies: [project.description] },
    facets: {},
  };
}

export function describePoll(poll: Poll): SearchDocument | null {
  if (poll.hidden) return null;
  return {
    content: { type: 'poll', item: poll },
    ownerId: poll.creatorId,
    createdAtMs: poll.createdAtMs,
    text: { headings: [poll.question], bodies: poll.options.map(({ label }) => label) },
    facets: { audience: poll.audience },
  };
}

export function describeUser(user: User): SearchDocument | null {
  if (user.status !== 'active' || !hasCompletedProfile(user)) return null;
  return {
    content: { type: 'user', item: getPublicProfile(user) },
    ownerId: user.id,
    createdAtMs: user.createdAtMs,
    text: { headings: [user.displayName], bodies: [] },
    facets: {},
  };
}
