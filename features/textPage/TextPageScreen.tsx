import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PushButton } from '@/components/Buttons';
import { Segments } from '@/components/Choices';
import { TextField } from '@/components/Fields';
import { Panel, ScrollingBody } from '@/components/Frame';
import { JOB_LOOKS } from '@/components/jobs/jobLooks';
import { ToolFrame } from '@/components/jobs/ToolFrame';
import { useToolRun } from '@/components/jobs/useToolRun';
import { PAGE_SIZE_CHOICES } from '@/components/saveSetting';
import { toastDone, toastProblem } from '@/components/toasts';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { Words } from '@/components/Words';
import { TEXT_FONT_SIZE } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import type { RouteProps } from '@/hooks/useRoutes';
import { findMissingCharacters, startCreateText, useSettings } from '@/services';

import { draftSchema, missingPhrase, type TypedDraft } from './draftSchema';

const TYPING_PAUSE_MS = 200;

function useMissingCharacters(text: string): string[] {
  const [missing, setMissing] = useState<string[]>([]);
  useEffect(() => {
    // If this fails, Create still refuses text that the font cannot show.
    const timer = setTimeout(() => findMissingCharacters(text).then(setMissing, () => undefined), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return missing;
}

export function TextPageScreen({ navigation, route }: RouteProps<'TextPage'>): ReactElement {
  const [typed, setTyped] = useState<TypedDraft>(() => ({
    title: '',
    body: '',
    pageSize: useSettings.getState().defaultPageSize,
    fontSize: String(TEXT_FONT_SIZE.default),
  }));
  const [tried, setTried] = useState(false);
  const missing = useMissingCharacters(`${typed.title}\n${typed.body}`);
  const draft = draftSchema.safeParse(typed);

  const run = useToolRun((job) => {
    if (route.params.forMerge) return navigation.popTo('Merge', { createdId: job.outputIds[0] }, { merge: true });
    toastDone(JOB_LOOKS.createText.done);
    navigation.goBack();
  });
  const hasText = (typed.title + typed.body).trim() !== '';
  useDiscardGuard(hasText && !run.job, 'Discard this text?', 'It has not been saved as a PDF yet.');

  const ruleBroken = (field: keyof TypedDraft) => draft.error?.issues.find(({ path }) => path[0] === field)?.message;
  const errors = {
    title: ruleBroken('title') ?? missingPhrase(typed.title, missing),
    body: (tried || typed.body.trim() !== '' ? ruleBroken('body') : undefined) ?? missingPhrase(typed.body, missing),
    fontSize: ruleBroken('fontSize'),
  };
  const fieldProps = (field: keyof typeof errors) => ({
    value: typed[field],
    error: errors[field],
    onChangeText: (text: string) => {
      run.forgetFailure();
      setTyped((before) => ({ ...before, [field]: text }));
    },
  });

  function createPage(): void {
    setTried(true);
    if (draft.success && !errors.title && !errors.body) run.begin(() => startCreateText(draft.data));
    // The field at fault may be scrolled out of view.
    else toastProblem({ title: 'Fix the field marked in red first' });
  }

  return (
    <ToolFrame title="New text page" run={run} footer={<PushButton title="Create" onPress={createPage} />}>
      <ScrollingBody>
        <Panel>
          <TextField label="Title (optional)" {...fieldProps('title')} />
          <TextField
            label="Body"
            multiline
            placeholder="Type or paste your text"
            style={styles.body}
            {...fieldProps('body')}
          />
        </Panel>
        <Panel style={styles.options}>
          <View style={styles.option}>
            <Words aria-hidden size="label" tone="secondary">
              Page size
            </Words>
            <Segments
              label="Page size"
              choices={PAGE_SIZE_CHOICES}
              value={typed.pageSize}
              onChange={(pageSize) => setTyped({ ...typed, pageSize })}
            />
          </View>
          <View style={[styles.option, styles.narrowOption]}>
            <TextField
              label="Font size"
              help={`${TEXT_FONT_SIZE.min} to ${TEXT_FONT_SIZE.max}`}
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              {...fieldProps('fontSize')}
            />
          </View>
        </Panel>
      </ScrollingBody>
    </ToolFrame>
  );
}

const styles = StyleSheet.create({
  body: { height: 220, paddingTop: 12, textAlignVertical: 'top' },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  option: { flexGrow: 2, flexBasis: 140, gap: 6 },
  narrowOption: { flexGrow: 1, flexBasis: 90 },
});
