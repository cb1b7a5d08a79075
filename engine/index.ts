export type * from './contract';
export { PdfError, type PdfErrorCode, type PdfErrorReason } from './errors';
export { createPdfEngine } from './pdfEngine';
