import { emptyRequestSchema, type ServerTimeResult } from '@lichthof/domain/core/results';
import type { Feature } from '@lichthof/functions/core/feature';
import { defineOperation } from '@lichthof/functions/core/operation';

const getServerTime = defineOperation({ schema: emptyRequestSchema }, async ({ clock }): Promise<ServerTimeResult> => ({
  status: 'ok',
  nowMs: clock.getTimeMs(),
}));

export const clockFeature: Feature = { operations: { getServerTime } };
