import { createTaskQueue } from '../../src/core/task-queue.js';

test('starts a task after the previous one has finished', async () => {
  const enqueueTask = createTaskQueue();
  const events = [];

  enqueueTask(async () => {
    await new Promise(resolve => setImmediate(resolve));
    events.push('first finished');
  });
  await enqueueTask(() => events.push('second started'));

  expect(events).toEqual(['first finished', 'second started']);
});

test('runs the next task after a rejected one', async () => {
  const enqueueTask = createTaskQueue();
  await enqueueTask(() => Promise.reject(new Error('task failed'))).catch(
    () => {},
  );

  await expect(enqueueTask(() => 'result')).resolves.toBe('result');
});
