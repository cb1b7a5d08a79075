import type { PdfInput, RunOptions, WrittenPdf } from '@/engine/contract';
import { attempt, throwIfCancelled, toPdfError } from '@/platform/errors';
import { fileStorage } from '@/platform/fileStorage';
import { INSTANCE_ID, newId, newScratchPath } from '@/platform/paths';

import { addDocuments, type NewDocument } from '../library/changes';
import type { PdfDocument } from '../library/document';
import { announceChanges, documentById } from '../library/store';
import { createSerialQueue } from '../serialQueue';
import { requireSpaceFor } from '../space';
import { recordJob, useJobs } from './history';
import type { Job } from './job';

export interface ToolInput {
  documentId: string;
  /** Held in memory until the job ends. */
  password?: string;
}

export interface StartedJob {
  id: string;
  /** The job once it is done, failed or cancelled. Never rejects. */
  finished: Promise<Job>;
}

export interface JobContext {
  documents: PdfDocument[];
  /** The same files, as the engine takes them. */
  inputs: PdfInput[];
  options: RunOptions;
  newOutputPath(): string;
}

export interface JobOutput extends WrittenPdf {
  name: string;
  nameSuffix?: string;
}

export interface JobPlan extends Pick<Job, 'type' | 'params'> {
  inputs: readonly ToolInput[];
  estimateBytes(documents: PdfDocument[]): number;
  write(context: JobContext): Promise<JobOutput[]>;
  /** Runs once the outputs are in Files. Its failure does not undo them. */
  afterSaving?(): Promise<void>;
}

interface ActiveJob {
  job: Job;
  controller: AbortController;
  finished: Promise<Job>;
  /** Set when the job is stopped because this input is being deleted. */
  deletedInput?: number;
}

type Ending = Pick<Job, 'status'> & Partial<Job>;

/** The rest of the bar is for moving the outputs into Files. */
const WRITING_SHARE = 0.97;

const activeJobs = new Map<string, ActiveJob>();
const queue = createSerialQueue();

export function enqueueJob(plan: JobPlan): StartedJob {
  const job: Job = {
    id: newId(),
    type: plan.type,
    inputIds: plan.inputs.map((input) => input.documentId),
    params: plan.params,
    status: 'pending',
    outputIds: [],
    error: null,
    failedInput: null,
    startedAt: new Date().toISOString(),
    finishedAt: null,
    instanceId: INSTANCE_ID,
  };
  const controller = new AbortController();
  let ended: Job | undefined;

  async function end(ending: Ending): Promise<Job> {
    const { deletedInput } = active;
    const outcome = ending.status === 'cancelled' && deletedInput !== undefined ? fileDeleted(deletedInput) : ending;
    ended = { ...job, ...outcome, finishedAt: new Date().toISOString() };
    activeJobs.delete(job.id);
    await recordJob(ended);
    return ended;
  }

  void recordJob(job);
  const finished = queue
    .run(controller.signal, async () => void (await end(await run(job, plan, controller.signal))))
    .then(() => ended ?? end({ status: 'cancelled' }));
  const active: ActiveJob = { job, controller, finished };
  activeJobs.set(job.id, active);
  return { id: job.id, finished };
}

function fileDeleted(failedInput: number): Ending {
  return { status: 'failed', error: 'file-deleted', failedInput };
}

async function run(job: Job, plan: JobPlan, signal: AbortSignal): Promise<Ending> {
  useJobs.setState({ progress: 0 });
  await recordJob({ ...job, status: 'running' });

  const documents: PdfDocument[] = [];
  for (const id of job.inputIds) {
    const document = documentById(id);
    if (!document) return fileDeleted(documents.length);
    documents.push(document);
  }
  const inputs = documents.map(({ uri }, index) => ({ path: uri, password: plan.inputs[index].password }));

  const scratchPaths: string[] = [];
  const newOutputPath = () => scratchPaths[scratchPaths.push(newScratchPath()) - 1];
  const onProgress = (fraction: number) => {
    if (!signal.aborted) useJobs.setState({ progress: fraction * WRITING_SHARE });
  };
  try {
    await requireSpaceFor(plan.estimateBytes(documents));
    const written = await plan.write({ documents, inputs, options: { signal, onProgress }, newOutputPath });
    const additions = written.map((output) => toNewDocument(output, job));
    const outputs = await addDocuments(additions, () => throwIfCancelled(signal));
    announceChanges();
    if (plan.afterSaving) await attempt(plan.afterSaving());
    useJobs.setState({ progress: 1 });
    return { status: 'done', outputIds: outputs.map((output) => output.id) };
  } catch (error) {
    await Promise.all(scratchPaths.map((path) => attempt(fileStorage.remove(path))));
    if (signal.aborted) return { status: 'cancelled' };
    const { reason, inputIndex } = toPdfError(error);
    return { status: 'failed', error: reason, failedInput: inputIndex ?? null };
  }
}

function toNewDocument({ path, ...facts }: JobOutput, job: Job): NewDocument {
  const isLocked = job.type === 'lock';
  const origin = job.type === 'createText' ? 'created' : 'output';
  return { ...facts, scratchPath: path, origin, isEncrypted: isLocked, needsPassword: isLocked, sourceJobId: job.id };
}

async function stop(jobs: ActiveJob[]): Promise<void> {
  for (const { controller } of jobs) controller.abort();
  await Promise.all(jobs.map((active) => active.finished));
}

/** For a job that is pending or running. Resolves once its partial output is gone. */
export function cancelJob(id: string): Promise<void> {
  return stop([...activeJobs.values()].filter((active) => active.job.id === id));
}

export function cancelAllJobs(): Promise<void> {
  return stop([...activeJobs.values()]);
}

/** Ends, as "file-deleted", every job that still has to read one of these Documents. */
export function stopJobsUsing(documentIds: readonly string[]): Promise<void> {
  const affected: ActiveJob[] = [];
  for (const active of activeJobs.values()) {
    const position = active.job.inputIds.findIndex((id) => documentIds.includes(id));
    if (position < 0) continue;
    active.deletedInput = position;
    affected.push(active);
  }
  return stop(affected);
}
