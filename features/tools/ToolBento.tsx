import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Glyph } from '@/components/Glyph';
import { Gradient } from '@/components/Gradient';
import { Tappable } from '@/components/Tappable';
import { TOOL_CATALOG, type ToolRoute } from '@/components/toolCatalog';
import { Words } from '@/components/Words';
import { BRAND, GRADIENTS, SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { useRoutes } from '@/hooks/useRoutes';

interface BentoTileProps {
  tool: ToolRoute;
  shape: 'large' | 'small' | 'wide';
  style?: StyleProp<ViewStyle>;
}

function BentoTile({ tool, shape, style }: BentoTileProps): ReactElement {
  const styles = useStyles();
  const navigation = useRoutes();
  const { title, help, glyph, gradient } = TOOL_CATALOG[tool];
  const large = shape === 'large';

  return (
    <Tappable label={title} hint={help} onPress={() => navigation.navigate(tool)} style={[styles.tile, style]}>
      <Gradient name={gradient} style={[styles.face, shape === 'wide' && styles.wideFace]}>
        <View style={[styles.circle, styles.upperCircle]} />
        {shape !== 'small' && <View style={[styles.circle, styles.lowerCircle]} />}
        <View style={[styles.badge, large && styles.largeBadge]}>
          <Glyph name={glyph} size={large ? 30 : 20} color={GRADIENTS[gradient][0]} />
        </View>
        <Words size={large ? 'title' : 'action'} maxFontSizeMultiplier={1.6} style={styles.title}>
          {title}
        </Words>
      </Gradient>
    </Tappable>
  );
}

export function ToolBento(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.row}>
        <BentoTile tool="Merge" shape="large" style={styles.half} />
        <View style={[styles.half, styles.stack]}>
          <BentoTile tool="Split" shape="small" style={styles.grow} />
          <BentoTile tool="DeletePages" shape="small" style={styles.grow} />
        </View>
      </View>
      <BentoTile tool="Lock" shape="wide" />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  box: { gap: 9, padding: 10, borderRadius: 18, borderWidth: 1.5, borderColor: palette.border },
  row: { flexDirection: 'row', gap: 9 },
  half: { flex: 1 },
  stack: { gap: 9 },
  grow: { flexGrow: 1 },
  tile: { borderRadius: 15, overflow: 'hidden' },
  face: { flexGrow: 1, gap: SPACE.sm, padding: 14, justifyContent: 'space-between', overflow: 'hidden' },
  wideFace: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 12, minHeight: 76 },
  circle: { position: 'absolute', borderRadius: 100, backgroundColor: BRAND.haze },
  upperCircle: { width: 110, height: 110, top: -48, right: -30 },
  lowerCircle: { width: 56, height: 56, top: 44, right: -14 },
  badge: {
    width: 38,
    height: 38,
    borderRadius: 12,
    backgroundColor: BRAND.paper,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeBadge: { width: 56, height: 56, borderRadius: 18 },
  title: { flexShrink: 1, color: BRAND.onGradient },
}));
