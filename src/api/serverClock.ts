import type { ServerTimeResult } from '@lichthof/domain/core/results';
import type { Backend } from '@/services/backend';
import { callFunction } from './callFunction';

const MAX_PRECISE_ROUND_TRIP_MS = 600;

async function sampleOffset(backend: Backend): Promise<{ offsetMs: number; roundTripMs: number }> {
  const sentAtMs = Date.now();
  const { nowMs } = await callFunction<ServerTimeResult>(backend, 'getServerTime', {});
  const roundTripMs = Date.now() - sentAtMs;
  return { offsetMs: Math.round(nowMs - sentAtMs - roundTripMs / 2), roundTripMs };
}

/** Returns the server's time minus the phone's. A slow response, as after a cold start, is sampled once more. */
export async function fetchClockOffsetMs(backend: Backend): Promise<number> {
  const first = await sampleOffset(backend);
  if (first.roundTripMs <= MAX_PRECISE_ROUND_TRIP_MS) return first.offsetMs;
  const second = await sampleOffset(backend);
  return second.roundTripMs < first.roundTripMs ? second.offsetMs : first.offsetMs;
}
