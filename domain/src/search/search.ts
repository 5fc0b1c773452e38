import { z } from 'zod/v3';
import type { Profile } from '@lichthof/domain/accounts/users';
import { idSchema } from '@lichthof/domain/core/ids';
import type { OkResult } from '@lichthof/domain/core/results';
import { createLineSchema } from '@lichthof/domain/core/text';
import type { Post } from '@lichthof/domain/feed/posts';
import { itemSchema, LISTING_CATEGORIES, LISTING_MODES, type Listing } from '@lichthof/domain/market/listings';
import type { Poll } from '@lichthof/domain/polls/polls';
import type { Project } from '@lichthof/domain/projects/projects';
import type { MatchPreview } from './highlights';

export const SEARCH_TYPES = ['post', 'listing', 'project', 'poll', 'user'] as const;
export type SearchType = (typeof SEARCH_TYPES)[number];

/** The scope `all` returns the newest few results of each type, without further pages. */
export const SEARCH_SCOPES = ['all', ...SEARCH_TYPES] as const;
export type SearchScope = (typeof SEARCH_SCOPES)[number];

export const QUERY_MAX_LENGTH = 500;

const listingSearchFilterSchema = z
  .object({
    institutionId: idSchema,
    city: itemSchema.shape.city,
    category: z.enum(LISTING_CATEGORIES),
    mode: z.enum(LISTING_MODES),
  })
  .partial()
  .strict();
export type ListingSearchFilter = z.infer<typeof listingSearchFilterSchema>;

export const searchRequestSchema = z
  .object({
    query: createLineSchema({ min: 0, max: QUERY_MAX_LENGTH }),
    type: z.enum(SEARCH_SCOPES),
    /** Applies to listings only. */
    filter: listingSearchFilterSchema.optional(),
    cursor: idSchema.nullish(),
  })
  .strict();
export type SearchRequest = z.infer<typeof searchRequestSchema>;

export type SearchItem =
  | { type: 'post'; item: Post }
  | { type: 'listing'; item: Listing }
  | { type: 'project'; item: Project }
  | { type: 'poll'; item: Poll }
  | { type: 'user'; item: Profile };

export type SearchResult = SearchItem & MatchPreview & { id: string; ownerId: string | null };

export interface SearchPage {
  /** Newest first. The page can be short, or even empty, although `nextCursor` is set. */
  results: SearchResult[];
  nextCursor: string | null;
}
export type SearchContentResult = OkResult & SearchPage;
