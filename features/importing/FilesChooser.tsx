import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BlankPage } from '@/components/Blank';
import { PushButton } from '@/components/Buttons';
import { DocumentLines, spokenDocument } from '@/components/documents/DocumentLines';
import { DocumentList, useDocumentQuery } from '@/components/documents/DocumentList';
import { TickRow } from '@/components/documents/rows';
import { useCardStyles } from '@/components/documents/cardStyles';
import { SearchField } from '@/components/Fields';
import { Glyph } from '@/components/Glyph';
import { FullSheet } from '@/components/overlay';
import { counted } from '@/components/phrases';
import { Tappable } from '@/components/Tappable';
import { BRAND, GUTTER } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { positionsOf, useSelection } from '@/hooks/useSelection';
import { CoverThumbnail } from '@/platform/pageRenderer';
import { documentById, useAllDocuments, type PdfDocument } from '@/services';

const COVER_BOX = { width: 44, height: 58 };

function CoverAndLines({ document }: { document: PdfDocument }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View aria-hidden style={[styles.cover, document.needsPassword && styles.lockedCover]}>
        {document.needsPassword ? (
          <Glyph name="lock-closed-outline" size={22} tone="warning" />
        ) : (
          <CoverThumbnail path={document.uri} {...COVER_BOX} />
        )}
      </View>
      <DocumentLines document={document} dated />
    </>
  );
}

interface FilesChooserProps {
  many: boolean;
  onChosen: (documents: PdfDocument[]) => void;
  onDismiss: () => void;
}

export function FilesChooser({ many, onChosen, onDismiss }: FilesChooserProps): ReactElement {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const [search, setSearch] = useState('');
  const { chosen, flip } = useSelection<string>();
  const positions = useMemo(() => positionsOf(chosen), [chosen]);
  const query = useDocumentQuery(search, 'all');

  if (useAllDocuments().length === 0) {
    return (
      <FullSheet title="From Files" onDismiss={onDismiss}>
        <BlankPage glyph="folder-open-outline" title="No PDFs yet" help="Close this and pick one from your device." />
      </FullSheet>
    );
  }

  function drawRow(document: PdfDocument): ReactElement {
    const label = spokenDocument(document);
    const face = <CoverAndLines document={document} />;
    return many ? (
      <TickRow
        label={label}
        on={chosen.has(document.id)}
        position={positions.get(document.id)}
        onPress={() => flip(document.id)}
      >
        {face}
      </TickRow>
    ) : (
      <Tappable label={label} onPress={() => onChosen([document])} style={[cardStyles.card, cardStyles.spaced]}>
        <View style={[cardStyles.main, cardStyles.tick]}>
          {face}
          <Glyph name="chevron-forward" />
        </View>
      </Tappable>
    );
  }

  return (
    <FullSheet
      title="From Files"
      subtitle={many ? 'Tap PDFs in the order you want' : 'Tap the PDF to use'}
      onDismiss={onDismiss}
      footer={
        many && (
          <PushButton
            title={chosen.size === 0 ? 'Add' : `Add ${counted(chosen.size, 'PDF')}`}
            disabled={chosen.size === 0}
            onPress={() => onChosen([...chosen].flatMap((id) => documentById(id) ?? []))}
          />
        )
      }
    >
      <View style={styles.search}>
        <SearchField value={search} onChange={setSearch} />
      </View>
      <DocumentList query={query} drawRow={drawRow} />
    </FullSheet>
  );
}

const useStyles = paletteStyles((palette) => ({
  search: { padding: GUTTER },
  cover: {
    ...COVER_BOX,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: BRAND.paper,
    boxShadow: `0 0 0 1px ${palette.border}`,
  },
  lockedCover: { backgroundColor: palette.warningTint },
}));
