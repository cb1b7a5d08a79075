export interface SerialQueue {
  /**
   * Runs `work`, which must not reject, after all earlier work. If `signal` aborts while it waits, it is skipped and
   * the promise resolves at once.
   */
  run(signal: AbortSignal, work: () => Promise<void>): Promise<void>;
}

export function createSerialQueue(): SerialQueue {
  let last = Promise.resolve();
  return {
    run: (signal, work) =>
      new Promise((resolve) => {
        const skip = () => resolve();
        signal.addEventListener('abort', skip);
        last = last.then(async () => {
          signal.removeEventListener('abort', skip);
          if (!signal.aborted) await work();
          resolve();
        });
      }),
  };
}
