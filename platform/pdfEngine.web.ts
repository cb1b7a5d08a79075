import type { PdfEngine } from '@/engine/contract';

import { callJobWorker, callQuickWorker } from './browser/workers';

export const pdfEngine: PdfEngine = {
  inspect: (input, options) => callQuickWorker('inspect', [input], options),
  findMissingCharacters: (text) => callQuickWorker('findMissingCharacters', [text]),
  merge: (inputs, path, options) => callJobWorker('merge', [inputs, path], options),
  pickPages: (input, parts, options) => callJobWorker('pickPages', [input, parts], options),
  deletePages: (input, pages, path, options) => callJobWorker('deletePages', [input, pages, path], options),
  createText: (draft, path, options) => callJobWorker('createText', [draft, path], options),
  encrypt: (input, newPassword, path, options) => callJobWorker('encrypt', [input, newPassword, path], options),
  decrypt: (input, path, options) => callJobWorker('decrypt', [input, path], options),
  copyForViewing: (input, path, options) => callJobWorker('copyForViewing', [input, path], options),
};
