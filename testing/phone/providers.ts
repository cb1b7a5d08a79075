import { randomUUID } from 'node:crypto';

import { codedError, device, toFileUri, type OfferedFile, type OfferedFolder, type PickerAnswer } from './device';

const isIos = process.env.EXPO_OS === 'ios';
const DOWNLOADS = 'content://com.android.providers.downloads.documents';

export const sizeClaimedBy = (file: OfferedFile): number | null =>
  file.claimedSize === undefined ? file.bytes.length : file.claimedSize;

/** iOS makes a temporary copy, under a name that a file can have. Android grants a URI that ends in an id. */
export function offer(file: OfferedFile, via: 'picker' | 'open-with'): { uri: string; name: string | null } {
  if (!isIos) {
    const id = device.content.size;
    const uri = via === 'picker' ? `${DOWNLOADS}/document/msf%3A${id}` : `content://com.example.mail/attachment/${id}`;
    device.content.set(uri, file);
    return { uri, name: file.name };
  }
  const inbox = via === 'picker' ? `tmp/${randomUUID()}/app.pagefold-Inbox` : 'Documents/Inbox';
  const name = (file.name || 'file').replace(/\//g, ':');
  const path = `${device.container}/${inbox}/${name}`;
  if (!file.isUnreadable) device.disk.place(path, file.bytes);
  return { uri: toFileUri(path), name };
}

/** The folder is called "Scans". */
export function offerFolder(folder: OfferedFolder, hasOpaqueIds = false): string {
  if (isIos) {
    device.disk.makeFolders('/shared/Scans');
    for (const [path, bytes] of Object.entries(folder)) {
      if (bytes) device.disk.place(`/shared/Scans/${path}`, bytes);
      else device.disk.makeFolders(`/shared/Scans/${path}.forbidden`);
    }
    return 'file:///shared/Scans/';
  }
  const tree = `${hasOpaqueIds ? DOWNLOADS : 'content://com.android.externalstorage.documents'}/tree/primary%3AScans`;
  device.content.set(tree, { name: 'Scans', bytes: new Uint8Array(), children: [] });
  for (const [path, bytes] of Object.entries(folder)) {
    let parent = tree;
    path.split('/').forEach((name, depth, steps) => {
      const id = `primary:Scans/${steps.slice(0, depth + 1).join('/')}`;
      const uri = `${tree}/document/${hasOpaqueIds ? Buffer.from(id).toString('hex') : encodeURIComponent(id)}`;
      const isLast = depth === steps.length - 1;
      if (!device.content.has(uri)) {
        const entry = isLast && bytes ? { bytes } : { bytes: new Uint8Array(), children: [], isUnreadable: isLast };
        device.content.set(uri, { name, ...entry });
        device.content.get(parent)?.children?.push(uri);
      }
      parent = uri;
    });
  }
  return tree;
}

/** Each native picker module remembers its open pick, and refuses another until that one is answered. */
export function createSystemPicker(): () => Promise<Exclude<PickerAnswer, 'reject' | 'never'>> {
  let isOpen = false;
  let answers = device.pickerAnswers;
  return async () => {
    // A reset device has a new list, and no picker open.
    if (isOpen && answers === device.pickerAnswers) throw codedError('ERR_PICKING_IN_PROGRESS');
    answers = device.pickerAnswers;
    isOpen = true;
    device.pickersOpened++;
    const answer = await (answers.shift() ?? 'cancel');
    if (answer === 'never') return new Promise(() => undefined);
    isOpen = false;
    if (answer === 'reject') throw codedError('ERR_FAILED_TO_READ_DOCUMENT');
    return answer;
  };
}
