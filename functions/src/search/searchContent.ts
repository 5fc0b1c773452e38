import type { Firestore } from 'firebase-admin/firestore';
import type { Block } from '@lichthof/domain/blocking/blocks';
import { PAGE_SIZE } from '@lichthof/domain/core/querySpec';
import { createMatchPreview } from '@lichthof/domain/search/highlights';
import type { IndexEntry } from '@lichthof/domain/search/indexEntries';
import { getBlocksAmongQuery, getMatchingEntriesQuery, type IndexQueryCriteria } from '@lichthof/domain/search/queries';
import {
  SEARCH_TYPES,
  searchRequestSchema,
  type SearchContentResult,
  type SearchPage,
  type SearchResult,
} from '@lichthof/domain/search/search';
import { getDocumentTokens, getQueryTerms, matchesAllTerms } from '@lichthof/domain/search/tokens';
import { buildQuery, fetchItems } from '@lichthof/functions/core/firestore';
import { defineOperation } from '@lichthof/functions/core/operation';
import { SEARCH_SOURCES } from './sources';

const OVERVIEW_PAGE_SIZE = 3;
/** Bounds the reads of one request whose matches are all filtered out. */
const SCANNED_PAGE_MAX_COUNT = 5;

interface Search extends IndexQueryCriteria {
  userId: string;
  pageSize: number;
}

type EntrySummary = Pick<IndexEntry, 'id' | 'itemId' | 'ownerId'>;

async function fetchEntries(firestore: Firestore, search: Search, cursor: string | null): Promise<EntrySummary[]> {
  const query = buildQuery(firestore, getMatchingEntriesQuery(search), search.pageSize).select('itemId', 'ownerId');
  const { docs } = await (cursor === null ? query : query.startAfter(cursor)).get();
  return docs.map((snapshot) => ({
    id: snapshot.id,
    itemId: snapshot.get('itemId'),
    ownerId: snapshot.get('ownerId'),
  }));
}

async function fetchBlockedOwnerIds(
  firestore: Firestore,
  userId: string,
  entries: EntrySummary[],
): Promise<(string | null)[]> {
  const ownerIds = [...new Set(entries.flatMap(({ ownerId }) => ownerId ?? []))];
  if (ownerIds.length === 0) return [];
  const blocks = await fetchItems<Block>(firestore, getBlocksAmongQuery(userId, ownerIds), ownerIds.length);
  return blocks.map(({ blockedId }) => blockedId);
}

/** Reads the item itself, so that a result is current and allowed even while its entry is outdated. */
async function readResult(firestore: Firestore, { type, terms }: Search, itemId: string): Promise<SearchResult | null> {
  const document = await SEARCH_SOURCES[type].readDocument(firestore, itemId);
  if (!document || !matchesAllTerms(getDocumentTokens(document.text), terms)) return null;
  return { ...document.content, ...createMatchPreview(document.text, terms), id: itemId, ownerId: document.ownerId };
}

async function readPage(firestore: Firestore, search: Search, cursor: string | null): Promise<SearchPage> {
  const entries = await fetchEntries(firestore, search, cursor);
  const [blockedIds, results] = await Promise.all([
    fetchBlockedOwnerIds(firestore, search.userId, entries),
    Promise.all(entries.map(({ itemId }) => readResult(firestore, search, itemId))),
  ]);
  return {
    results: results.filter((result) => result !== null).filter(({ ownerId }) => !blockedIds.includes(ownerId)),
    nextCursor: entries[search.pageSize - 1]?.id ?? null,
  };
}

async function findNextResults(firestore: Firestore, search: Search, cursor: string | null): Promise<SearchPage> {
  let page = await readPage(firestore, search, cursor);
  for (let pageCount = 1; pageCount < SCANNED_PAGE_MAX_COUNT; pageCount += 1) {
    if (page.results.length > 0 || page.nextCursor === null) break;
    page = await readPage(firestore, search, page.nextCursor);
  }
  return page;
}

export const searchContent = defineOperation(
  { schema: searchRequestSchema, rateLimit: 'searches' },
  async ({ firestore }, user, { query, type, filter = {}, cursor = null }): Promise<SearchContentResult> => {
    const terms = getQueryTerms(query);
    if (terms.length === 0) return { status: 'ok', results: [], nextCursor: null };

    const search = { terms, listingFilter: filter, institutionId: user.institutionId, userId: user.id };
    if (type !== 'all') {
      return { status: 'ok', ...(await findNextResults(firestore, { ...search, type, pageSize: PAGE_SIZE }, cursor)) };
    }
    const pages = await Promise.all(
      SEARCH_TYPES.map((groupType) =>
        findNextResults(firestore, { ...search, type: groupType, pageSize: OVERVIEW_PAGE_SIZE }, null),
      ),
    );
    return { status: 'ok', results: pages.flatMap(({ results }) => results), nextCursor: null };
  },
);
