import type { CreateCommentRequest, MarkHelpfulRequest, UpdateCommentRequest } from '@lichthof/domain/feed/comments';
import type { CreatePostRequest, UpdatePostRequest } from '@lichthof/domain/feed/posts';
import type { Backend } from '@/services/backend';
import { callFunction } from './callFunction';

export async function createPost(backend: Backend, request: CreatePostRequest): Promise<void> {
  await callFunction(backend, 'createPost', request);
}

export async function updatePost(backend: Backend, request: UpdatePostRequest): Promise<void> {
  await callFunction(backend, 'updatePost', request);
}

export async function createComment(backend: Backend, request: CreateCommentRequest): Promise<void> {
  await callFunction(backend, 'createComment', request);
}

export async function updateComment(backend: Backend, request: UpdateCommentRequest): Promise<void> {
  await callFunction(backend, 'updateComment', request);
}

export async function markCommentHelpful(backend: Backend, request: MarkHelpfulRequest): Promise<void> {
  await callFunction(backend, 'markCommentHelpful', request);
}
