import { useState, type ReactElement } from 'react';

import { PushButton } from '@/components/Buttons';
import { Panel, ScrollingBody } from '@/components/Frame';
import { ToolFrame, UnlockedOutputNotice } from '@/components/jobs/ToolFrame';
import { problemSentence } from '@/components/problems';
import { Words } from '@/components/Words';
import {
  BLANK_ENTRY,
  EMPTY_REFUSAL,
  ForgotPassword,
  PasswordEntryField,
  type ChosenSource,
} from '@/features/importing';
import { startUnlock, type JobFailure } from '@/services';

const PASSWORD_FAILURES: JobFailure[] = ['password-missing', 'password-wrong', 'owner-password-needed'];

export function UnlockForm({ source: { document, shell, card } }: { source: ChosenSource }): ReactElement {
  const { run } = shell;
  const [entry, setEntry] = useState(BLANK_ENTRY);
  const refusal =
    run.failed && PASSWORD_FAILURES.includes(run.failed.error) ? problemSentence(run.failed.error) : undefined;

  function unlockCopy(): void {
    // Some restricted files have an empty owner password.
    if (entry.typed === '' && document.needsPassword) setEntry(EMPTY_REFUSAL);
    else run.begin(() => startUnlock({ documentId: document.id, password: entry.typed }));
  }

  const footer = (
    <>
      <UnlockedOutputNotice output="The copy" />
      <PushButton title="Unlock" glyph="lock-open-outline" onPress={unlockCopy} />
    </>
  );

  return (
    <ToolFrame {...shell} footer={footer} failureShown={refusal !== undefined}>
      <ScrollingBody>
        {card}
        <Panel>
          <Words size="heading" headingLevel={2}>
            Save an unlocked copy
          </Words>
          {!document.needsPassword && (
            <Words tone="secondary">
              This PDF opens freely but is restricted. Lifting its restrictions takes the owner password.
            </Words>
          )}
          <PasswordEntryField
            label={document.needsPassword ? 'Current password' : 'Owner password'}
            entry={{ refusal, ...entry }}
            onChange={(changed) => {
              run.forgetFailure();
              setEntry(changed);
            }}
            onSubmit={unlockCopy}
          />
          <ForgotPassword />
        </Panel>
      </ScrollingBody>
    </ToolFrame>
  );
}
