import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { GlyphTile, type GlyphName } from './Glyph';
import { Words } from './Words';

interface BlankProps {
  glyph: GlyphName;
  title: string;
  help?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function Blank({ glyph, title, help, children }: BlankProps): ReactElement {
  return (
    <View style={styles.blank}>
      <GlyphTile name={glyph} size={88} radius={28} />
      <View style={styles.lines}>
        <Words size="title" headingLevel={2} centered>
          {title}
        </Words>
        {help !== undefined && (
          <Words tone="secondary" centered>
            {help}
          </Words>
        )}
      </View>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** A Blank that fills the screen, and scrolls where it cannot fit. */
export function BlankPage(props: BlankProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
      <Blank {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
  blank: { alignItems: 'center', gap: SPACE.md, padding: SPACE.lg },
  lines: { gap: 6, width: '100%', maxWidth: 320 },
  actions: { gap: SPACE.sm, width: '100%', maxWidth: 300, marginTop: SPACE.xs },
});
