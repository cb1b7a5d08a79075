import * as z from 'zod/mini';

import type { PdfErrorReason } from '@/engine/errors';

import { openTable } from '../records';

export type JobFailure = PdfErrorReason | 'interrupted' | 'file-deleted';

const ids = z.array(z.string());

/** `params` names its fields one by one, so that neither a password nor typed text can be stored in it. */
const jobSchema = z.object({
  id: z.string(),
  type: z.enum(['merge', 'split', 'extract', 'deletePages', 'lock', 'unlock', 'createText']),
  inputIds: ids,
  params: z.partial(
    z.object({
      everyN: z.int(),
      ranges: z.array(z.tuple([z.int(), z.int()])),
      pages: z.array(z.int()),
      keepOriginal: z.boolean(),
    }),
  ),
  status: z.enum(['pending', 'running', 'done', 'failed', 'cancelled']),
  outputIds: ids,
  error: z.nullable(z.custom<JobFailure>((value) => typeof value === 'string')),
  /** The position in `inputIds` of the file at fault, where one is. */
  failedInput: z.nullable(z.int()),
  startedAt: z.iso.datetime(),
  finishedAt: z.nullable(z.iso.datetime()),
  /** The launch or browser tab that runs it. */
  instanceId: z.string(),
});

export type Job = Readonly<z.infer<typeof jobSchema>>;

export const jobTable = openTable<Job>('job', jobSchema, (job) => job.id);

export function isJobActive(job: Job): boolean {
  return job.status === 'pending' || job.status === 'running';
}
