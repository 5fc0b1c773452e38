import type { SearchDocument } from './documents';
import type { SearchType } from './search';
import { getDocumentTokens } from './tokens';

const MAX_TIME_MS = 9_999_999_999_999;

/** The document `searchIndex/{id}`. Only the server reads and writes it. */
export interface IndexEntry {
  /** Ascending ids list the newest item first, which needs no composite index. */
  id: string;
  type: SearchType;
  itemId: string;
  ownerId: string | null;
  facets: SearchDocument['facets'];
  /** A map, because a query can have many equality filters but only one `array-contains` filter. */
  tokens: Record<string, true>;
}

export function buildIndexEntry({ content, ownerId, createdAtMs, text, facets }: SearchDocument): IndexEntry {
  const { type, item } = content;
  const sortKey = String(MAX_TIME_MS - Math.floor(createdAtMs)).padStart(String(MAX_TIME_MS).length, '0');
  const tokens = Object.fromEntries(getDocumentTokens(text).map((token) => [token, true as const]));
  return { id: `${sortKey}_${type}_${item.id}`, type, itemId: item.id, ownerId, facets, tokens };
}
