import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BRAND, COLUMN_WIDTH, GUTTER, SPACE } from '@/constants/theme';
import { useFieldReveal, useKeyboardOpen } from '@/hooks/useKeyboard';
import { paletteStyles } from '@/hooks/usePalette';

import { GlyphButton } from './Buttons';
import { Gradient } from './Gradient';
import { Words } from './Words';

/** A phone on its side. */
const SHORT_WINDOW = 480;

interface MastheadProps {
  title: string;
  subtitle?: string;
  large?: boolean;
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
}

export function Masthead({ title, subtitle, large, onBack, onClose, actions }: MastheadProps): ReactElement {
  const styles = useStyles();
  const keyboardOpen = useKeyboardOpen();
  const cramped = useWindowDimensions().height < SHORT_WINDOW || keyboardOpen;
  return (
    <Gradient name="header" style={[styles.masthead, (onBack ?? onClose) && styles.withButton, cramped && styles.slim]}>
      {onBack && <GlyphButton label="Back" glyph="chevron-back" onGradient onPress={onBack} />}
      {onClose && <GlyphButton label="Close" glyph="close" onGradient onPress={onClose} />}
      <View style={styles.titles}>
        <Words size={large ? 'brand' : 'title'} headingLevel={1} maxFontSizeMultiplier={1.4} style={styles.onGradient}>
          {title}
        </Words>
        {subtitle !== undefined && !keyboardOpen && (
          <Words size="help" maxFontSizeMultiplier={1.4} style={styles.onGradient}>
            {subtitle}
          </Words>
        )}
      </View>
      {actions}
    </Gradient>
  );
}

interface FrameProps {
  header: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Floats above the footer. */
  dock?: ReactNode;
  wide?: boolean;
  children: ReactNode;
}

/** Safe areas, the keyboard and the centred column, for every screen. */
export function Frame({ header, footer, dock, wide, children }: FrameProps): ReactElement {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const homeBar = aboveTabs ? 0 : bottom;

  return (
    // The keyboard covers the home bar, so that inset is taken back while it is open.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-homeBar}
      style={[styles.page, { paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.column, !wide && styles.narrow, { paddingTop: top, paddingBottom: homeBar }]}>
        {header}
        <View style={styles.content}>{children}</View>
        {dock}
        {footer ? (
          <ScrollView
            style={styles.footer}
            contentContainerStyle={styles.footerContent}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            {footer}
          </ScrollView>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

export function ScrollingBody({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  useFieldReveal(() => scroller.current);
  return (
    <ScrollView ref={scroller} contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}

export function Panel({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[useStyles().panel, style]} {...rest} />;
}

const useStyles = paletteStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  narrow: { maxWidth: COLUMN_WIDTH },
  content: { flex: 1 },
  masthead: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: GUTTER,
    marginTop: SPACE.sm,
    paddingLeft: 20,
    paddingRight: SPACE.md,
    paddingVertical: SPACE.md,
    borderRadius: 18,
  },
  withButton: { paddingLeft: SPACE.md, gap: 12 },
  slim: { minHeight: 52, paddingVertical: SPACE.xs },
  titles: { flex: 1 },
  onGradient: { color: BRAND.onGradient },
  // Several warnings in large text scroll here rather than push the form off the screen.
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '55%', borderTopWidth: 1, borderTopColor: palette.border },
  footerContent: { gap: SPACE.sm, padding: GUTTER },
  body: { gap: 12, padding: GUTTER, paddingBottom: SPACE.lg },
  panel: {
    gap: 12,
    padding: SPACE.md,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
