import { counted, listPhrase } from '@/components/phrases';

interface Deletion {
  pages: readonly number[];
  pageCount: number;
  keepOriginal: boolean;
  isEncrypted: boolean;
}

const PAGES_NAMED = 8;

/** What the confirmation says will happen. */
export function deletionDetail({ pages, pageCount, keepOriginal, isEncrypted }: Deletion): string {
  const named = listPhrase(
    [...pages].sort((a, b) => a - b),
    PAGES_NAMED,
  );
  return [
    `A copy with ${counted(pageCount - pages.length, 'page')} will be saved, without ${pages.length === 1 ? 'page' : 'pages'} ${named}.`,
    isEncrypted && 'It will have no password.',
    keepOriginal
      ? 'The original is kept.'
      : 'The original will then be deleted, because “Keep originals” is off in Settings.',
  ]
    .filter(Boolean)
    .join(' ');
}
