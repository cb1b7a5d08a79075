import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { Glyph, type GlyphName } from './Glyph';
import { Words } from './Words';

export const NOTICE_GLYPHS = {
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
} satisfies Record<string, GlyphName>;

interface NoticeProps {
  tone: keyof typeof NOTICE_GLYPHS;
  title?: string;
  detail?: string;
}

export function Notice({ tone, title, detail }: NoticeProps): ReactElement {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View
      accessible
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor }]}
    >
      <Glyph name={NOTICE_GLYPHS[tone]} tone={tone} />
      <View style={styles.lines}>
        {title !== undefined && <Words size="name">{title}</Words>}
        {detail !== undefined && <Words size="help">{detail}</Words>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.sm, padding: 12, borderRadius: 12 },
  lines: { flex: 1, gap: 2, justifyContent: 'center' },
});
