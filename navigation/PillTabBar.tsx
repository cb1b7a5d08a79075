import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/Glyph';
import { Gradient } from '@/components/Gradient';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { BRAND, COLUMN_WIDTH, SPACE } from '@/constants/theme';
import { useEntrance } from '@/hooks/useEntrance';
import { paletteStyles } from '@/hooks/usePalette';
import type { TabRoutes } from '@/hooks/useRoutes';

const TAB_GLYPHS: Record<keyof TabRoutes, GlyphName> = {
  Tools: 'grid-outline',
  Files: 'folder-outline',
  Settings: 'settings-outline',
};

function ActivePill({ glyph }: { glyph: GlyphName }): ReactElement {
  const scale = useEntrance().interpolate({ inputRange: [0, 1], outputRange: [0.88, 1] });
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Gradient name="accent" style={useStyles().pill}>
        <Glyph name={glyph} size={22} color={BRAND.onGradient} />
      </Gradient>
    </Animated.View>
  );
}

export function PillTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const on = index === state.index;
          const glyph = TAB_GLYPHS[name as keyof TabRoutes];
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Tappable key={key} role="tab" label={name} on={on} onPress={open} style={styles.tab}>
              {on ? (
                <ActivePill glyph={glyph} />
              ) : (
                <View style={styles.pill}>
                  <Glyph name={glyph} size={22} />
                </View>
              )}
              <Words size="tab" tone={on ? 'primary' : 'secondary'} maxFontSizeMultiplier={1.4}>
                {name}
              </Words>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: { alignItems: 'center', borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.card },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.sm },
  pill: { width: 60, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
}));
