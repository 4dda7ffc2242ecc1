import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTextRecognizer, RecognizerBusyError } from '../src/integrations/ocr/textRecognizer';

function createRecognizer(options = {}) {
  const recognizer = createTextRecognizer({
    workerPath: join(import.meta.dirname, 'support/fakeOcrWorker.js'),
    ...options,
  });
  onTestFinished(() => recognizer.close());
  return {
    ...recognizer,
    send: (command, userId = '1') => recognizer.recognizeText(Buffer.from(command), userId),
  };
}

const waitForExit = (pid) =>
  vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow(), { timeout: 30_000 });

test('answers in order from one low-priority process without secrets, which exits when idle', async () => {
  const { send } = createRecognizer({ idleTimeoutMs: 50 });
  const replies = await Promise.all(['a', 'b', 'c'].map((command) => send(command)));
  const [{ pid, priority, environment }] = replies;
  expect(replies).toMatchObject(['a', 'b', 'c'].map((command) => ({ command, pid })));
  expect(priority).toBeGreaterThanOrEqual(5);
  expect(environment).not.toHaveProperty('PATH');
  await waitForExit(pid);
  expect((await send('d')).pid).not.toBe(pid);
});

test('fails only the photo that crashes the worker', async () => {
  const { send } = createRecognizer();
  expect(await Promise.allSettled([send('crash'), send('next')])).toMatchObject([
    { status: 'rejected' },
    { value: { command: 'next' } },
  ]);
});

test('kills a worker that passes the timeout, and starts another', async () => {
  const { send } = createRecognizer();
  const { pid } = await send('first');
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const rejection = expect(send('hang')).rejects.toThrow('timed out');
  await vi.advanceTimersByTimeAsync(55_000).finally(() => vi.useRealTimers());
  await rejection;
  await waitForExit(pid);
  expect(await send('next')).toMatchObject({ command: 'next' });
});

test('refuses the fifth photo of one user and the seventh in all, and drops the queue at close', async () => {
  const { send, close } = createRecognizer();
  const accepted = ['1', '1', '1', '1'].map((userId) => send('hang', userId));
  await expect(send('hang', '1')).rejects.toThrow(RecognizerBusyError);
  accepted.push(send('hang', '2'), send('hang', '3'));
  await expect(send('hang', '4')).rejects.toThrow('6 photos are in the queue');
  close();
  expect((await Promise.allSettled(accepted)).map(({ status }) => status)).toEqual(Array(6).fill('rejected'));
});
