import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { PushButton } from '@/components/Buttons';
import { SECRET_INPUT, SecretField, TextField } from '@/components/Fields';
import { Panel, ScrollingBody } from '@/components/Frame';
import { ToolFrame } from '@/components/jobs/ToolFrame';
import { Notice } from '@/components/Notice';
import { Words } from '@/components/Words';
import type { ChosenSource } from '@/features/importing';
import { startLock } from '@/services';

import { newPasswordErrors, PASSWORD_RULE } from './newPassword';

export function LockForm({ source: { document, shell, card } }: { source: ChosenSource }): ReactElement {
  const [password, setPassword] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const [shown, setShown] = useState(false);
  const [tried, setTried] = useState(false);
  const confirmationField = useRef<TextInput>(null);
  const errors = newPasswordErrors({ password, confirmation });

  function lockCopy(): void {
    setTried(true);
    if (Object.keys(errors).length === 0) shell.run.begin(() => startLock({ documentId: document.id }, password));
  }

  return (
    <ToolFrame {...shell} footer={<PushButton title="Lock" glyph="lock-closed-outline" onPress={lockCopy} />}>
      <ScrollingBody>
        {card}
        <Panel>
          <Words size="heading" headingLevel={2}>
            Save a locked copy
          </Words>
          <SecretField
            label="Password"
            help={PASSWORD_RULE}
            value={password}
            // Neither field complains about what is still being typed.
            error={(tried || confirmation !== '') && errors.password}
            returnKeyType="next"
            onChangeText={setPassword}
            onShownChange={setShown}
            onSubmitEditing={() => confirmationField.current?.focus()}
          />
          <TextField
            {...SECRET_INPUT}
            ref={confirmationField}
            label="Confirm password"
            secureTextEntry={!shown}
            value={confirmation}
            error={(tried || !password.startsWith(confirmation)) && errors.confirmation}
            returnKeyType="go"
            onChangeText={setConfirmation}
            onSubmitEditing={lockCopy}
          />
        </Panel>
        <Notice
          tone="primary"
          detail="The copy is encrypted with AES-256, and a lost password can't be recovered. The original stays in Files as it is."
        />
      </ScrollingBody>
    </ToolFrame>
  );
}
