import { wrap } from 'comlink';

import type { RunOptions } from '@/engine/contract';
import { PdfError } from '@/engine/errors';

import { packed, startWorker } from './runtime';
import type { ProgressMessage, WorkerApi, WorkerTasks } from './worker';

type CallWorker = <Task extends keyof WorkerTasks>(
  task: Task,
  args: unknown[],
  options?: RunOptions,
) => Promise<Awaited<ReturnType<WorkerTasks[Task]>>>;

const CANCEL_POLL_MS = 15;

function connect(): CallWorker {
  const worker = startWorker(packed().engineWorkerSource);
  const remote = wrap<WorkerApi>(worker);
  const listeners = new Map<number, RunOptions['onProgress']>();
  let lastId = 0;
  worker.addEventListener('message', ({ data }: MessageEvent<ProgressMessage>) => {
    listeners.get(data.progressOf)?.(data.progress);
  });

  return async (task, args, { signal, onProgress } = {}) => {
    if (signal?.aborted) throw new PdfError('cancelled');
    const id = ++lastId;
    listeners.set(id, onProgress);
    // The engine's signal is a plain flag, with no event to listen for.
    const poll = signal && setInterval(() => signal.aborted && remote.cancel(id), CANCEL_POLL_MS);
    try {
      const result = await remote.call(id, task, args);
      if ('reason' in result) throw new PdfError(result.reason, result.inputIndex);
      return result.value as never;
    } finally {
      clearInterval(poll);
      listeners.delete(id);
    }
  };
}

// Two, so that an import or a password check never waits behind a long job. Both warm up while the page is drawn.
export const callQuickWorker = connect();
export const callJobWorker = connect();
