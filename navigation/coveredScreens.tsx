import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { onlyOnWeb } from '@/components/webProps';

// In a browser the stack takes covered screens out of the layout, and a list with no height draws all of its rows.
// So there they stay laid out, and are made invisible instead, to the Tab key and screen readers too.

export const KEEP_LAID_OUT: NativeStackNavigationOptions = onlyOnWeb({ presentation: 'transparentModal' });

function UnseenWhenCovered({ children }: { children: ReactElement }): ReactElement {
  return <View style={[styles.screen, !useIsFocused() && styles.unseen]}>{children}</View>;
}

export function layOutScreen({ children }: { children: ReactElement }): ReactElement {
  return <UnseenWhenCovered>{children}</UnseenWhenCovered>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  unseen: onlyOnWeb({ visibility: 'hidden' }),
});
