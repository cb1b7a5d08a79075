import { create } from 'zustand';

import { JOB_HISTORY_LENGTH } from '@/constants/limits';
import { attempt } from '@/platform/errors';
import { instances } from '@/platform/instances';

import { compareKeys } from '../names';
import { isJobActive, jobTable, type Job } from './job';

interface JobsState {
  /** Newest first. */
  jobs: readonly Job[];
  /** Of the running job, from 0 to 1. */
  progress: number;
}

export const useJobs = create<JobsState>(() => ({ jobs: [], progress: 0 }));

export function useJobById(id: string | undefined): Job | undefined {
  return useJobs((state) => state.jobs.find((job) => job.id === id));
}

/** Shows the job at once. History is a courtesy, so a job goes on even if it cannot be stored. */
export async function recordJob(job: Job): Promise<void> {
  const { jobs } = useJobs.getState();
  const isNew = !jobs.some((each) => each.id === job.id);
  await showJobs(isNew ? [job, ...jobs] : jobs.map((each) => (each.id === job.id ? job : each)), [job]);
}

async function showJobs(jobs: readonly Job[], changed: readonly Job[]): Promise<void> {
  const expired = jobs.filter((job) => !isJobActive(job) && !changed.includes(job)).slice(JOB_HISTORY_LENGTH - 1);
  useJobs.setState({ jobs: jobs.filter((job) => !expired.includes(job)) });
  if (changed.length > 0) await attempt(jobTable.write(changed));
  await attempt(jobTable.remove(expired.map((job) => job.id)));
}

/** Jobs that an earlier launch left unfinished become failed. Those of another open tab are left to it. */
export async function restoreJobs(): Promise<void> {
  const stored = await jobTable.readAll();
  const live = await instances.listLive();
  const finishedAt = new Date().toISOString();
  const interrupted = stored
    .filter((job) => isJobActive(job) && !live.includes(job.instanceId))
    .map((job): Job => ({ ...job, status: 'failed', error: 'interrupted', finishedAt }));
  const jobs = [...interrupted, ...stored.filter((job) => !isJobActive(job))];
  await showJobs(
    jobs.sort((a, b) => compareKeys(b.startedAt, a.startedAt)),
    interrupted,
  );
}

/** Takes finished jobs out of the history, such as an interrupted one that the user has seen. */
export async function dismissJobs(ids: readonly string[]): Promise<void> {
  const { jobs } = useJobs.getState();
  const dismissed = jobs.filter((job) => ids.includes(job.id) && !isJobActive(job));
  useJobs.setState({ jobs: jobs.filter((job) => !dismissed.includes(job)) });
  await attempt(jobTable.remove(dismissed.map((job) => job.id)));
}
