import type { CreatePollRequest, UpdatePollRequest } from '@lichthof/domain/polls/polls';
import type { CastVoteRequest } from '@lichthof/domain/polls/votes';
import type { Backend } from '@/services/backend';
import { callFunction, callIdempotentFunction } from './callFunction';

export async function createPoll(backend: Backend, request: CreatePollRequest): Promise<void> {
  await callFunction(backend, 'createPoll', request);
}

export async function updatePoll(backend: Backend, request: UpdatePollRequest): Promise<void> {
  await callFunction(backend, 'updatePoll', request);
}

export async function castVote(backend: Backend, request: CastVoteRequest): Promise<void> {
  await callIdempotentFunction(backend, 'castVote', request);
}

export async function closePoll(backend: Backend, pollId: string): Promise<void> {
  await callFunction(backend, 'closePoll', { pollId });
}
