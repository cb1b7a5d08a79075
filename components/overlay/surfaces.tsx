import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BRAND, COLUMN_WIDTH, SPACE } from '@/constants/theme';
import { useEntrance } from '@/hooks/useEntrance';
import { paletteStyles } from '@/hooks/usePalette';

import { GlyphButton } from '../Buttons';
import { Frame, Masthead } from '../Frame';
import { onlyOnWeb } from '../webProps';
import { Words } from '../Words';

interface SurfaceProps {
  title: string;
  subtitle?: string;
  onDismiss: () => void;
  children: ReactNode;
}

function useDialogProps(title: string): object {
  // A phone's screen reader is not told of a new view, as it is of a native modal.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return onlyOnWeb({ role: 'dialog', 'aria-modal': true, 'aria-label': title });
}

function Scrim({ opacity, onPress }: { opacity: Animated.Value; onPress?: () => void }): ReactElement {
  return (
    <Animated.View aria-hidden style={[useStyles().scrim, { opacity }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

export function BottomSheet({ title, subtitle, onDismiss, children }: SurfaceProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const arrival = useEntrance();
  const translateY = arrival.interpolate({ inputRange: [0, 1], outputRange: [120, 0] });

  return (
    <View style={[styles.bottom, { paddingTop: top + SPACE.lg }]}>
      <Scrim opacity={arrival} onPress={onDismiss} />
      <Animated.View style={[styles.sheet, { transform: [{ translateY }] }]} {...useDialogProps(title)}>
        <View style={styles.sheetHead}>
          <View style={styles.titles}>
            <Words size="title" headingLevel={2} numberOfLines={3} maxFontSizeMultiplier={1.4}>
              {title}
            </Words>
            {subtitle !== undefined && <Words tone="secondary">{subtitle}</Words>}
          </View>
          <GlyphButton label="Close" glyph="close" onPress={onDismiss} />
        </View>
        <ScrollView contentContainerStyle={[styles.sheetBody, { paddingBottom: bottom + SPACE.lg }]}>
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

/** A tap outside does not close it, so typed text is never lost to a slip. */
export function CenterDialog({ title, subtitle, children }: Omit<SurfaceProps, 'onDismiss'>): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const arrival = useEntrance();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Scrim opacity={arrival} />
      <View style={[styles.center, { paddingTop: top + SPACE.md }]}>
        <View style={styles.dialog} {...useDialogProps(title)}>
          <ScrollView contentContainerStyle={styles.dialogBody} keyboardShouldPersistTaps="handled">
            <View style={styles.dialogTitles}>
              <Words size="title" headingLevel={2}>
                {title}
              </Words>
              {subtitle !== undefined && <Words tone="secondary">{subtitle}</Words>}
            </View>
            {children}
          </ScrollView>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

export function FullSheet({
  title,
  subtitle,
  onDismiss,
  footer,
  children,
}: SurfaceProps & { footer?: ReactNode }): ReactElement {
  return (
    <View style={useStyles().fill} {...useDialogProps(title)}>
      <Frame header={<Masthead title={title} subtitle={subtitle} onClose={onDismiss} />} footer={footer}>
        {children}
      </Frame>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: BRAND.scrim },
  bottom: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  center: { flex: 1, justifyContent: 'center', alignItems: 'center', padding: SPACE.md },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: palette.card,
  },
  sheetHead: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, paddingLeft: SPACE.lg, paddingBottom: 12 },
  titles: { flex: 1, gap: 2, paddingTop: SPACE.sm },
  sheetBody: { gap: 12, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 400, borderRadius: 24, backgroundColor: palette.card },
  dialogBody: { gap: SPACE.md, padding: SPACE.lg },
  dialogTitles: { gap: SPACE.sm },
}));
