import type { PdfErrorReason } from '@/engine/errors';

import type { ImportStep } from './importOne';

export type ImportState =
  | { kind: 'waiting' }
  | ImportStep
  | { kind: 'imported'; documentId: string }
  /** The same name and bytes are in Files already, as this Document. */
  | { kind: 'repeat'; documentId: string }
  | { kind: 'failed'; reason: PdfErrorReason }
  | { kind: 'cancelled' };

export interface ImportRow {
  id: string;
  name: string;
  /** The provider's claim until the file is in, then the truth. */
  size: number | null;
  state: ImportState;
}

export interface ImportSummary {
  total: number;
  /** Waiting, copying or being checked. */
  remaining: number;
  imported: number;
  repeats: number;
  failed: number;
  cancelled: number;
  /** From 0 to 1, weighted by size. */
  fraction: number;
}

const COUNTER_OF_STATE = {
  waiting: 'remaining',
  copying: 'remaining',
  checking: 'remaining',
  imported: 'imported',
  repeat: 'repeats',
  failed: 'failed',
  cancelled: 'cancelled',
} as const satisfies Record<ImportState['kind'], keyof ImportSummary>;

/** Opening, checking and recording any file takes about as long as copying this much. */
const FIXED_COST_BYTES = 2_000_000;

export function isUnderWay(state: ImportState): boolean {
  return COUNTER_OF_STATE[state.kind] === 'remaining';
}

export function summarizeImports(rows: readonly ImportRow[]): ImportSummary {
  const counts = { remaining: 0, imported: 0, repeats: 0, failed: 0, cancelled: 0 };
  let work = 0;
  let workDone = 0;
  for (const { size, state } of rows) {
    counts[COUNTER_OF_STATE[state.kind]]++;
    const bytes = size ?? 0;
    work += bytes + FIXED_COST_BYTES;
    if (state.kind === 'copying') workDone += bytes * (state.fraction ?? 0);
    else if (state.kind === 'checking') workDone += bytes;
    else if (state.kind !== 'waiting') workDone += bytes + FIXED_COST_BYTES;
  }
  return { ...counts, total: rows.length, fraction: work === 0 ? 0 : workDone / work };
}
