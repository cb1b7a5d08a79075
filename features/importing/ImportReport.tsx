import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PushButton } from '@/components/Buttons';
import { Segments } from '@/components/Choices';
import { Meter } from '@/components/Meter';
import { FullSheet, presentOverlay } from '@/components/overlay';
import { GUTTER } from '@/constants/theme';
import { cancelAllImports, isUnderWay, summarizeImports, useImports, type ImportRow } from '@/services';

import { ImportLine } from './ImportLine';
import { importHeadline } from './importWording';

export function needsAttention({ state }: ImportRow): boolean {
  return !isUnderWay(state) && state.kind !== 'imported';
}

function ImportReport({ onClose }: { onClose: () => void }): ReactElement {
  const rows = useImports((imports) => imports.rows);
  const [view, setView] = useState<'all' | 'attention'>('all');
  const { remaining, fraction } = summarizeImports(rows);
  const troubled = rows.filter(needsAttention);
  const canFilter = troubled.length > 0 && troubled.length < rows.length;
  const choices = [
    { value: 'all', title: `All (${rows.length})` },
    { value: 'attention', title: `Not imported (${troubled.length})` },
  ] as const;

  return (
    <FullSheet
      title="Imports"
      subtitle={importHeadline(rows)}
      onDismiss={onClose}
      footer={
        remaining === 0 ? (
          <PushButton title="Done" onPress={onClose} />
        ) : (
          <>
            <Meter label="Overall progress" fraction={fraction} />
            <PushButton title="Cancel all" look="outlined" onPress={cancelAllImports} />
          </>
        )
      }
    >
      <View style={styles.filter}>
        {canFilter && <Segments label="Show" choices={choices} value={view} onChange={setView} />}
      </View>
      <FlashList
        data={canFilter && view === 'attention' ? troubled : rows}
        keyExtractor={(row) => row.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        tabIndex={0}
        renderItem={({ item }) => <ImportLine row={item} />}
      />
    </FullSheet>
  );
}

/** What became of every file. */
export function presentImportReport(): void {
  void presentOverlay((_answer, dismiss) => <ImportReport onClose={dismiss} />);
}

const styles = StyleSheet.create({
  filter: { padding: GUTTER },
  list: { paddingHorizontal: GUTTER },
});
