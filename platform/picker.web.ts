import { incomingFile, incomingIfPdf } from './browser/incoming';
import type { Picker } from './contracts';
import { createDoubleTapGuard, PDF_MIME_TYPE } from './picking';

const guard = createDoubleTapGuard(500);

function openDialog(options: {
  multiple?: boolean;
  accept?: string;
  webkitdirectory?: boolean;
}): Promise<File[] | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true }, options);
  // Safari drops the answer of an input that is not in the page.
  document.body.append(input);
  return new Promise<File[] | null>((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

export const picker: Picker = {
  async chooseFiles(multiple) {
    const files = await guard(() => openDialog({ multiple, accept: PDF_MIME_TYPE }));
    return files?.length ? files.map((file) => incomingFile(file)) : null;
  },

  async chooseFolder() {
    const files = await guard(() => openDialog({ webkitdirectory: true }));
    if (!files) return null;
    const stepsOf = (file: File) => file.webkitRelativePath.split('/');
    const found = await Promise.all(files.map((file) => incomingIfPdf(file, stepsOf(file).slice(1, -1).join('/'))));
    return { name: files.length > 0 ? stepsOf(files[0])[0] : '', files: found.flat(), skippedFolders: 0 };
  },
};
