import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BRAND, COLUMN_WIDTH, GUTTER, SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import type { Selection } from '@/hooks/useSelection';
import type { PageSource } from '@/platform/contracts';
import { PageThumbnail, usePageSource } from '@/platform/pageRenderer';

import { hapticTick, Tick } from './Choices';
import { Notice } from './Notice';
import { counted } from './phrases';
import { SelectionBar } from './SelectionBar';
import { Tappable } from './Tappable';
import { Words } from './Words';

const GRID_COLUMNS = 3;
const CELL_PADDING = 5;
const CELL_BORDER = 3;
const PAGE_ASPECT = 1.36;

function selectionCaption(count: number): string {
  return count === 0 ? 'Tap pages to select them' : `${counted(count, 'page')} selected`;
}

interface PageCellProps {
  source: PageSource;
  page: number;
  width: number;
  on: boolean;
  note?: string;
  onFlip?: (page: number) => void;
}

const PageCell = memo(function PageCell({ source, page, width, on, note, onFlip }: PageCellProps) {
  const styles = useStyles();
  const height = Math.round(width * PAGE_ASPECT);
  const face = (
    <>
      <View aria-hidden style={[styles.ring, on && styles.chosenRing]}>
        <View style={[styles.paper, { width, height }]}>
          <PageThumbnail source={source} page={page} width={width} height={height} />
        </View>
        {onFlip && (
          <View style={styles.tick}>
            <Tick on={on} />
          </View>
        )}
      </View>
      <Words size="label" tone={on ? 'primary' : 'secondary'} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {note ? `${page} · ${note}` : page}
      </Words>
    </>
  );

  if (!onFlip) {
    return (
      <View accessible role="img" aria-label={note ? `Page ${page}, ${note}` : `Page ${page}`} style={styles.cell}>
        {face}
      </View>
    );
  }
  const press = (): void => {
    hapticTick();
    onFlip(page);
  };
  return (
    <Tappable role="checkbox" label={`Page ${page}`} on={on} onPress={press} style={styles.cell}>
      {face}
    </Tappable>
  );
});

interface PageGridProps {
  path: string;
  password?: string;
  pageCount: number;
  header: ReactNode;
  /** Makes the pages selectable. */
  selection?: Selection<number>;
  /** Otherwise, a word beneath each page about where it will go. */
  noteOf?: (page: number) => string | undefined;
}

export function PageGrid({ path, password, pageCount, header, selection, noteOf }: PageGridProps): ReactElement {
  const styles = useStyles();
  const source = usePageSource(path, password);
  const pages = useMemo(() => Array.from({ length: pageCount }, (_, index) => index + 1), [pageCount]);
  const { left, right } = useSafeAreaInsets();
  const gridWidth = Math.min(useWindowDimensions().width - left - right, COLUMN_WIDTH) - 2 * (GUTTER - CELL_PADDING);
  const width = Math.floor(gridWidth / GRID_COLUMNS) - 2 * (CELL_PADDING + CELL_BORDER);

  return (
    <FlashList
      data={pages}
      numColumns={GRID_COLUMNS}
      keyExtractor={String}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.grid}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {source.status === 'failed' && (
            <Notice tone="warning" detail="The pages can't be drawn, but you can still choose them by number." />
          )}
          {selection && (
            <SelectionBar caption={selectionCaption(selection.chosen.size)} selection={selection} everything={pages} />
          )}
        </View>
      }
      renderItem={({ item: page }) => (
        <PageCell
          source={source}
          page={page}
          width={width}
          on={selection?.chosen.has(page) ?? false}
          note={noteOf?.(page)}
          onFlip={selection?.flip}
        />
      )}
    />
  );
}

const useStyles = paletteStyles((palette) => ({
  grid: { paddingHorizontal: GUTTER - CELL_PADDING, paddingBottom: SPACE.sm },
  header: { gap: SPACE.sm, paddingHorizontal: CELL_PADDING, paddingTop: GUTTER, paddingBottom: SPACE.xs },
  cell: { alignItems: 'center', gap: 2, padding: CELL_PADDING },
  ring: { padding: CELL_BORDER, borderRadius: 8 + CELL_BORDER },
  chosenRing: { backgroundColor: palette.primary },
  paper: {
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: BRAND.paper,
    boxShadow: `0 0 0 1px ${palette.border}`,
  },
  tick: { position: 'absolute', right: SPACE.sm, bottom: SPACE.sm },
}));
