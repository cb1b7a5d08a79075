import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlankPage } from '@/components/Blank';
import { PushButton } from '@/components/Buttons';
import { ClippedName, PdfTile } from '@/components/documents/DocumentLines';
import { TickRow } from '@/components/documents/rows';
import { useCardStyles } from '@/components/documents/cardStyles';
import { Notice } from '@/components/Notice';
import { FullSheet } from '@/components/overlay';
import { counted, sizePhrase } from '@/components/phrases';
import { SelectionBar } from '@/components/SelectionBar';
import { Words } from '@/components/Words';
import { GUTTER } from '@/constants/theme';
import { useSelection } from '@/hooks/useSelection';
import type { FolderContents, IncomingFile } from '@/services';

import { incomingPhrase } from './importWording';

interface FolderReviewProps {
  folder: FolderContents;
  onChosen: (files: IncomingFile[]) => void;
  onDismiss: () => void;
}

export function FolderReview({
  folder: { name, files, skippedFolders },
  onChosen,
  onDismiss,
}: FolderReviewProps): ReactElement {
  const cardStyles = useCardStyles();
  const selection = useSelection(files);
  const ticked = files.filter((file) => selection.chosen.has(file));
  const skipped = skippedFolders > 0 && (
    <Notice
      tone="warning"
      detail={`${counted(skippedFolders, 'subfolder')} could not be opened, so PDFs may be missing here.`}
    />
  );

  if (files.length === 0) {
    return (
      <FullSheet title="Folder" subtitle={name} onDismiss={onDismiss} footer={skipped}>
        <BlankPage glyph="folder-open-outline" title="No PDFs in this folder" help="Its subfolders have none either." />
      </FullSheet>
    );
  }

  return (
    <FullSheet
      title="Folder"
      subtitle={name}
      onDismiss={onDismiss}
      footer={
        <>
          {skipped}
          <PushButton
            title={`Import ${counted(ticked.length, 'PDF')}`}
            disabled={ticked.length === 0}
            onPress={() => onChosen(ticked)}
          />
        </>
      }
    >
      <View style={styles.bar}>
        <SelectionBar caption={incomingPhrase(ticked)} selection={selection} everything={files} />
      </View>
      <FlashList
        data={files}
        contentContainerStyle={cardStyles.list}
        renderItem={({ item: file }) => (
          <TickRow
            label={file.folder ? `${file.name}, in ${file.folder}` : file.name}
            on={selection.chosen.has(file)}
            onPress={() => selection.flip(file)}
          >
            <PdfTile />
            <View style={styles.lines}>
              <ClippedName name={file.name} />
              <Words size="detail" tone="secondary" numberOfLines={2}>
                {[file.size === null ? 'Size unknown' : sizePhrase(file.size), file.folder].filter(Boolean).join(' · ')}
              </Words>
            </View>
          </TickRow>
        )}
      />
    </FullSheet>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingTop: GUTTER / 2 },
  lines: { flex: 1, gap: 2 },
});
