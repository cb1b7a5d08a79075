import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useRoutes } from '@/hooks/useRoutes';
import { dismissJobs, useJobById, type Job, type JobFailure, type StartedJob } from '@/services';

import { jobProblem } from '../problems';
import { toastDone, toastProblem } from '../toasts';
import { JOB_LOOKS } from './jobLooks';

export interface ToolRun {
  /** From the tap until the screen is left, or the job fails or is cancelled. */
  job?: Job;
  failed?: Job & { error: JobFailure };
  begin: (start: () => StartedJob) => void;
  forgetFailure: () => void;
}

/** Runs a screen's job and then leads to Result. If the user leaves first, the job goes on and shows on Tools. */
export function useToolRun(afterDone?: (job: Job) => void): ToolRun {
  const navigation = useRoutes();
  const isFocused = useIsFocused();
  const [jobId, setJobId] = useState<string>();
  const [failed, setFailed] = useState<ToolRun['failed']>();
  const job = useJobById(jobId);
  // A second tap can arrive before the button is redrawn.
  const underWay = useRef(false);
  const mounted = useRef(false);
  const movedOn = useRef(false);

  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  const moveOn = useEffectEvent((done: Job) => {
    movedOn.current = true;
    if (afterDone) afterDone(done);
    else navigation.replace('Result', { jobId: done.id });
  });
  useEffect(() => {
    if (isFocused && job?.status === 'done') moveOn(job);
  }, [isFocused, job]);

  function conclude(ended: Job): void {
    const { status, error, type } = ended;
    if (movedOn.current) return;
    if (!mounted.current) {
      if (status === 'done') toastDone(JOB_LOOKS[type].done);
      else if (error) toastProblem(jobProblem(error));
    } else if (status !== 'done') {
      underWay.current = false;
      setJobId(undefined);
      if (!error) return toastDone('Cancelled. Nothing was saved');
      setFailed({ ...ended, error });
      // It has been seen here, so Tools need not report it again.
      void dismissJobs([ended.id]);
    }
  }

  function begin(start: () => StartedJob): void {
    if (underWay.current) return;
    underWay.current = true;
    Keyboard.dismiss();
    const { id, finished } = start();
    setFailed(undefined);
    setJobId(id);
    void finished.then(conclude);
  }

  const forgetFailure = useCallback(() => setFailed(undefined), []);
  return { job, failed, begin, forgetFailure };
}
