import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { Choice } from '@/components/Choices';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { GUTTER, TOUCH_TARGET } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import type { OriginFilter } from '@/services';

const ORIGIN_CHOICES: Choice<OriginFilter>[] = [
  { value: 'all', title: 'All' },
  { value: 'imported', title: 'Imported' },
  { value: 'created', title: 'Created' },
  { value: 'output', title: 'Outputs' },
];

export function FilterChips({
  origin,
  onChange,
}: {
  origin: OriginFilter;
  onChange: (origin: OriginFilter) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Filter" style={styles.group}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {ORIGIN_CHOICES.map(({ value, title }) => (
          <Tappable
            key={value}
            label={title}
            on={value === origin}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View style={[styles.chip, value === origin && styles.solid]}>
              <Words size="label" tone={value === origin ? 'onPrimary' : 'secondary'} centered>
                {title}
              </Words>
            </View>
          </Tappable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  group: { maxWidth: '100%' },
  chips: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: 2 },
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  solid: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
