import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { hapticTick } from '@/components/Choices';

import type { MergeSlot } from './mergeOrder';
import type { ReorderListProps } from './reorderListProps';

/** Above the slop at which a list starts to scroll and a row to swipe, so those two come first. */
const DRAG_DISTANCE = 16;
/** The order changes when the row has settled, which must be sooner than Merge can be tapped. */
const SETTLE_SPRING = { damping: 30, mass: 0.2, stiffness: 900, overshootClamping: true };

export function ReorderList({ ref, slots, drawSlot, onMove, ...list }: ReorderListProps): ReactElement {
  return (
    <DraggableFlatList
      {...list}
      ref={ref as ComponentProps<typeof DraggableFlatList<MergeSlot>>['ref']}
      data={slots}
      keyExtractor={(slot) => slot.key}
      renderItem={({ item, drag, isActive }) => drawSlot(item, { lifted: isActive, onGrab: drag })}
      activationDistance={DRAG_DISTANCE}
      animationConfig={SETTLE_SPRING}
      onDragBegin={hapticTick}
      onDragEnd={({ from, to }) => from !== to && onMove(slots[from], to)}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.fill}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
