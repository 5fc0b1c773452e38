import type { DeleteContentRequest } from '@lichthof/domain/content/content';
import type { Backend } from '@/services/backend';
import { callFunction } from './callFunction';

export async function deleteContent(backend: Backend, request: DeleteContentRequest): Promise<void> {
  await callFunction(backend, 'deleteContent', request);
}
