import type { PdfDocument } from '@/services';

/** "1 page", "8 pages". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

const SIZE_UNITS = ['KB', 'MB', 'GB', 'TB'];

export function sizePhrase(bytes: number): string {
  if (bytes < 1000) return `${bytes} B`;
  let amount = bytes / 1024;
  let unit = 0;
  for (; amount >= 999.5 && unit < SIZE_UNITS.length - 1; unit++) amount /= 1024;
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${SIZE_UNITS[unit]}`;
}

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Written by hand: Hermes crosses into native code for each Intl call, and this runs for every row. */
export function datePhrase(iso: string, now: Date = new Date()): string {
  const date = new Date(iso);
  if (date.toDateString() === now.toDateString())
    return `Today ${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
  const day = `${date.getDate()} ${MONTHS[date.getMonth()]}`;
  return date.getFullYear() === now.getFullYear() ? day : `${day} ${date.getFullYear()}`;
}

export function factsPhrase({ pageCount, sizeBytes, isEncrypted }: PdfDocument): string {
  const unknown = isEncrypted ? 'Locked' : 'Unreadable';
  return `${pageCount === null ? unknown : counted(pageCount, 'page')} · ${sizePhrase(sizeBytes)}`;
}

export function totalSizeOf(files: readonly { sizeBytes: number }[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}

/** "2, 5 and 9". Past `limit` items, the rest are counted. */
export function listPhrase(items: readonly (string | number)[], limit: number): string {
  const named = items.length > limit ? [...items.slice(0, limit), `${items.length - limit} more`] : items;
  return named.length < 2 ? named.join('') : `${named.slice(0, -1).join(', ')} and ${named[named.length - 1]}`;
}
