import { AccessibilityInfo } from 'react-native';

import { presentOverlay } from '@/components/overlay';
import { toastDone, toastProblem } from '@/components/toasts';
import {
  dismissImports,
  importFiles,
  pickDeviceFiles,
  pickDeviceFolder,
  summarizeImports,
  useImports,
  type IncomingFile,
  type PdfDocument,
  type PickOutcome,
} from '@/services';

import { FilesChooser } from './FilesChooser';
import { FolderReview } from './FolderReview';
import { isTrayInView } from './ImportTray';
import { importHeadline } from './importWording';
import { SourceSheet, type PdfSource } from './SourceSheet';

/** Gets Documents in the order chosen, never none. It is called again if a retry brings in a late one. */
export type DocumentReceiver = (documents: PdfDocument[]) => void;

interface DocumentRequest {
  many: boolean;
  /** Left out, the source sheet asks. */
  from?: PdfSource;
}

function announceOutcome(): void {
  const { rows } = useImports.getState();
  const { total, remaining, failed } = summarizeImports(rows);
  if (total === 0 || remaining > 0) return;
  const title = importHeadline(rows);
  if (isTrayInView()) AccessibilityInfo.announceForAccessibility(title);
  else if (failed > 0) toastProblem({ title, detail: 'The details are in Files.' });
  else toastDone(title);
}

/** Every way in ends here. */
export async function bringIn(files: readonly IncomingFile[], receive?: DocumentReceiver): Promise<void> {
  if (files.length === 0) return;
  // A pick joins an import that is under way, and otherwise starts a fresh tally.
  if (summarizeImports(useImports.getState().rows).remaining === 0) void dismissImports();
  const documents = await importFiles(files, { onLateDocument: (late) => receive?.([late]) });
  announceOutcome();
  if (documents.length > 0) receive?.(documents);
}

function pickedValue<Value>(outcome: PickOutcome<Value>): Value | undefined {
  if (outcome.kind === 'failed') toastProblem({ title: "The picker couldn't be opened", detail: 'Please try again.' });
  return outcome.kind === 'picked' ? outcome.value : undefined;
}

async function reviewedFolderFiles(): Promise<IncomingFile[] | undefined> {
  const folder = pickedValue(await pickDeviceFolder());
  return (
    folder &&
    presentOverlay<IncomingFile[]>((answer, dismiss) => (
      <FolderReview folder={folder} onChosen={answer} onDismiss={dismiss} />
    ))
  );
}

/** The one way for a screen to get PDFs. Backing out at any step changes nothing. Call it straight from the tap. */
export async function requestDocuments({ many, from }: DocumentRequest, receive?: DocumentReceiver): Promise<void> {
  const source =
    from ??
    (await presentOverlay<PdfSource>((answer, dismiss) => <SourceSheet onChosen={answer} onDismiss={dismiss} />));

  if (source === 'device') await bringIn(pickedValue(await pickDeviceFiles({ multiple: many })) ?? [], receive);
  if (source === 'folder') await bringIn((await reviewedFolderFiles()) ?? [], receive);
  if (source === 'files') {
    const documents = await presentOverlay<PdfDocument[]>((answer, dismiss) => (
      <FilesChooser many={many} onChosen={answer} onDismiss={dismiss} />
    ));
    if (documents?.length) receive?.(documents);
  }
}
