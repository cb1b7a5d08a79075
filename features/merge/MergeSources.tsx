import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ButtonRow, PushButton } from '@/components/Buttons';
import { requestDocuments } from '@/features/importing';
import { useRoutes } from '@/hooks/useRoutes';
import type { PdfDocument } from '@/services';

const MERGE_SOURCES = [
  { from: 'device', title: 'Add PDF', glyph: 'add' },
  { from: 'files', title: 'From Files', glyph: 'folder-outline' },
  { from: 'folder', title: 'Add folder', glyph: 'folder-open-outline' },
] as const;

export function MergeSources({ onDocuments }: { onDocuments: (documents: PdfDocument[]) => void }): ReactElement {
  const navigation = useRoutes();
  return (
    <ButtonRow>
      {MERGE_SOURCES.map(({ from, title, glyph }) => (
        <PushButton
          key={from}
          title={title}
          glyph={glyph}
          look={from === 'device' ? 'primary' : 'tinted'}
          compact
          onPress={() => requestDocuments({ many: true, from }, onDocuments)}
          style={styles.half}
        />
      ))}
      <PushButton
        title="New text page"
        glyph="create-outline"
        look="tinted"
        compact
        onPress={() => navigation.navigate('TextPage', { forMerge: true })}
        style={styles.half}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '48%' } });
