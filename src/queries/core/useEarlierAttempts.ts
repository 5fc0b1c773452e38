import { useRef } from 'react';

/**
 * Returns a function that records an attempt of one form and returns the attempts before it.
 * The server ignores a repeated creation, so the caller must overwrite an earlier attempt whose response was lost.
 */
export function useEarlierAttempts<Attempt>(): (attempt: Attempt) => Attempt[] {
  const attempts = useRef<Attempt[]>([]);
  return (attempt) => {
    const earlierAttempts = attempts.current;
    attempts.current = [...earlierAttempts, attempt];
    return earlierAttempts;
  };
}
