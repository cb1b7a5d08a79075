import type { PdfEngine, PdfInput, TextPdfDraft } from '@/engine/contract';
import { PdfError } from '@/engine/errors';
import { pdfEngine } from '@/platform/pdfEngine';

import { eraseDocuments } from '../library/changes';
import type { PdfDocument } from '../library/document';
import { cleanName, timeStamp } from '../names';
import { enqueueJob, type JobContext, type JobOutput, type StartedJob, type ToolInput } from './queue';

/** First and last page, numbered from 1. */
export type PageSpan = [first: number, last: number];
export type SplitRule = { everyN: number } | { ranges: PageSpan[] };

/** The subset font and the page tree, before any text. */
const TEXT_OVERHEAD_BYTES = 100_000;

const totalSize = (documents: PdfDocument[]) => documents.reduce((sum, document) => sum + document.sizeBytes, 0);
const pagesOf = ([first, last]: PageSpan) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const ascending = (pages: readonly number[]) => [...new Set(pages)].sort((a, b) => a - b);

function sizeOfPages({ sizeBytes, pageCount }: PdfDocument, pages: number): number {
  return pageCount === null ? sizeBytes : (sizeBytes * pages) / pageCount;
}

export function startMerge(inputs: readonly ToolInput[], name: string): StartedJob {
  return enqueueJob({
    type: 'merge',
    inputs,
    params: {},
    estimateBytes: totalSize,
    write: async (job) => [
      { ...(await pdfEngine.merge(job.inputs, job.newOutputPath(), job.options)), name: cleanName(name) },
    ],
  });
}

async function writeParts(job: JobContext, parts: number[][], suffixOf: (part: number) => string) {
  const targets = parts.map((pages) => ({ path: job.newOutputPath(), pages }));
  const written = await pdfEngine.pickPages(job.inputs[0], targets, job.options);
  return written.map((pdf, index): JobOutput => ({
    ...pdf,
    name: job.documents[0].name,
    nameSuffix: suffixOf(index + 1),
  }));
}

async function spansOf(rule: SplitRule, document: PdfDocument, input: PdfInput): Promise<PageSpan[]> {
  if ('ranges' in rule) return rule.ranges;
  const pageCount = document.pageCount ?? (await pdfEngine.inspect(input)).pageCount;
  if (pageCount === null) throw new PdfError('password-missing');
  const { everyN } = rule;
  if (!Number.isInteger(everyN) || everyN < 1 || everyN >= pageCount) throw new PdfError('page-out-of-range');
  return Array.from({ length: Math.ceil(pageCount / everyN) }, (_, part) => [
    part * everyN + 1,
    Math.min((part + 1) * everyN, pageCount),
  ]);
}

/** Outputs are named "<name>_part<k>". */
export function startSplit(input: ToolInput, rule: SplitRule): StartedJob {
  return enqueueJob({
    type: 'split',
    inputs: [input],
    params: 'ranges' in rule ? { ranges: rule.ranges } : { everyN: rule.everyN },
    estimateBytes: ([document]) =>
      'ranges' in rule ? sizeOfPages(document, rule.ranges.flatMap(pagesOf).length) : document.sizeBytes,
    write: async (job) => {
      const spans = await spansOf(rule, job.documents[0], job.inputs[0]);
      return writeParts(job, spans.map(pagesOf), (part) => `_part${part}`);
    },
  });
}

/** One output, "<name>_pages", with the pages in the order of the source. */
export function startExtract(input: ToolInput, chosenPages: readonly number[]): StartedJob {
  const pages = ascending(chosenPages);
  return enqueueJob({
    type: 'extract',
    inputs: [input],
    params: { pages },
    estimateBytes: ([document]) => sizeOfPages(document, pages.length),
    write: (job) => writeParts(job, [pages], () => '_pages'),
  });
}

/** One output, "<name>_edited". Pass as `keepOriginal` what the confirmation told the user. */
export function startDeletePages(input: ToolInput, chosenPages: readonly number[], keepOriginal: boolean): StartedJob {
  const pages = ascending(chosenPages);
  return enqueueJob({
    type: 'deletePages',
    inputs: [input],
    params: { pages, keepOriginal },
    estimateBytes: ([document]) => sizeOfPages(document, (document.pageCount ?? 0) - pages.length),
    write: async (job) => {
      const written = await pdfEngine.deletePages(job.inputs[0], pages, job.newOutputPath(), job.options);
      if (!keepOriginal) {
        const readBack = await pdfEngine.inspect({ path: written.path }, { signal: job.options.signal });
        if (readBack.pageCount !== written.pageCount) throw new PdfError('damaged');
      }
      return [{ ...written, name: job.documents[0].name, nameSuffix: '_edited' }];
    },
    afterSaving: keepOriginal ? undefined : () => eraseDocuments([input.documentId]),
  });
}

function startWholeCopy(type: 'lock' | 'unlock', input: ToolInput, write: PdfEngine['decrypt']): StartedJob {
  return enqueueJob({
    type,
    inputs: [input],
    params: {},
    estimateBytes: totalSize,
    write: async (job) => {
      const written = await write(job.inputs[0], job.newOutputPath(), job.options);
      return [{ ...written, name: job.documents[0].name, nameSuffix: `_${type}ed` }];
    },
  });
}

/** One output, "<name>_locked". */
export function startLock(input: ToolInput, newPassword: string): StartedJob {
  return startWholeCopy('lock', input, (source, ...target) => pdfEngine.encrypt(source, newPassword, ...target));
}

/** One output, "<name>_unlocked". A file that is only restricted takes its owner password. */
export function startUnlock(input: ToolInput): StartedJob {
  return startWholeCopy('unlock', input, (...args) => pdfEngine.decrypt(...args));
}

/** One Document, named after the title, or else "Text_YYYYMMDD_HHmm". */
export function startCreateText(draft: TextPdfDraft): StartedJob {
  return enqueueJob({
    type: 'createText',
    inputs: [],
    params: {},
    estimateBytes: () => TEXT_OVERHEAD_BYTES + 4 * draft.body.length,
    write: async (job) => {
      const written = await pdfEngine.createText(draft, job.newOutputPath(), job.options);
      return [{ ...written, name: cleanName(draft.title.trim() || `Text_${timeStamp(new Date())}`) }];
    },
  });
}

/** The characters that a text page cannot show, each once. */
export function findMissingCharacters(text: string): Promise<string[]> {
  return pdfEngine.findMissingCharacters(text);
}
