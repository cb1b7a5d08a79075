import { memo, type ReactElement, type ReactNode } from 'react';
import { Platform, View, type AccessibilityActionEvent } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { GlyphButton } from '@/components/Buttons';
import { previewDocument } from '@/components/documents/actions';
import { DeletedLines, DocumentLines, spokenDocument } from '@/components/documents/DocumentLines';
import { Glyph } from '@/components/Glyph';
import { presentMenu, type MenuEntry } from '@/components/overlay';
import { onlyOnWeb } from '@/components/webProps';
import { Words } from '@/components/Words';
import { BRAND, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { useRoutes } from '@/hooks/useRoutes';
import type { PdfDocument } from '@/services';

import type { MergeSlot } from './mergeOrder';
import type { SlotGrip } from './reorderListProps';

const SWIPE_TO_REMOVE = 96;

interface SlotRowProps extends SlotGrip {
  slot: MergeSlot;
  /** Undefined once the file is deleted. */
  document?: PdfDocument;
  index: number;
  count: number;
  faulty: boolean;
  onMove: (slot: MergeSlot, to: number) => void;
  onRemove: (slot: MergeSlot) => void;
  children?: ReactNode;
}

/** One list serves the row's menu, its screen-reader actions and its keys. */
function slotActions({ slot, index, count, onMove, onRemove }: SlotRowProps): (MenuEntry & { key: string })[] {
  const earlier = [
    { key: 'Home', title: 'Move to top', glyph: 'arrow-up-circle-outline', act: () => onMove(slot, 0) },
    { key: 'ArrowUp', title: 'Move up', glyph: 'arrow-up-outline', act: () => onMove(slot, index - 1) },
  ] as const;
  const later = [
    { key: 'ArrowDown', title: 'Move down', glyph: 'arrow-down-outline', act: () => onMove(slot, index + 1) },
    { key: 'End', title: 'Move to bottom', glyph: 'arrow-down-circle-outline', act: () => onMove(slot, count - 1) },
  ] as const;
  return [
    ...(index > 0 ? earlier : []),
    ...(index < count - 1 ? later : []),
    { key: 'Delete', title: 'Remove', glyph: 'remove-circle-outline', destructive: true, act: () => onRemove(slot) },
  ];
}

function RemovalBackdrop(): ReactElement {
  return (
    <View aria-hidden style={useStyles().backdrop}>
      <Glyph name="remove-circle-outline" size={24} tone="error" />
    </View>
  );
}

export const SlotRow = memo(function SlotRow(props: SlotRowProps) {
  const { slot, document, index, count, lifted, faulty, onGrab, onRemove, children } = props;
  const styles = useStyles();
  const navigation = useRoutes();
  const name = document?.name ?? 'file deleted';
  const actions = slotActions(props);

  function actOnKey(event: KeyboardEvent): void {
    const key = event.key === 'Backspace' ? 'Delete' : event.key;
    const act = key === 'Enter' || key === ' ' ? openSlotMenu : actions.find((action) => action.key === key)?.act;
    if (!act) return;
    event.preventDefault();
    act();
  }
  function openSlotMenu(): void {
    const preview: MenuEntry[] = document
      ? [{ title: 'Preview', glyph: 'eye-outline', act: () => previewDocument(navigation, document) }]
      : [];
    presentMenu({ title: name, subtitle: `${index + 1} of ${count}` }, [preview, actions]);
  }
  const spokenProps = Platform.OS !== 'web' && {
    accessible: true,
    'aria-label': `${index + 1} of ${count}, ${document ? spokenDocument(document) : name}`,
    accessibilityActions: actions.map(({ key, title }) => ({ name: key, label: title })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      actions.find(({ key }) => key === nativeEvent.actionName)?.act(),
  };

  return (
    <View role="group" aria-label={name} style={[styles.card, lifted && styles.lifted, faulty && styles.faulty]}>
      {/* The password field lies outside, so that selecting its text is never a swipe. */}
      <Swipeable
        renderRightActions={() => <RemovalBackdrop />}
        rightThreshold={SWIPE_TO_REMOVE}
        // A touch on the handle is a drag, never a swipe.
        hitSlop={{ left: -TOUCH_TARGET }}
        onSwipeableOpen={() => onRemove(slot)}
        containerStyle={styles.swiping}
      >
        <View style={styles.head}>
          <View
            style={styles.handle}
            {...(Platform.OS !== 'web' && { onTouchStart: () => onGrab(index), 'aria-hidden': true })}
            {...onlyOnWeb({
              role: 'button',
              tabIndex: 0,
              'aria-label': `Reorder ${name}`,
              onPointerDown: (event: PointerEvent) => event.button === 0 && onGrab(index),
              onKeyDown: actOnKey,
            })}
          >
            <Glyph name="reorder-three-outline" size={24} />
          </View>
          <View style={styles.file} {...spokenProps}>
            <Words size="label" tone="primary" centered style={styles.position}>
              {index + 1}
            </Words>
            {document ? <DocumentLines document={document} /> : <DeletedLines />}
          </View>
          <GlyphButton label={`More actions for ${name}`} glyph="ellipsis-vertical" onPress={openSlotMenu} />
        </View>
      </Swipeable>
      {children}
    </View>
  );
});

const useStyles = paletteStyles((palette) => ({
  swiping: { borderRadius: 13 },
  lifted: { boxShadow: BRAND.lift },
  card: {
    marginBottom: SPACE.sm,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  faulty: { borderColor: palette.error, boxShadow: `0 0 0 1px ${palette.error}` },
  head: { minHeight: 62, flexDirection: 'row', alignItems: 'center', backgroundColor: palette.card },
  handle: {
    width: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    ...onlyOnWeb({ touchAction: 'none', cursor: 'grab' }),
  },
  file: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 9 },
  position: { minWidth: 28, padding: 6, borderRadius: 8, overflow: 'hidden', backgroundColor: palette.primaryTint },
  backdrop: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.lg,
    backgroundColor: palette.errorTint,
  },
}));
