import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';

import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

export interface Choice<Value> {
  value: Value;
  title: string;
}

interface ChoiceProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function hapticTick(): void {
  // A phone with no haptic engine is no reason to fail a tap.
  if (Platform.OS !== 'web') selectionAsync().catch(() => undefined);
}

export function Segments<Value extends string>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const on = choice.value === value;
        return (
          <Tappable
            key={choice.value}
            label={choice.title}
            on={on}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, on && styles.solid]}
          >
            <Words size="label" tone={on ? 'onPrimary' : 'secondary'} centered>
              {choice.title}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}

interface TickProps {
  on: boolean;
  /** Shown instead of the tick, where the order of choosing matters. */
  position?: number;
}

export function Tick({ on, position }: TickProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tick, on && styles.solid]}>
      {on &&
        (position === undefined ? (
          <Glyph name="checkmark" size={16} tone="onPrimary" />
        ) : (
          <Words size="label" tone="onPrimary">
            {position}
          </Words>
        ))}
    </View>
  );
}

export function TickBox({
  title,
  on,
  onChange,
}: {
  title: string;
  on: boolean;
  onChange: (on: boolean) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Tappable role="checkbox" label={title} on={on} onPress={() => onChange(!on)} style={styles.tickBox}>
      <Tick on={on} />
      <Words style={styles.tickTitle}>{title}</Words>
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  segment: {
    flex: 1,
    minWidth: 64,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: 8,
    justifyContent: 'center',
  },
  solid: { backgroundColor: palette.primary, borderColor: palette.primary },
  tick: {
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: 2,
    borderRadius: 24,
    borderWidth: 2,
    borderColor: palette.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tickBox: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  tickTitle: { flex: 1 },
}));
