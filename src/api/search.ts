import type { SearchContentResult, SearchPage, SearchRequest } from '@lichthof/domain/search/search';
import type { Backend } from '@/services/backend';
import { callFunction } from './callFunction';
import { saveSettings } from './settings';

/** Skips empty pages, because a list asks for more only after it has grown. */
export async function searchContent(backend: Backend, request: SearchRequest): Promise<SearchPage> {
  const { results, nextCursor } = await callFunction<SearchContentResult>(backend, 'searchContent', request);
  if (results.length > 0 || nextCursor === null) return { results, nextCursor };
  return searchContent(backend, { ...request, cursor: nextCursor });
}

export function saveFindableByName(backend: Backend, userId: string, isFindableByName: boolean): Promise<void> {
  return saveSettings(backend, userId, { isFindableByName });
}
