import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PushButton } from '@/components/Buttons';
import { TickBox } from '@/components/Choices';
import { Glyph } from '@/components/Glyph';
import { Words } from '@/components/Words';
import { SPACE } from '@/constants/theme';
import { PasswordEntryField } from '@/features/importing';
import type { PdfDocument } from '@/services';

import type { MergePasswords } from './useMergePasswords';

interface SlotPasswordProps {
  document: PdfDocument;
  passwords: MergePasswords;
  onCheck: () => void;
}

export function SlotPassword({ document, passwords, onCheck }: SlotPasswordProps): ReactElement {
  const entry = passwords.entryOf(document);

  if (entry.status === 'accepted') {
    return (
      <View style={[styles.area, styles.accepted]}>
        <Glyph name="checkmark-circle-outline" size={16} tone="success" />
        <Words size="detail" tone="success" role="status" aria-live="polite">
          Password accepted
        </Words>
      </View>
    );
  }
  return (
    <View style={styles.area}>
      <PasswordEntryField
        label="Password"
        spokenLabel={`Password for ${document.name}`}
        entry={entry}
        onChange={(changed) => passwords.change(document, changed)}
        onSubmit={onCheck}
      />
      {passwords.waiting.length > 1 && (
        <TickBox
          title="Apply to the other locked files"
          on={passwords.isShared(document)}
          onChange={(shared) => passwords.setShared(document, shared)}
        />
      )}
      <PushButton
        title="Unlock"
        hint={document.name}
        look="tinted"
        compact
        busy={entry.status === 'checking'}
        onPress={onCheck}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: SPACE.sm, paddingHorizontal: 12, paddingBottom: 12 },
  accepted: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
