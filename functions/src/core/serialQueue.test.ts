import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createSerialQueue } from './serialQueue';

it('starts a task after the previous one has finished', async () => {
  const enqueue = createSerialQueue();
  const events: string[] = [];
  const runTask = async () => {
    events.push('start');
    await setImmediate();
    events.push('end');
  };
  await Promise.all([enqueue(runTask), enqueue(runTask)]);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('continues after a failed task', async () => {
  const enqueue = createSerialQueue();
  await expect(enqueue(() => Promise.reject(new Error('Damaged')))).rejects.toThrow('Damaged');
  expect(await enqueue(async () => 'ok')).toBe('ok');
});
