import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BRAND, SPACE, TOUCH_TARGET, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { Glyph, type GlyphName } from './Glyph';
import { Gradient } from './Gradient';
import { Tappable } from './Tappable';
import { Words } from './Words';

const BUTTON_LOOKS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  danger: { fill: 'error', ink: 'onError' },
  tinted: { fill: 'primaryTint', ink: 'primary' },
  outlined: { fill: 'card', ink: 'text', edge: 'border' },
  plain: { ink: 'primary' },
  gradient: { ink: 'onPrimary' },
} satisfies Record<string, ButtonLook>;

interface ButtonLook {
  ink: Tone;
  fill?: Tone;
  edge?: Tone;
}

interface PushButtonProps {
  title: string;
  /** When the title alone would not tell this button from its neighbours. */
  label?: string;
  hint?: string;
  onPress: () => void;
  look?: keyof typeof BUTTON_LOOKS;
  glyph?: GlyphName;
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PushButton(props: PushButtonProps): ReactElement {
  const { title, label = title, hint, onPress, look = 'primary', glyph, compact, disabled, busy, style } = props;
  const palette = usePalette();
  const { ink, fill, edge }: ButtonLook = BUTTON_LOOKS[look];
  const color = look === 'gradient' ? BRAND.onGradient : palette[ink];

  return (
    <Tappable
      label={label}
      hint={hint}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: palette[fill] },
        edge && { borderWidth: 1, borderColor: palette[edge] },
        look === 'gradient' && styles.rounder,
        style,
      ]}
    >
      {look === 'gradient' && <Gradient name="accent" style={styles.backdrop} />}
      {busy ? <ActivityIndicator aria-hidden color={color} /> : glyph && <Glyph name={glyph} size={18} color={color} />}
      <Words size={compact ? 'name' : 'action'} centered style={[styles.title, { color }]}>
        {title}
      </Words>
    </Tappable>
  );
}

interface GlyphButtonProps {
  label: string;
  glyph: GlyphName;
  onPress: () => void;
  tone?: Tone;
  onGradient?: boolean;
  tinted?: boolean;
  disabled?: boolean;
}

export function GlyphButton({ glyph, tone, onGradient, tinted, ...rest }: GlyphButtonProps): ReactElement {
  const { primaryTint } = usePalette();
  return (
    <Tappable style={[styles.square, onGradient && styles.glass, tinted && { backgroundColor: primaryTint }]} {...rest}>
      <Glyph name={glyph} size={22} tone={tone} color={onGradient ? BRAND.onGradient : undefined} />
    </Tappable>
  );
}

/** Buttons side by side that wrap when large text leaves no room. Give each `SHARE_ROW`. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export const SHARE_ROW: ViewStyle = { flexGrow: 1, minWidth: '30%' };

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: 12,
    overflow: 'hidden',
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 10 },
  rounder: { borderRadius: 16 },
  backdrop: { position: 'absolute', inset: 0, zIndex: -1 },
  title: { flexShrink: 1 },
  square: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glass: { backgroundColor: BRAND.glass },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
