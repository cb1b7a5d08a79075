export type PdfErrorCode = 'WRONG_PASSWORD' | 'CORRUPT' | 'NO_SPACE' | 'CANCELLED';

const CODE_OF_REASON = {
  'password-missing': 'WRONG_PASSWORD',
  'password-wrong': 'WRONG_PASSWORD',
  /** The password opens the file, but lifting its restrictions takes the owner's. */
  'owner-password-needed': 'WRONG_PASSWORD',
  empty: 'CORRUPT',
  'web-page': 'CORRUPT',
  'not-pdf': 'CORRUPT',
  'cut-short': 'CORRUPT',
  'no-pages': 'CORRUPT',
  damaged: 'CORRUPT',
  certificate: 'CORRUPT',
  /** DRM, or a cipher outside the standard. */
  'unknown-protection': 'CORRUPT',
  'too-deep': 'CORRUPT',
  'stream-too-large': 'CORRUPT',
  'too-many-objects': 'CORRUPT',
  'page-out-of-range': 'CORRUPT',
  'missing-characters': 'CORRUPT',
  /** Storage would not open, read or write the file. */
  'storage-failed': 'CORRUPT',
  'no-space': 'NO_SPACE',
  cancelled: 'CANCELLED',
} as const satisfies Record<string, PdfErrorCode>;

export type PdfErrorReason = keyof typeof CODE_OF_REASON;

/** The spec's four codes, each with a reason that a screen can put into words. */
export class PdfError extends Error {
  readonly code: PdfErrorCode;

  constructor(
    readonly reason: PdfErrorReason,
    /** Which of a merge's inputs was at fault. */
    readonly inputIndex?: number,
  ) {
    super(`${CODE_OF_REASON[reason]}: ${reason}`);
    this.name = 'PdfError';
    this.code = CODE_OF_REASON[reason];
  }
}
