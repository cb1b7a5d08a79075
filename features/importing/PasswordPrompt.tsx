import { useState, type ReactElement, type ReactNode } from 'react';

import { Blank } from '@/components/Blank';
import { PushButton } from '@/components/Buttons';
import { SecretField } from '@/components/Fields';
import { ScrollingBody } from '@/components/Frame';
import { Notice } from '@/components/Notice';
import type { PdfDocument } from '@/services';

import { BLANK_ENTRY, judgePassword, type PasswordEntry } from './passwordEntry';

interface EntryFieldProps {
  label: string;
  /** Where several fields share the label. */
  spokenLabel?: string;
  entry: PasswordEntry;
  autoFocus?: boolean;
  onChange: (entry: PasswordEntry) => void;
  onSubmit: () => void;
}

export function PasswordEntryField({
  label,
  spokenLabel = label,
  entry,
  autoFocus,
  onChange,
  onSubmit,
}: EntryFieldProps): ReactElement {
  return (
    <SecretField
      label={label}
      aria-label={spokenLabel}
      value={entry.typed}
      error={entry.refusal}
      autoFocus={autoFocus}
      returnKeyType="go"
      // The browser build knows only the older of these two.
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={(typed) => onChange({ typed, status: 'typing' })}
      onSubmitEditing={onSubmit}
    />
  );
}

export function ForgotPassword(): ReactElement {
  const [asked, setAsked] = useState(false);
  return (
    <>
      <PushButton title="Forgot password" look="plain" compact onPress={() => setAsked(!asked)} />
      {asked && (
        <Notice
          tone="primary"
          title="Recovery is not possible"
          detail="Pagefold never stores or guesses passwords. Ask whoever locked the file for the password, or for an unlocked copy."
        />
      )}
    </>
  );
}

interface PasswordPromptProps {
  document: PdfDocument;
  onAccepted: (password: string) => void;
  above?: ReactNode;
}

/** Stands in for a screen's content until the file's password is given. */
export function PasswordPrompt({ document, onAccepted, above }: PasswordPromptProps): ReactElement {
  const [entry, setEntry] = useState(BLANK_ENTRY);

  async function tryEntry(): Promise<void> {
    if (entry.status === 'checking') return;
    setEntry({ typed: entry.typed, status: 'checking' });
    const verdict = await judgePassword(document, entry.typed);
    if (verdict.status === 'accepted') onAccepted(verdict.typed);
    else setEntry((now) => (now.typed === verdict.typed ? verdict : now));
  }

  return (
    <ScrollingBody>
      {above}
      <Blank glyph="lock-closed-outline" title="This PDF is locked" help="Enter its password. It is never saved.">
        <PasswordEntryField label="Password" entry={entry} autoFocus onChange={setEntry} onSubmit={tryEntry} />
        <PushButton title="Open" busy={entry.status === 'checking'} onPress={tryEntry} />
        <ForgotPassword />
      </Blank>
    </ScrollingBody>
  );
}
