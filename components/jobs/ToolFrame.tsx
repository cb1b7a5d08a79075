import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeyboardOpen } from '@/hooks/useKeyboard';
import { useRoutes } from '@/hooks/useRoutes';
import { documentById } from '@/services';

import { Frame, Masthead } from '../Frame';
import { Notice } from '../Notice';
import { jobProblem } from '../problems';
import { onlyOnWeb } from '../webProps';
import { JobMeter } from './JobMeter';
import type { ToolRun } from './useToolRun';

export interface ToolShell {
  title: string;
  run: ToolRun;
  dock?: ReactNode;
}

interface ToolFrameProps extends ToolShell {
  subtitle?: string;
  /** The main button, and whatever must be read before it is pressed. */
  footer?: ReactNode;
  /** The form shows the job's failure beside one of its fields. */
  failureShown?: boolean;
  children: ReactNode;
}

function FailureNotice({ failed }: { failed: NonNullable<ToolRun['failed']> }): ReactElement {
  const { title, detail } = jobProblem(failed.error);
  const culprit = failed.failedInput === null ? undefined : documentById(failed.inputIds[failed.failedInput]);
  return <Notice tone="error" title={title} detail={culprit ? `${culprit.name}: ${detail}` : detail} />;
}

/** A tool's screen. While its job runs, progress takes the button's place and the form is frozen. */
export function ToolFrame({
  title,
  subtitle,
  run,
  dock,
  footer,
  failureShown,
  children,
}: ToolFrameProps): ReactElement {
  const navigation = useRoutes();
  const keyboardOpen = useKeyboardOpen();
  const { job, failed } = run;
  const idleFooter = footer && (
    <>
      {failed && !failureShown && <FailureNotice failed={failed} />}
      {footer}
    </>
  );

  return (
    <Frame
      header={<Masthead title={title} subtitle={subtitle} onBack={() => navigation.goBack()} />}
      dock={!keyboardOpen && dock}
      footer={job ? <JobMeter job={job} /> : idleFooter}
    >
      <View
        collapsable={false}
        aria-hidden={job !== undefined}
        style={[styles.form, job && styles.frozen]}
        {...onlyOnWeb({ inert: job !== undefined })}
      >
        {children}
      </View>
    </Frame>
  );
}

/** Said before any tool turns a locked input into an output that is not. */
export function UnlockedOutputNotice({ output }: { output: string }): ReactElement {
  return <Notice tone="warning" detail={`${output} will be saved unencrypted, with no password.`} />;
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  frozen: { opacity: 0.5, pointerEvents: 'none' },
});
