import type { PdfInput, RunOptions, WrittenPdf } from '@/engine/contract';
import { attempt, toPdfError } from '@/platform/errors';
import { fileStorage } from '@/platform/fileStorage';
import { INSTANCE_ID, newId, newScratchPath } from '@/platform/paths';

import { addDocuments, type NewDocument } from '../library/changes';
import type { PdfDocument } from '../library/document';
import { allDocuments, announceChanges, documentById } from '../library/store';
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
  inputIds: readonly string[];
  /** Resolves once the partial output is gone. */
  stop(ending: Ending): Promise<void>;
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
  let hasEnded = false;
  let finish: (ended: Job) => void;
  const finished = new Promise<Job>((resolve) => (finish = resolve));

  async function end(ending: Ending): Promise<void> {
    if (hasEnded) return;
    hasEnded = true;
    const ended = { ...job, ...ending, finishedAt: new Date().toISOString() };
    await recordJob(ended);
    finish(ended);
  }

  void recordJob(job);
  const tidied = queue
    .run(controller.signal, async () => end(await run(job, plan, controller.signal)))
    .finally(() => activeJobs.delete(job.id));

  // The user is told at once, since removing thousands of parts takes a while. Outputs that are in Files stay.
  async function stop(ending: Ending): Promise<void> {
    controller.abort();
    if (!allDocuments().some((document) => document.sourceJobId === job.id)) await end(ending);
    await tidied;
  }
  activeJobs.set(job.id, { inputIds: job.inputIds, stop });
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
    const outputs = await addDocuments(additions, signal);
    announceChanges();
    if (plan.afterSaving) await attempt(plan.afterSaving());
    useJobs.setState({ progress: 1 });
    return { status: 'done', outputIds: outputs.map((output) => output.id) };
  } catch (error) {
    await Promise.all(scratchPaths.map((path) => attempt(fileStorage.remove(path))));
    const { reason, inputIndex } = toPdfError(error);
    return { status: 'failed', error: reason, failedInput: inputIndex ?? null };
  }
}

function toNewDocument({ path, ...facts }: JobOutput, job: Job): NewDocument {
  const isLocked = job.type === 'lock';
  const origin = job.type === 'createText' ? 'created' : 'output';
  return { ...facts, scratchPath: path, origin, isEncrypted: isLocked, needsPassword: isLocked, sourceJobId: job.id };
}

/** For a job that is pending or running. Resolves once its partial output is gone. */
export async function cancelJob(id: string): Promise<void> {
  await activeJobs.get(id)?.stop({ status: 'cancelled' });
}

export async function cancelAllJobs(): Promise<void> {
  await Promise.all(Array.from(activeJobs.keys(), cancelJob));
}

/** Ends, as "file-deleted", every job that still has to read one of these Documents. */
export async function stopJobsUsing(documentIds: readonly string[]): Promise<void> {
  const deleted = new Set(documentIds);
  const stops = Array.from(activeJobs.values(), ({ inputIds, stop }) => {
    const position = inputIds.findIndex((id) => deleted.has(id));
    return position < 0 ? undefined : stop(fileDeleted(position));
  });
  await Promise.all(stops);
}
