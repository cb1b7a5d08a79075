import type { PdfEngine } from '@/engine/contract';

/** Loads the engine at its first use, so that launch does not pay for pdf-lib and the cipher. */
export const pdfEngine = new Proxy({} as PdfEngine, {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run at launch
  get: (_target, method: keyof PdfEngine) => (require('./phone/engine') as PhoneEngineModule).phoneEngine[method],
});

type PhoneEngineModule = typeof import('./phone/engine');
