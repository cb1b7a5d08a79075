import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useMemo, useRef, type ReactElement } from 'react';

import { queryDocuments, useAllDocuments, useSettings, type OriginFilter, type PdfDocument } from '@/services';

import { BlankPage } from '../Blank';
import { useCardStyles } from './cardStyles';

interface DocumentQuery {
  found: PdfDocument[];
  search: string;
  /** Changes when the user asks for something else, but not when the library does. */
  key: string;
}

export function useDocumentQuery(typedSearch: string, origin: OriginFilter): DocumentQuery {
  const documents = useAllDocuments();
  const sortBy = useSettings((settings) => settings.sortBy);
  const search = useDeferredValue(typedSearch).trim();
  // Sorting is the costly step, so it is not repeated for each key typed.
  const sorted = useMemo(() => queryDocuments(documents, { sortBy }), [documents, sortBy]);
  return useMemo(
    () => ({ found: queryDocuments(sorted, { search, origin }), search, key: `${sortBy} ${origin} ${search}` }),
    [sorted, search, origin, sortBy],
  );
}

interface DocumentListProps {
  query: DocumentQuery;
  drawRow: (document: PdfDocument) => ReactElement;
}

export function DocumentList({ query: { found, search, key }, drawRow }: DocumentListProps): ReactElement {
  const styles = useCardStyles();
  const list = useRef<FlashListRef<PdfDocument>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [key]);

  if (found.length === 0) {
    return search === '' ? (
      <BlankPage glyph="funnel-outline" title="None of this kind yet" help="Choose All to see every file." />
    ) : (
      <BlankPage glyph="search-outline" title="No matches" help="Try fewer letters, or clear the search." />
    );
  }
  return (
    <FlashList
      ref={list}
      data={found}
      keyExtractor={(document) => document.id}
      // A file that has just arrived belongs in view, at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      renderItem={({ item }) => drawRow(item)}
    />
  );
}
