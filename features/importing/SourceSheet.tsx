import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph, GlyphTile, type GlyphName } from '@/components/Glyph';
import { BottomSheet } from '@/components/overlay';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';

export type PdfSource = 'device' | 'folder' | 'files';

const SOURCE_OPTIONS: { source: PdfSource; title: string; help: string; glyph: GlyphName }[] = [
  {
    source: 'device',
    title: 'From device',
    help: 'Browse your stored PDFs',
    glyph: 'phone-portrait-outline',
  },
  { source: 'files', title: 'From Files', help: 'Use one already in Pagefold', glyph: 'folder-outline' },
];

export function SourceSheet({
  onChosen,
  onDismiss,
}: {
  onChosen: (source: PdfSource) => void;
  onDismiss: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheet title="Choose a PDF" subtitle="It stays on this device." onDismiss={onDismiss}>
      {SOURCE_OPTIONS.map(({ source, title, help, glyph }) => (
        <Tappable key={source} label={`${title}. ${help}`} onPress={() => onChosen(source)} style={styles.option}>
          <GlyphTile name={glyph} size={52} radius={14} />
          <View style={styles.lines}>
            <Words size="heading">{title}</Words>
            <Words size="help" tone="secondary">
              {help}
            </Words>
          </View>
          <Glyph name="chevron-forward" />
        </Tappable>
      ))}
    </BottomSheet>
  );
}

const useStyles = paletteStyles((palette) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: SPACE.md,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  lines: { flex: 1, gap: 2 },
}));
