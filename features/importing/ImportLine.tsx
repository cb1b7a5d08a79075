import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { GlyphButton, PushButton } from '@/components/Buttons';
import { ClippedName } from '@/components/documents/DocumentLines';
import { Glyph, type GlyphName } from '@/components/Glyph';
import { Meter } from '@/components/Meter';
import { Words } from '@/components/Words';
import { SPACE, type Tone } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import {
  cancelImport,
  importCopy,
  isUnderWay,
  retryImport,
  useDocumentById,
  type ImportRow,
  type ImportState,
} from '@/services';

import { importStatus } from './importWording';

const STATE_MARKS: Record<ImportState['kind'], { name: GlyphName; tone: Tone }> = {
  waiting: { name: 'time-outline', tone: 'secondary' },
  copying: { name: 'arrow-down-circle-outline', tone: 'primary' },
  checking: { name: 'arrow-down-circle-outline', tone: 'primary' },
  imported: { name: 'checkmark-circle-outline', tone: 'success' },
  repeat: { name: 'copy-outline', tone: 'primary' },
  failed: { name: 'alert-circle-outline', tone: 'error' },
  cancelled: { name: 'remove-circle-outline', tone: 'secondary' },
};

function LineAction({ row: { id, name, state } }: { row: ImportRow }): ReactElement | null {
  const styles = useStyles();
  const document = useDocumentById(state.kind === 'imported' ? state.documentId : undefined);
  if (isUnderWay(state)) return <GlyphButton label={`Cancel ${name}`} glyph="close" onPress={() => cancelImport(id)} />;
  if (state.kind === 'repeat') {
    return <PushButton title="Import a copy" hint={name} look="plain" compact onPress={() => importCopy(id)} />;
  }
  if (state.kind !== 'imported') {
    return <PushButton title="Retry" hint={name} look="plain" compact onPress={() => retryImport(id)} />;
  }
  if (!document?.isEncrypted) return null;
  return (
    <View accessible role="img" aria-label="Locked" style={styles.lock}>
      <Glyph name="lock-closed" size={16} tone="warning" />
    </View>
  );
}

export const ImportLine = memo(function ImportLine({ row }: { row: ImportRow }) {
  const styles = useStyles();
  const { state, name } = row;
  const { title, detail } = importStatus(row);
  return (
    <View role="group" aria-label={name} style={styles.line}>
      <Glyph size={22} {...STATE_MARKS[state.kind]} />
      <View style={styles.lines}>
        <ClippedName name={name} />
        <Words size="detail" tone={state.kind === 'failed' ? 'error' : 'secondary'}>
          {title}
        </Words>
        {detail !== undefined && (
          <Words size="detail" tone="secondary">
            {detail}
          </Words>
        )}
        {state.kind === 'copying' && state.fraction !== null && (
          <Meter thin label={`Copying ${name}`} fraction={state.fraction} />
        )}
      </View>
      <View style={styles.action}>
        <LineAction row={row} />
      </View>
    </View>
  );
});

const useStyles = paletteStyles((palette) => ({
  line: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: 12,
    paddingRight: SPACE.xs,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  lines: { flex: 1, gap: 1 },
  action: { maxWidth: '45%' },
  lock: { padding: 14 },
}));
