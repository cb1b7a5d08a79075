import type { RunOptions } from './contract';
import { PdfError } from './errors';

const SLICE_MS = 20;

/** Keeps one call responsive. Hot loops ask `isDue` first, so that they pay for a promise only when they rest. */
export class Pace {
  /** Asked at each rest for the fraction that is done. */
  measure = (): number => 0;
  private reported = 0;
  private deadline = Date.now() + SLICE_MS;

  constructor(
    private readonly pause: () => Promise<void>,
    private readonly options: RunOptions = {},
  ) {}

  isDue(): boolean {
    return Date.now() >= this.deadline;
  }

  async rest(): Promise<void> {
    this.report(Math.min(this.measure(), 0.99));
    await this.pause();
    this.stopIfCancelled();
    this.deadline = Date.now() + SLICE_MS;
  }

  /** Runs work that yields wherever it can rest. */
  async drive<Result>(work: Generator<void, Result>): Promise<Result> {
    for (;;) {
      const step = work.next();
      if (step.done) return step.value;
      if (this.isDue()) await this.rest();
    }
  }

  stopIfCancelled(): void {
    if (this.options.signal?.aborted) throw new PdfError('cancelled');
  }

  report(fraction: number): void {
    if (fraction <= this.reported) return;
    this.reported = fraction;
    this.options.onProgress?.(fraction);
  }
}

/** Runs the same kind of work where resting is not possible. */
export function runAtOnce<Result>(work: Generator<void, Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
