import { afterEach, expect, test, vi } from 'vitest';
import { createInferenceQueue, MAX_QUEUE_LENGTH, MAX_QUEUE_WAIT_MS } from './inferenceQueue.ts';
import { RecognizerBusyError } from './recognizer.ts';

afterEach(() => vi.useRealTimers());

function createBlockedQueue(signal?: AbortSignal) {
  const queue = createInferenceQueue();
  let unblock;
  const blocker = new Promise((resolve) => (unblock = resolve));
  void queue.runTask(() => blocker, signal);
  return { queue, unblock };
}

test('refuses a task at once when the queue is full, and still runs the queued ones', async () => {
  const { queue, unblock } = createBlockedQueue();
  const indexes = Array.from({ length: MAX_QUEUE_LENGTH }, (_, index) => index);
  const results = indexes.map((index) => queue.runTask(async () => index));
  await expect(queue.runTask(async () => -1)).rejects.toThrow(RecognizerBusyError);
  unblock();
  expect(await Promise.all(results)).toEqual(indexes);
});

test('refuses a task that has waited too long, and runs a newer one', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const { queue, unblock } = createBlockedQueue();
  const expired = queue.runTask(async () => 'expired');
  vi.advanceTimersByTime(MAX_QUEUE_WAIT_MS + 1);
  const recent = queue.runTask(async () => 'recent');
  unblock();
  await expect(expired).rejects.toThrow(RecognizerBusyError);
  expect(await recent).toBe('recent');
});

test('drops a task that is aborted while queued', async () => {
  const { queue, unblock } = createBlockedQueue();
  const controller = new AbortController();
  const task = vi.fn();
  const result = queue.runTask(task, controller.signal);
  controller.abort();
  unblock();
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(task).not.toHaveBeenCalled();
});

test('starts no task while an aborted one is still running', async () => {
  const controller = new AbortController();
  const { queue, unblock } = createBlockedQueue(controller.signal);
  const task = vi.fn();
  const result = queue.runTask(task);
  controller.abort();
  await new Promise(setImmediate);
  expect(task).not.toHaveBeenCalled();
  unblock();
  await result;
  expect(task).toHaveBeenCalledOnce();
});
