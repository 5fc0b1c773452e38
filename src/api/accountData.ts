import type { Backend } from '@/services/backend';
import { callFunction } from './callFunction';

export async function deleteAccount(backend: Backend): Promise<void> {
  await callFunction(backend, 'deleteAccount', {});
}
