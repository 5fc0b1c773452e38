import { doc, setDoc } from 'firebase/firestore';
import type { SearchContentResult, SearchPage, SearchRequest } from '@lichthof/domain/search/search';
import type { Backend } from '@/services/backend';
import { callFunction } from './callFunction';

/** Skips empty pages, because a list asks for more only after it has grown. */
export async function searchContent(backend: Backend, request: SearchRequest): Promise<SearchPage> {
  const { results, nextCursor } = await callFunction<SearchContentResult>(backend, 'searchContent', request);
  if (results.length > 0 || nextCursor === null) return { results, nextCursor };
  return searchContent(backend, { ...request, cursor: nextCursor });
}

export function saveFindableByName({ firestore }: Backend, userId: string, isFindableByName: boolean): Promise<void> {
  return setDoc(doc(firestore, 'settings', userId), { isFindableByName }, { merge: true });
}
