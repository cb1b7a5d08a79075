import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { PushButton } from '@/components/Buttons';
import { Segments } from '@/components/Choices';
import { TextField } from '@/components/Fields';
import { ToolFrame, UnlockedOutputNotice } from '@/components/jobs/ToolFrame';
import { PageGrid } from '@/components/PageGrid';
import { Words } from '@/components/Words';
import { PagedSource, type OpenedSource } from '@/features/importing';
import { paletteStyles } from '@/hooks/usePalette';
import type { RouteProps } from '@/hooks/useRoutes';
import { useSelection } from '@/hooks/useSelection';
import { startExtract, startSplit } from '@/services';

import type { RangeFault } from './pageRanges';
import { partNote, planEveryN, planPhrase, planRanges, spansText } from './splitPlan';

const SPLIT_MODES = [
  { value: 'everyN', title: 'Every N pages' },
  { value: 'ranges', title: 'Custom ranges' },
  { value: 'pages', title: 'Extract pages' },
] as const;

type SplitMode = (typeof SPLIT_MODES)[number]['value'];

const MODE_FIELDS = {
  everyN: {
    label: 'Pages per file',
    inputMode: 'numeric',
    placeholder: 'For example 4',
    help: 'The last file takes what is left.',
  },
  // Android has no number pad with both a dash and a comma.
  ranges: {
    label: 'Page ranges',
    keyboardType: 'numbers-and-punctuation',
    placeholder: 'For example 1-3, 4, 7-9',
    help: 'Each range becomes one file.',
  },
} as const;

function FaultWords({ fault }: { fault: RangeFault }): ReactNode {
  return (
    <>
      <Words size="label" tone="onError" style={useStyles().token}>
        {fault.token}
      </Words>
      {` ${fault.cause}`}
    </>
  );
}

function SplitForm({ source }: { source: OpenedSource }): ReactElement {
  const { document, input, pageCount, shell, card, earlier } = source;
  const [mode, setMode] = useState<SplitMode>(SPLIT_MODES.find(({ value }) => value in earlier)?.value ?? 'everyN');
  const [typed, setTyped] = useState({ everyN: String(earlier.everyN ?? ''), ranges: spansText(earlier.ranges ?? []) });
  const selection = useSelection(earlier.pages);
  const { rule, spans, error } = useMemo(
    () => (mode === 'ranges' ? planRanges(typed.ranges, pageCount) : planEveryN(typed.everyN, pageCount)),
    [mode, typed, pageCount],
  );
  const extracting = mode === 'pages';

  function runSplit(): void {
    if (extracting) shell.run.begin(() => startExtract(input, [...selection.chosen]));
    else if (rule) shell.run.begin(() => startSplit(input, rule));
  }

  const controls = (
    <>
      {card}
      <Segments label="Mode" choices={SPLIT_MODES} value={mode} onChange={setMode} />
      {!extracting && (
        <TextField
          key={mode}
          {...MODE_FIELDS[mode]}
          {...(rule && { help: planPhrase(spans) })}
          value={typed[mode]}
          error={typeof error === 'object' ? <FaultWords fault={error} /> : error}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(text) => setTyped({ ...typed, [mode]: text })}
        />
      )}
    </>
  );
  const footer = (
    <>
      {document.isEncrypted && <UnlockedOutputNotice output={extracting ? 'The new file' : 'The new files'} />}
      <PushButton title="Run" disabled={extracting ? selection.chosen.size === 0 : !rule} onPress={runSplit} />
    </>
  );

  return (
    <ToolFrame {...shell} footer={footer}>
      <PageGrid
        path={document.uri}
        password={input.password}
        pageCount={pageCount}
        header={controls}
        {...(extracting ? { selection } : { noteOf: (page) => partNote(spans, page) })}
      />
    </ToolFrame>
  );
}

export function SplitScreen({ route: { params } }: RouteProps<'Split'>): ReactElement {
  return (
    <PagedSource tool="Split" {...params}>
      {(source) => <SplitForm source={source} />}
    </PagedSource>
  );
}

const useStyles = paletteStyles((palette) => ({
  token: { backgroundColor: palette.error, borderRadius: 4, paddingHorizontal: 5, paddingVertical: 1 },
}));
