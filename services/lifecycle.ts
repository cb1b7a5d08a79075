import { attempt } from '@/platform/errors';
import { fileStorage } from '@/platform/fileStorage';
import { instances } from '@/platform/instances';
import { DOCUMENTS_FOLDER, SCRATCH_FOLDER, SCRATCH_ROOT } from '@/platform/paths';

import { cancelAllImports, dismissImports } from './importing/queue';
import { dismissJobs, restoreJobs, useJobs } from './jobs/history';
import { jobTable } from './jobs/job';
import { cancelAllJobs, stopJobsUsing } from './jobs/queue';
import { eraseDocuments } from './library/changes';
import { documentTable } from './library/document';
import { reconcileLibrary, restoreLibrary } from './library/recovery';
import { allDocuments } from './library/store';
import { restoreSettings } from './settings';

let recovery = Promise.resolve();

/**
 * Call once, before the first screen. Resolves when the library can be shown; recovery goes on behind it.
 * Rejects only if the app has no file storage at all.
 */
export async function startServices(): Promise<void> {
  await Promise.all([
    fileStorage.prepareFolder(DOCUMENTS_FOLDER),
    fileStorage.prepareFolder(SCRATCH_FOLDER),
    // With an unreadable index the app still opens, and recovery lists the stored files again.
    attempt(restoreLibrary()),
    attempt(restoreSettings()),
    attempt(restoreJobs()),
  ]);
  recovery = Promise.all([attempt(reconcileLibrary()), attempt(clearAbandonedScratch())]).then(() => undefined);
}

/** Resolves once what an earlier launch left unfinished has been put right. */
export function whenRecovered(): Promise<void> {
  return recovery;
}

async function clearAbandonedScratch(): Promise<void> {
  // Listed first: a tab that opens in between is then either not listed or known to be live.
  const folders = await fileStorage.list(SCRATCH_ROOT);
  const live = await instances.listLive();
  for (const folder of folders) {
    if (!live.includes(folder)) await fileStorage.remove(`${SCRATCH_ROOT}/${folder}`);
  }
}

/** Removes the files and their rows. Rejects with a PdfError if one cannot be removed, and that one stays listed. */
export async function deleteDocuments(ids: readonly string[]): Promise<void> {
  await stopJobsUsing(ids);
  await eraseDocuments(ids);
}

/** "Clear all files": every Document, scratch file, thumbnail, import row and job. Settings stay. */
export async function eraseEverything(): Promise<void> {
  await Promise.all([cancelAllImports(), cancelAllJobs(), recovery]);
  await dismissImports();
  await eraseDocuments(allDocuments().map((document) => document.id));
  await instances.runExclusively(async () => {
    // What remains had no readable row.
    await emptyFolder(DOCUMENTS_FOLDER);
    await documentTable.removeAll();
  });
  await emptyFolder(SCRATCH_FOLDER);
  await clearAbandonedScratch();
  await dismissJobs(useJobs.getState().jobs.map((job) => job.id));
  await jobTable.removeAll();
}

async function emptyFolder(path: string): Promise<void> {
  for (const name of await fileStorage.list(path)) await fileStorage.remove(`${path}/${name}`);
}
