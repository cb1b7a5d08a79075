import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { onlyOnWeb } from './webProps';

interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'role'> {
  label: string;
  /** Read after the label. The label stays short, so that voice control can say it. */
  hint?: string;
  role?: 'button' | 'checkbox' | 'switch' | 'tab';
  /** Pressed, checked or selected, whichever the role calls it. */
  on?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function stateProps(role: TappableProps['role'], on: boolean | undefined): object {
  if (on === undefined) return {};
  if (role === 'checkbox' || role === 'switch') return { 'aria-checked': on };
  return role === 'button' && Platform.OS === 'web' ? { 'aria-pressed': on } : { 'aria-selected': on };
}

/** Every control is one of these, so each has a role, a name, a pressed look and a keyboard way. */
export function Tappable({
  label,
  hint,
  role = 'button',
  on,
  onPress,
  disabled,
  style,
  ...rest
}: TappableProps): ReactElement {
  // Browsers give the space bar to real buttons only.
  const pressOnSpace = (event: KeyboardEvent): void => {
    if (role === 'button' || event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat && !disabled) onPress();
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...stateProps(role, on)}
      {...onlyOnWeb({ onKeyDown: pressOnSpace })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
