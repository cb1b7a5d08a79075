import type { ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

export interface OverlayEntry {
  key: number;
  content: ReactNode;
  dismiss: () => void;
  /** In a browser, the control that gets the focus back. */
  opener: HTMLElement | null;
}

export const useOverlayStack = create<{ entries: OverlayEntry[] }>(() => ({ entries: [] }));

let lastKey = 0;

/**
 * Shows a dialog or sheet and resolves with its answer, or with undefined when it is dismissed.
 * Overlays are ordinary views, not native modals: iOS refuses to present a picker or share sheet while a modal closes.
 */
export function presentOverlay<Answer = never>(
  draw: (answer: (value: Answer) => void, dismiss: () => void) => ReactNode,
): Promise<Answer | undefined> {
  const opener = Platform.OS === 'web' ? (document.activeElement as HTMLElement | null) : null;
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const key = ++lastKey;
    const settle = (value?: Answer): void => {
      useOverlayStack.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.key !== key) }));
      resolve(value);
    };
    const dismiss = (): void => settle();
    const entry = { key, content: draw(settle, dismiss), dismiss, opener };
    useOverlayStack.setState(({ entries }) => ({ entries: [...entries, entry] }));
  });
}

export function useOverlayOpen(): boolean {
  return useOverlayStack((stack) => stack.entries.length > 0);
}
