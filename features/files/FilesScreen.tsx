import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlankPage } from '@/components/Blank';
import { ButtonRow, GlyphButton, PushButton, SHARE_ROW } from '@/components/Buttons';
import { hapticTick } from '@/components/Choices';
import { askToDelete } from '@/components/documents/actions';
import { DocumentLines, PdfTile, spokenDocument } from '@/components/documents/DocumentLines';
import { DocumentList, useDocumentQuery } from '@/components/documents/DocumentList';
import { DocumentRow, TickRow } from '@/components/documents/rows';
import { useCardStyles } from '@/components/documents/cardStyles';
import { SearchField } from '@/components/Fields';
import { Frame, Masthead } from '@/components/Frame';
import { useOverlayOpen } from '@/components/overlay';
import { counted, sizePhrase, totalSizeOf } from '@/components/phrases';
import { SelectionBar } from '@/components/SelectionBar';
import { openTool } from '@/components/toolCatalog';
import { GUTTER, SPACE } from '@/constants/theme';
import { ImportTray } from '@/features/importing';
import { useDismissKey } from '@/hooks/useDismissKey';
import { useKeyboardOpen } from '@/hooks/useKeyboard';
import { useRoutes } from '@/hooks/useRoutes';
import { positionsOf, useSelection } from '@/hooks/useSelection';
import { documentById, useAllDocuments, type OriginFilter, type PdfDocument } from '@/services';

import { AddButtons } from './AddButtons';
import { FilterChips } from './FilterChips';
import { presentSortMenu } from './sortMenu';

const BrowsingRow = memo(function BrowsingRow({
  document,
  onHold,
}: {
  document: PdfDocument;
  onHold: (id: string) => void;
}) {
  const cardStyles = useCardStyles();
  return (
    <DocumentRow
      document={document}
      onLongPress={() => onHold(document.id)}
      style={[cardStyles.card, cardStyles.spaced]}
    />
  );
});

function SelectionButtons({ documents, onUsed }: { documents: PdfDocument[]; onUsed: () => void }): ReactElement {
  const navigation = useRoutes();
  const mergeThem = (): void => {
    openTool(
      navigation,
      'Merge',
      documents.map((document) => document.id),
    );
    onUsed();
  };
  const deleteThem = async (): Promise<void> => {
    if (await askToDelete(documents)) onUsed();
  };
  return (
    <ButtonRow>
      <PushButton
        title="Merge"
        glyph="layers-outline"
        compact
        disabled={documents.length < 2}
        onPress={mergeThem}
        style={SHARE_ROW}
      />
      <PushButton
        title="Delete"
        look="danger"
        glyph="trash-outline"
        compact
        disabled={documents.length === 0}
        onPress={deleteThem}
        style={SHARE_ROW}
      />
    </ButtonRow>
  );
}

function FilledLibrary({ documents }: { documents: readonly PdfDocument[] }): ReactElement {
  const [search, setSearch] = useState('');
  const [origin, setOrigin] = useState<OriginFilter>('all');
  const [selecting, setSelecting] = useState(false);
  const selection = useSelection<string>();
  const { chosen, choose, flip } = selection;
  const positions = useMemo(() => positionsOf(chosen), [chosen]);
  const selected = [...chosen].flatMap((id) => documentById(id) ?? []);
  const query = useDocumentQuery(search, origin);
  const keyboardOpen = useKeyboardOpen();
  const isFocused = useIsFocused();
  const overlayOpen = useOverlayOpen();

  const stopSelecting = (): void => {
    setSelecting(false);
    choose([]);
  };
  const selectFrom = useCallback(
    (id: string) => {
      hapticTick();
      setSelecting(true);
      choose([id]);
    },
    [choose],
  );
  useDismissKey(selecting && isFocused && !overlayOpen, stopSelecting);

  const drawRow = (document: PdfDocument): ReactElement =>
    selecting ? (
      <TickRow
        label={spokenDocument(document)}
        on={chosen.has(document.id)}
        position={positions.get(document.id)}
        onPress={() => flip(document.id)}
      >
        <PdfTile />
        <DocumentLines document={document} dated />
      </TickRow>
    ) : (
      <BrowsingRow document={document} onHold={selectFrom} />
    );

  const header = (
    <Masthead
      title="Files"
      subtitle={`${counted(documents.length, 'PDF')} · ${sizePhrase(totalSizeOf(documents))}`}
      actions={
        <>
          <GlyphButton label="Sort" glyph="swap-vertical-outline" onGradient onPress={presentSortMenu} />
          {selecting ? (
            <GlyphButton label="Cancel selection" glyph="close" onGradient onPress={stopSelecting} />
          ) : (
            <GlyphButton
              label="Select"
              glyph="checkmark-circle-outline"
              onGradient
              onPress={() => setSelecting(true)}
            />
          )}
        </>
      }
    />
  );
  const footer = selecting ? (
    <>
      <SelectionBar
        caption={`${selected.length} selected`}
        selection={selection}
        everything={query.found.map(({ id }) => id)}
      />
      <SelectionButtons documents={selected} onUsed={stopSelecting} />
    </>
  ) : (
    <AddButtons />
  );

  return (
    <Frame header={header} dock={!keyboardOpen && !selecting && <ImportTray />} footer={!keyboardOpen && footer}>
      <View style={styles.finders}>
        <View style={styles.search}>
          <SearchField value={search} onChange={setSearch} />
        </View>
        <FilterChips origin={origin} onChange={setOrigin} />
      </View>
      <DocumentList query={query} drawRow={drawRow} />
    </Frame>
  );
}

export function FilesScreen(): ReactElement {
  const documents = useAllDocuments();
  if (documents.length > 0) return <FilledLibrary documents={documents} />;
  return (
    <Frame header={<Masthead title="Files" />} dock={<ImportTray />}>
      <BlankPage glyph="documents-outline" title="No PDFs yet" help="What you bring in stays on this device.">
        <AddButtons stacked />
      </BlankPage>
    </Frame>
  );
}

const styles = StyleSheet.create({
  // They share a line where there is room, as on a phone on its side.
  finders: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingTop: SPACE.sm },
  search: { flexGrow: 1, flexBasis: 280, paddingHorizontal: GUTTER, paddingVertical: 2 },
});
