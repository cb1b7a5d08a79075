import * as z from 'zod/mini';

import { NAME_MAX_LENGTH } from '@/constants/limits';
import { DOCUMENTS_FOLDER } from '@/platform/paths';

import { openTable } from '../records';

const ID_PATTERN = /^[0-9a-f-]{36}$/;
const count = (least: number) => z.int().check(z.gte(least));

const documentSchema = z
  .object({
    id: z.string().check(z.regex(ID_PATTERN)),
    name: z.string().check(z.minLength(1), z.maxLength(NAME_MAX_LENGTH)),
    /** Relative to the app's storage. */
    uri: z.string(),
    origin: z.enum(['imported', 'created', 'output']),
    /** Null while a locked file hides it, and for a recovered file that cannot be read. */
    pageCount: z.nullable(count(1)),
    sizeBytes: count(0),
    isEncrypted: z.boolean(),
    /** False for a file that is encrypted only to restrict it. */
    needsPassword: z.boolean(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    sourceJobId: z.nullable(z.string()),
  })
  .check(z.refine((document) => document.uri === pathOfDocument(document.id)));

export type PdfDocument = Readonly<z.infer<typeof documentSchema>>;

export const documentTable = openTable<PdfDocument>('document', documentSchema, (document) => document.id);

export function pathOfDocument(id: string): string {
  return `${DOCUMENTS_FOLDER}/${id}.pdf`;
}

/** Null for a file that the app did not put there. */
export function idOfStoredFile(fileName: string): string | null {
  const id = fileName.slice(0, -'.pdf'.length);
  return fileName.endsWith('.pdf') && ID_PATTERN.test(id) ? id : null;
}
