import { useState, type ReactElement } from 'react';

import { renameDocument, type PdfDocument } from '@/services';

import { ButtonRow, PushButton, SHARE_ROW } from '../Buttons';
import { TextField } from '../Fields';
import { Notice } from '../Notice';
import { CenterDialog } from '../overlay';
import { storageProblem, type Problem } from '../problems';
import { toastDone } from '../toasts';
import { nameSchema } from './nameSchema';

export function RenameDialog({ document, onClose }: { document: PdfDocument; onClose: () => void }): ReactElement {
  const [typed, setTyped] = useState(document.name);
  const [problem, setProblem] = useState<Problem>();
  const name = nameSchema.safeParse(typed);

  async function saveName(): Promise<void> {
    if (!name.success) return;
    try {
      const renamed = await renameDocument(document.id, name.data);
      if (renamed && renamed.name !== name.data) toastDone(`That name was taken, so this is “${renamed.name}”`);
      onClose();
    } catch (error) {
      setProblem(storageProblem("The name couldn't be saved", error));
    }
  }

  return (
    <CenterDialog title="Rename">
      <TextField
        label="Name"
        value={typed}
        onChangeText={setTyped}
        error={name.error?.issues[0].message}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={saveName}
      />
      {problem && <Notice tone="error" {...problem} />}
      <ButtonRow>
        <PushButton title="Cancel" look="outlined" onPress={onClose} style={SHARE_ROW} />
        <PushButton title="Save" disabled={!name.success} onPress={saveName} style={SHARE_ROW} />
      </ButtonRow>
    </CenterDialog>
  );
}
