export type { TextPdfDraft } from '@/engine/contract';
export { PdfError, type PdfErrorReason } from '@/engine/errors';
export type { FolderContents, IncomingFile, ShareOutcome } from '@/platform/contracts';

export {
  cancelAllImports,
  cancelImport,
  dismissImports,
  importCopy,
  importFiles,
  retryImport,
  useImports,
} from './importing/queue';
export { isUnderWay, summarizeImports, type ImportRow, type ImportState, type ImportSummary } from './importing/rows';
export { pickDeviceFiles, pickDeviceFolder, watchArrivals, type PickOutcome } from './importing/sources';
export { dismissJobs, useJobById, useJobs } from './jobs/history';
export { isJobActive, type Job, type JobFailure } from './jobs/job';
export { cancelJob, type StartedJob, type ToolInput } from './jobs/queue';
export {
  findMissingCharacters,
  startCreateText,
  startDeletePages,
  startExtract,
  startLock,
  startMerge,
  startSplit,
  startUnlock,
  type PageSpan,
  type SplitRule,
} from './jobs/tools';
export { renameDocument } from './library/changes';
export type { PdfDocument } from './library/document';
export { queryDocuments, recentOutputs, type LibraryQuery, type OriginFilter } from './library/query';
export { allDocuments, documentById, useAllDocuments, useDocumentById } from './library/store';
export { deleteDocuments, eraseEverything, startServices, whenRecovered } from './lifecycle';
export { cleanName, defaultMergeName } from './names';
export { checkPassword, type PasswordCheck } from './passwords';
export { updateSettings, useSettings, type Settings, type SortBy } from './settings';
export { shareDocument } from './sharing';
