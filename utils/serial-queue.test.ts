import { setImmediate } from 'node:timers/promises';

import { createSerialQueue } from './serial-queue';

test('starts a task only after the previous one has finished', async () => {
  const enqueue = createSerialQueue();
  const events = [];

  await Promise.all([
    enqueue(async () => {
      await setImmediate();
      events.push('first');
    }),
    enqueue(async () => events.push('second')),
  ]);

  expect(events).toEqual(['first', 'second']);
});

test('runs the next task after a failure', async () => {
  const enqueue = createSerialQueue();

  const results = await Promise.allSettled([
    enqueue(() => Promise.reject(new Error('first task failed'))),
    enqueue(async () => 'second'),
  ]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});
