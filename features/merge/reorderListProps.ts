import type { ReactElement, Ref } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import type { MergeSlot } from './mergeOrder';

export interface SlotGrip {
  lifted: boolean;
  /** For the row's handle to call when it is touched. */
  onGrab: (index: number) => void;
}

export interface ReorderListProps extends Pick<
  FlatListProps<MergeSlot>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'contentContainerStyle'
  | 'onScrollToIndexFailed'
> {
  ref: Ref<FlatList<MergeSlot>>;
  slots: MergeSlot[];
  drawSlot: (slot: MergeSlot, grip: SlotGrip) => ReactElement;
  onMove: (slot: MergeSlot, to: number) => void;
}
