// Bundled on its own by scripts/build-runtime.mjs.
import { expose } from 'comlink';

import fontBase64 from '@/assets/fonts/NotoSans-Regular.ttf';
import { createPdfEngine } from '@/engine';
import type { RunOptions } from '@/engine/contract';
import type { PdfErrorReason } from '@/engine/errors';

import { cipher } from '../cipher.web';
import { toPdfError } from '../errors';
import { decodeBase64 } from './base64';
import { copyIntoStorage, workerFiles } from './workerFiles';

/** An Error loses its class and its fields on the way to the page. */
export type CallResult = { value: unknown } | { reason: PdfErrorReason; inputIndex?: number };
export interface ProgressMessage {
  progressOf: number;
  progress: number;
}

/** Unlike a timer, a message is not slowed down in a hidden tab. */
function pause(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}

const loadFont = async () => decodeBase64(String(fontBase64));
const tasks = { ...createPdfEngine({ files: workerFiles, cipher, loadFont, pause }), copyIntoStorage };
const signals = new Map<number, { aborted: boolean }>();

const api = {
  /** `args` are the task's arguments up to its options. */
  async call(id: number, task: keyof typeof tasks, args: unknown[]): Promise<CallResult> {
    const signal = { aborted: false };
    const onProgress = (progress: number) => postMessage({ progressOf: id, progress } satisfies ProgressMessage);
    signals.set(id, signal);
    try {
      const run = tasks[task] as (...args: unknown[]) => Promise<unknown>;
      return { value: await run(...args, { signal, onProgress } satisfies RunOptions) };
    } catch (error) {
      const { reason, inputIndex } = toPdfError(error);
      return { reason, inputIndex };
    } finally {
      signals.delete(id);
    }
  },
  cancel(id: number): void {
    const signal = signals.get(id);
    if (signal) signal.aborted = true;
  },
};

export type WorkerApi = typeof api;
export type WorkerTasks = typeof tasks;

expose(api);
