import { percentOf } from '@/components/Meter';
import { counted, sizePhrase } from '@/components/phrases';
import { problemOf } from '@/components/problems';
import { summarizeImports, type ImportRow, type IncomingFile } from '@/services';

/** "Importing 12 of 60", then "58 imported, 1 already in Files, 1 couldn't be read". */
export function importHeadline(rows: readonly ImportRow[]): string {
  const { total, remaining, imported, repeats, failed, cancelled } = summarizeImports(rows);
  if (remaining > 0) return `Importing ${total - remaining + 1} of ${total}`;
  const unfitting = rows.filter(({ state }) => state.kind === 'failed' && state.reason === 'no-space').length;
  const tallies = [
    [imported, 'imported'],
    [repeats, 'already in Files'],
    [failed - unfitting, "couldn't be read"],
    [unfitting, "didn't fit"],
    [cancelled, 'cancelled'],
  ] as const;
  return tallies
    .filter(([count]) => count > 0)
    .map((tally) => tally.join(' '))
    .join(', ');
}

export function importStatus({ state, size }: ImportRow): { title: string; detail?: string } {
  const withSize = (title: string) => ({ title: size ? `${title} · ${sizePhrase(size)}` : title });
  switch (state.kind) {
    case 'waiting':
      return withSize('Waiting');
    case 'copying':
      return withSize(state.fraction === null ? 'Copying' : `Copying ${percentOf(state.fraction)}%`);
    case 'checking':
      return withSize('Checking');
    case 'imported':
      return withSize('Imported');
    case 'repeat':
      return { title: 'Already in Files' };
    case 'cancelled':
      return { title: 'Cancelled' };
    case 'failed':
      return problemOf(state.reason);
  }
}

/** "12 PDFs · 34 MB". Providers may withhold sizes, and then the sum is only a floor. */
export function incomingPhrase(files: readonly IncomingFile[]): string {
  const bytes = files.reduce((sum, file) => sum + (file.size ?? 0), 0);
  const pdfs = counted(files.length, 'PDF');
  if (bytes === 0) return pdfs;
  return `${pdfs} · ${files.some((file) => file.size === null) ? 'at least ' : ''}${sizePhrase(bytes)}`;
}
