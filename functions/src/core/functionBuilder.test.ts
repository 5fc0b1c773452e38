import { expect, it, vi } from 'vitest';
import type { CallableFunction } from 'firebase-functions/https';
import { createFunctions } from '@lichthof/functions/createFunctions';

it('keeps only messages, bids and votes warm', () => {
  const functions = createFunctions(vi.fn(), { minInstances: 2 }) as Record<string, CallableFunction<unknown, unknown>>;
  const warmNames = Object.keys(functions).filter((name) => functions[name]?.__endpoint.minInstances === 2);
  expect(warmNames).toEqual(['sendMessage', 'placeBid', 'castVote']);
});
