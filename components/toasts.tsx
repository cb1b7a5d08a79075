import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { BRAND, COLUMN_WIDTH, SPACE } from '@/constants/theme';

import { Notice } from './Notice';

function drawToast({ type, text1, text2, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  if (!isVisible) return null;
  return (
    <View style={styles.toast}>
      <Notice tone={type === 'error' ? 'error' : 'success'} title={text1} detail={text2} />
    </View>
  );
}

const TOAST_LOOKS: ToastConfig = { success: drawToast, error: drawToast };

/** Toasts lie over the title, where they hide no warning, and take no touches. */
export function ToastLayer(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Toast config={TOAST_LOOKS} position="top" topOffset={top + SPACE.lg} swipeable={false} />
    </View>
  );
}

export function toastDone(title: string): void {
  Toast.show({ type: 'success', text1: title, visibilityTime: 2500 });
  AccessibilityInfo.announceForAccessibility(title);
}

export function toastProblem({ title, detail }: { title: string; detail?: string }): void {
  Toast.show({ type: 'error', text1: title, text2: detail, visibilityTime: 6000 });
  AccessibilityInfo.announceForAccessibility(title);
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: COLUMN_WIDTH - 2 * SPACE.lg,
    width: '88%',
    borderRadius: 12,
    boxShadow: BRAND.lift,
    pointerEvents: 'none',
  },
});
