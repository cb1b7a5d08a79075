import type { PDFDocumentLoadingTask, PDFDocumentProxy, PDFPageProxy, PDFWorker } from 'pdfjs-dist';

import { attempt } from '../errors';
import { passwordForms } from '../viewing';
import { decodeBase64 } from './base64';
import { fileAt, readSlice } from './opfs';
import { packed, startWorker, type Pdfjs } from './runtime';

export interface OpenPdf {
  withDocument<T>(work: (document: PDFDocumentProxy) => Promise<T> | T): Promise<T>;
  withPage<T>(pageNumber: number, work: (page: PDFPageProxy) => Promise<T> | T): Promise<T>;
  close(): void;
}

/** pdf.js keeps every range that it has read, so the file is opened afresh after this much. */
const READ_BUDGET_BYTES = 64 * 1024 * 1024;
const MAX_CANVAS_PIXELS = 16_000_000;

let library: Promise<{ pdfjs: Pdfjs; worker: PDFWorker }> | undefined;

async function loadLibrary() {
  const pdfjs = await packed().loadPdfjs();
  const port = startWorker(packed().pdfjsWorkerSource);
  // Its warnings can quote from the file.
  return { pdfjs, worker: pdfjs.PDFWorker.create({ port, verbosity: pdfjs.VerbosityLevel.ERRORS }) };
}

class PackedDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return decodeBase64(packed().pdfjsData[filename]);
  }
}

/** One opening of the file by pdf.js. */
interface Opening {
  task: Promise<PDFDocumentLoadingTask>;
  /** Rejects if the file stops being readable, which pdf.js has no way to be told. */
  readFailure: Promise<never>;
  bytesRead: number;
  users: number;
}

function beginOpening(path: string, password?: string): Opening {
  let fail: (error: unknown) => void;
  const readFailure = new Promise<never>((_resolve, reject) => (fail = reject));
  void attempt(readFailure);

  async function load(): Promise<PDFDocumentLoadingTask> {
    const [{ pdfjs, worker }, file] = await Promise.all([(library ??= loadLibrary()), fileAt(path)]);
    const range = new pdfjs.PDFDataRangeTransport(file.size, null);
    range.requestDataRange = (begin, end) => {
      opening.bytesRead += end - begin;
      void attempt(readSlice(file, begin, end - begin).then((bytes) => range.onDataRange(begin, bytes), fail));
    };
    const forms = passwordForms(password);
    const task = pdfjs.getDocument({
      range,
      worker,
      password: forms.shift(),
      disableAutoFetch: true,
      disableStream: true,
      isEvalSupported: false,
      useWorkerFetch: false,
      BinaryDataFactory: PackedDataFactory,
      verbosity: pdfjs.VerbosityLevel.ERRORS,
    });
    task.onPassword = (answer: (next: string | Error) => void) => answer(forms.shift() ?? new Error('Wrong password'));
    // What opening itself reads would only be read again, so it does not count against the budget.
    void attempt(task.promise.then(() => (opening.bytesRead = 0)));
    return task;
  }

  const opening: Opening = { task: load(), readFailure, bytesRead: 0, users: 0 };
  return opening;
}

/** Reads the stored file in ranges, as pages ask for them. */
export function openPdf(path: string, password?: string): OpenPdf {
  let current: Opening | undefined;
  let isClosed = false;

  function retireIfUnused(opening: Opening): void {
    if (opening !== current && opening.users === 0) void attempt(opening.task.then((task) => task.destroy()));
  }

  const withDocument: OpenPdf['withDocument'] = async (work) => {
    if (isClosed) throw new Error('The file is closed');
    const opening = (current ??= beginOpening(path, password));
    opening.users++;
    try {
      const opened = opening.task.then((task) => task.promise);
      return await Promise.race([opened.then(work), opening.readFailure]);
    } finally {
      opening.users--;
      if (opening === current && opening.bytesRead > READ_BUDGET_BYTES) current = undefined;
      retireIfUnused(opening);
    }
  };

  return {
    withDocument,
    withPage: (pageNumber, work) =>
      withDocument(async (document) => {
        const page = await document.getPage(pageNumber);
        try {
          return await work(page);
        } finally {
          page.cleanup();
        }
      }),
    close() {
      const opening = current;
      isClosed = true;
      current = undefined;
      if (opening) retireIfUnused(opening);
    },
  };
}

/** Draws the page as large as fits a box given in CSS pixels. Rejects if `signal` aborts. */
export async function drawPage(
  page: PDFPageProxy,
  box: { width: number; height: number },
  signal: AbortSignal,
): Promise<HTMLCanvasElement> {
  signal.throwIfAborted();
  const { width, height } = page.getViewport({ scale: 1 });
  const wanted = Math.min(box.width / width, box.height / height) * window.devicePixelRatio;
  const viewport = page.getViewport({ scale: Math.min(wanted, Math.sqrt(MAX_CANVAS_PIXELS / (width * height))) });
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(viewport.width));
  canvas.height = Math.max(1, Math.round(viewport.height));
  const task = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => task.cancel());
  await task.promise;
  return canvas;
}
