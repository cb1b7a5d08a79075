import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';

import { Glyph, type GlyphName } from '../Glyph';
import { Tappable } from '../Tappable';
import { Words } from '../Words';
import { presentOverlay } from './overlayStack';
import { BottomSheet } from './surfaces';

export interface MenuEntry {
  title: string;
  glyph: GlyphName;
  act: () => unknown;
  destructive?: boolean;
  /** For a menu that is a choice of one. */
  current?: boolean;
}

function MenuLine({ entry, onPress }: { entry: MenuEntry; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { title, glyph, destructive, current } = entry;
  return (
    <Tappable label={title} on={current} onPress={onPress} style={styles.line}>
      <Glyph name={glyph} size={22} tone={destructive ? 'error' : 'primary'} />
      <Words size="item" tone={destructive ? 'error' : 'text'} style={styles.title}>
        {title}
      </Words>
      {current && <Glyph name="checkmark" size={22} tone="primary" />}
    </Tappable>
  );
}

function MenuGroups({ groups, onChosen }: { groups: MenuEntry[][]; onChosen: () => void }): ReactElement[] {
  const styles = useStyles();
  return groups.map((entries, index) => (
    <View key={entries[0].title} style={index > 0 && styles.laterGroup}>
      {entries.map((entry) => (
        <MenuLine
          key={entry.title}
          entry={entry}
          onPress={() => {
            onChosen();
            entry.act();
          }}
        />
      ))}
    </View>
  ));
}

export function presentMenu(heading: { title: string; subtitle?: string }, groups: MenuEntry[][]): void {
  void presentOverlay((_answer, dismiss) => (
    <BottomSheet {...heading} onDismiss={dismiss}>
      <MenuGroups groups={groups.filter((entries) => entries.length > 0)} onChosen={dismiss} />
    </BottomSheet>
  ));
}

const useStyles = paletteStyles((palette) => ({
  line: { minHeight: 48, paddingVertical: SPACE.xs, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
  laterGroup: { paddingTop: 12, borderTopWidth: 1, borderTopColor: palette.border },
}));
