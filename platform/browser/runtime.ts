export type Pdfjs = typeof import('pdfjs-dist');

/**
 * What scripts/build-runtime.mjs packs into runtime.js. It is one script of the page, so the page has not loaded
 * until all of it is here, and nothing needs the network after that.
 */
interface PackedRuntime {
  engineWorkerSource: string;
  pdfjsWorkerSource: string;
  /** pdf.js's character maps, fonts and decoders as base64, by file name. */
  pdfjsData: Record<string, string>;
  loadPdfjs(): Promise<Pdfjs>;
}

export const packed = (): PackedRuntime => (window as unknown as { pagefoldRuntime: PackedRuntime }).pagefoldRuntime;

export function startWorker(source: string): Worker {
  return new Worker(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));
}
