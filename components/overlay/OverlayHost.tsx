import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { useDismissKey } from '@/hooks/useDismissKey';

import { onlyOnWeb } from '../webProps';
import { useOverlayStack, type OverlayEntry } from './overlayStack';

/** Takes what lies under an overlay away from screen readers and the Tab key. */
function coveredProps(covered: boolean): ViewProps {
  return { collapsable: false, 'aria-hidden': covered, ...onlyOnWeb({ inert: covered }) };
}

function OverlayLayer({ entry, onTop }: { entry: OverlayEntry; onTop: boolean }): ReactElement {
  const layer = useRef<View>(null);
  useDismissKey(onTop, entry.dismiss);

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const element = layer.current as unknown as HTMLElement;
    if (!element.contains(document.activeElement)) element.focus();
    return () => entry.opener?.focus({ preventScroll: true });
  }, [entry]);

  return (
    <View
      ref={layer}
      accessibilityViewIsModal={onTop}
      onAccessibilityEscape={entry.dismiss}
      style={styles.layer}
      {...onlyOnWeb({ tabIndex: -1 })}
      {...coveredProps(!onTop)}
    >
      {entry.content}
    </View>
  );
}

export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const entries = useOverlayStack((stack) => stack.entries);
  return (
    <View style={styles.host}>
      <View style={styles.host} {...coveredProps(entries.length > 0)}>
        {children}
      </View>
      {entries.map((entry, index) => (
        <OverlayLayer key={entry.key} entry={entry} onTop={index === entries.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', ...onlyOnWeb({ outlineStyle: 'none' }) },
});
