import type { StackNavigation } from '@/hooks/useRoutes';
import { deleteDocuments, shareDocument, type PdfDocument } from '@/services';

import { askToProceed, presentMenu, presentOverlay, type MenuEntry } from '../overlay';
import { counted, factsPhrase } from '../phrases';
import { storageProblem } from '../problems';
import { toastDone, toastProblem } from '../toasts';
import { openTool, TOOL_CATALOG, TOOL_ROUTES } from '../toolCatalog';
import { RenameDialog } from './RenameDialog';

export function previewDocument(navigation: StackNavigation, document: PdfDocument): void {
  navigation.navigate('Preview', { documentId: document.id });
}

export async function offerToShare(document: PdfDocument): Promise<void> {
  try {
    const outcome = await shareDocument(document);
    if (outcome === 'downloaded') toastDone('Saved to your downloads');
    if (outcome === 'unavailable') toastProblem({ title: 'Sharing is not available on this device' });
  } catch (error) {
    toastProblem(storageProblem("The file couldn't be shared", error));
  }
}

function askForName(document: PdfDocument): void {
  void presentOverlay((_answer, dismiss) => <RenameDialog document={document} onClose={dismiss} />);
}

/** Resolves to whether the files are gone. */
export async function askToDelete(documents: readonly PdfDocument[]): Promise<boolean> {
  const files = counted(documents.length, 'file');
  const subject = documents.length === 1 ? `“${documents[0].name}”` : 'They';
  const agreed = await askToProceed({
    title: documents.length === 1 ? 'Delete this file?' : `Delete ${files}?`,
    detail: `${subject} will be removed from Pagefold. This can't be undone.`,
    proceed: 'Delete',
  });
  if (!agreed) return false;
  try {
    await deleteDocuments(documents.map((document) => document.id));
    toastDone(`Deleted ${files}`);
    return true;
  } catch (error) {
    toastProblem(storageProblem("A file couldn't be deleted", error));
    return false;
  }
}

/** Preview, Share and Rename. */
export function everydayEntries(navigation: StackNavigation, document: PdfDocument): MenuEntry[] {
  return [
    { title: 'Preview', glyph: 'eye-outline', act: () => previewDocument(navigation, document) },
    { title: 'Share', glyph: 'share-outline', act: () => offerToShare(document) },
    { title: 'Rename', glyph: 'pencil-outline', act: () => askForName(document) },
  ];
}

/** Every tool for one file; for several, only Merge. */
export function toolEntries(navigation: StackNavigation, documents: readonly PdfDocument[]): MenuEntry[] {
  const ids = documents.map((document) => document.id);
  return TOOL_ROUTES.filter((tool) => ids.length === 1 || tool === 'Merge').map((tool) => ({
    title: TOOL_CATALOG[tool].useIn,
    glyph: TOOL_CATALOG[tool].glyph,
    act: () => openTool(navigation, tool, ids),
  }));
}

export function presentDocumentMenu(navigation: StackNavigation, document: PdfDocument): void {
  presentMenu({ title: document.name, subtitle: factsPhrase(document) }, [
    everydayEntries(navigation, document),
    toolEntries(navigation, [document]),
    [{ title: 'Delete', glyph: 'trash-outline', destructive: true, act: () => askToDelete([document]) }],
  ]);
}
