import type { ReactElement } from 'react';
import { View } from 'react-native';

import { paletteStyles } from '@/hooks/usePalette';

export function percentOf(fraction: number): number {
  return Math.floor(Math.min(1, Math.max(0, fraction)) * 100);
}

export function Meter({ label, fraction, thin }: { label: string; fraction: number; thin?: boolean }): ReactElement {
  const styles = useStyles();
  const percent = percentOf(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, thin && styles.thin]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: palette.border, overflow: 'hidden' },
  thin: { height: 4 },
  fill: { height: '100%', borderRadius: 4, backgroundColor: palette.primary },
}));
