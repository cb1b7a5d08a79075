// In browsers react-native-draggable-flatlist measures a row once, and drops it in the wrong place after the list has
// scrolled or a row above has grown. This twin reads the rows' places afresh on every frame of a drag.
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { FlatList, View, type CellRendererProps } from 'react-native';

import type { MergeSlot } from './mergeOrder';
import type { ReorderListProps } from './reorderListProps';

/** Holding a row this near the top or bottom scrolls the list. */
const EDGE_ZONE = 48;
const FASTEST_SCROLL = 16;
/** A press that strays less than this is not a drag. */
const PRESS_SLOP = 4;

/** The cell keeps its place in the list, for measuring, while its child slides. */
function SlotCell({ index, children, onLayout }: CellRendererProps<MergeSlot>): ReactElement {
  return (
    <View onLayout={onLayout} {...{ dataSet: { slotIndex: index } }}>
      <View>{children}</View>
    </View>
  );
}

const cellsIn = (list: HTMLElement) => [...list.querySelectorAll<HTMLElement>('[data-slot-index]')];
const indexOfCell = (cell: HTMLElement) => Number(cell.dataset.slotIndex);
const within = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

function slideCell(cell: HTMLElement, by: number, lifted = false): void {
  cell.style.zIndex = lifted ? '1' : '';
  (cell.firstElementChild as HTMLElement).style.transform = by === 0 ? '' : `translateY(${by}px)`;
}

/** Draws the held row with its top at `top`, opens a gap for it, and returns the index of the gap. */
function showHover(list: HTMLElement, from: number, top: number, height: number): number {
  const places = cellsIn(list).map((cell) => ({ cell, index: indexOfCell(cell), box: cell.getBoundingClientRect() }));
  const heldTop = within(top, places[0].box.top, places[places.length - 1].box.bottom - height);
  let to = from;
  for (const { cell, index, box } of places) {
    const middle = box.top + box.height / 2;
    const isPassed = index < from ? heldTop < middle : heldTop + height > middle;
    if (index === from) slideCell(cell, heldTop - box.top, true);
    else slideCell(cell, isPassed ? Math.sign(from - index) * height : 0);
    if (isPassed) to = index < from ? Math.min(to, index) : Math.max(to, index);
  }
  return to;
}

/** Follows the pointer until it lifts. Returns the way to tidy up. */
function followDrag(list: HTMLElement, from: number, startY: number, onDrop: (to: number) => void): () => void {
  const held = cellsIn(list).find((cell) => indexOfCell(cell) === from);
  const { top, height } = (held ?? list).getBoundingClientRect();
  const listening = new AbortController();
  let pointerY = startY;
  const hover = () => showHover(list, from, top + pointerY - startY, height);

  let frame = requestAnimationFrame(function onFrame() {
    const bounds = list.getBoundingClientRect();
    const beyond = pointerY - within(pointerY, bounds.top + EDGE_ZONE, bounds.bottom - EDGE_ZONE);
    if (Math.abs(pointerY - startY) > PRESS_SLOP) list.scrollTop += within(beyond / 3, -FASTEST_SCROLL, FASTEST_SCROLL);
    hover();
    frame = requestAnimationFrame(onFrame);
  });
  const options = { capture: true, signal: listening.signal };
  window.addEventListener('pointermove', (event) => (pointerY = event.clientY), options);
  window.addEventListener('pointerup', () => onDrop(hover()), options);
  window.addEventListener('pointercancel', () => onDrop(from), options);
  window.addEventListener('selectstart', (event) => event.preventDefault(), options);

  return () => {
    listening.abort();
    cancelAnimationFrame(frame);
    for (const cell of cellsIn(list)) slideCell(cell, 0);
  };
}

export function ReorderList({ slots, drawSlot, onMove, ...list }: ReorderListProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const pressedAt = useRef(0);
  const [held, setHeld] = useState<number>();

  const drop = useEffectEvent((from: number, to: number) => {
    setHeld(undefined);
    if (to !== from) onMove(slots[from], to);
  });
  useEffect(() => {
    if (held === undefined) return undefined;
    return followDrag(frame.current?.firstElementChild as HTMLElement, held, pressedAt.current, (to) => drop(held, to));
  }, [held]);

  return (
    <div ref={frame} style={FRAME_STYLE} onPointerDownCapture={(event) => (pressedAt.current = event.clientY)}>
      <FlatList
        {...list}
        data={slots}
        CellRendererComponent={SlotCell}
        renderItem={({ item, index }) => drawSlot(item, { lifted: index === held, onGrab: setHeld })}
      />
    </div>
  );
}

const FRAME_STYLE = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;
