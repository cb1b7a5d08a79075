import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

export type GlyphName = keyof typeof Ionicons.glyphMap;

export const GLYPH_FONT = Ionicons.font;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  tone?: Tone;
  /** For gradients, which keep their colours in both themes. */
  color?: string;
}

export function Glyph({ name, size = 20, tone = 'secondary', color }: GlyphProps): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
}

interface GlyphTileProps {
  name: GlyphName;
  size: number;
  radius: number;
  tone?: 'primary' | 'error' | 'success' | 'warning';
}

export function GlyphTile({ name, size, radius, tone = 'primary' }: GlyphTileProps): ReactElement {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Glyph name={name} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}
