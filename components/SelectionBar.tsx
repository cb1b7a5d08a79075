import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { Selection } from '@/hooks/useSelection';

import { PushButton } from './Buttons';
import { Words } from './Words';

interface SelectionBarProps<Key> {
  caption: string;
  selection: Selection<Key>;
  everything: readonly Key[];
}

export function SelectionBar<Key>({
  caption,
  selection: { chosen, choose },
  everything,
}: SelectionBarProps<Key>): ReactElement {
  const all = chosen.size > 0 && everything.every((key) => chosen.has(key));
  return (
    <View style={styles.bar}>
      <Words size="name" aria-live="polite" style={styles.caption}>
        {caption}
      </Words>
      <PushButton
        title={all ? 'Select none' : 'Select all'}
        look="plain"
        compact
        onPress={() => choose(all ? [] : [...chosen, ...everything])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.xs },
  caption: { flex: 1 },
});
