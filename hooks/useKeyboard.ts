import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform, TextInput, type HostInstance, type ScrollView } from 'react-native';

/** Room for the field's label. */
const REVEAL_MARGIN = 40;

export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => setOpen(true));
    const hidden = Keyboard.addListener('keyboardDidHide', () => setOpen(false));
    return () => [shown, hidden].forEach((subscription) => subscription.remove());
  }, []);
  return open;
}

/** Android and browsers keep the focused field in view when the keyboard shrinks a list. iOS has to be told. */
export function useFieldReveal(findScroller: () => unknown): void {
  const reveal = useEffectEvent(() => {
    // React Native has getInnerViewRef, but leaves it out of its types.
    const scroller = findScroller() as (ScrollView & { getInnerViewRef?(): HostInstance | null }) | null | undefined;
    const content = scroller?.getInnerViewRef?.();
    if (!scroller || !content) return;
    // Measuring fails, and so nothing moves, for a field outside this list.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content,
      (_left, top) => scroller.scrollTo({ y: Math.max(0, top - REVEAL_MARGIN) }),
      () => undefined,
    );
  });

  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const shown = Keyboard.addListener('keyboardDidShow', () => reveal());
    return () => shown.remove();
  }, []);
}
