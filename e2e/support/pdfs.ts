import { execFileSync } from 'node:child_process';
import { appendFileSync, copyFileSync, mkdirSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

export const samplePath = (file: string): string => join(__dirname, '../../testing/samples', file);

export function copySample(file: string, to: string): string {
  mkdirSync(dirname(to), { recursive: true });
  copyFileSync(samplePath(file), to);
  return to;
}

/** Writes a PDF whose page n reads "<label> page n". `scanBytes` of black image make it as heavy as a scan. */
export function writePdf(path: string, label: string, pages = 1, scanBytes = 1000): string {
  mkdirSync(dirname(path), { recursive: true });
  const numbers = Array.from({ length: pages }, (_, index) => index + 1);
  const rows = Math.ceil(scanBytes / 1000);
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages}/Kids[${numbers.map((page) => `${2 * page + 2} 0 R`).join(' ')}]>>`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
    ...numbers.flatMap((page) => {
      const content = `BT /F 28 Tf 60 740 Td (${label} page ${page}) Tj ET q 60 0 0 60 60 60 cm /I Do Q`;
      const resources = `<</Font<</F 3 0 R>>/XObject<</I ${2 * pages + 4} 0 R>>>>`;
      return [
        `<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Resources${resources}/Contents ${2 * page + 3} 0 R>>`,
        `<</Length ${content.length}>>stream\n${content}\nendstream`,
      ];
    }),
    `<</Subtype/Image/Width 1000/Height ${rows}/BitsPerComponent 8/ColorSpace/DeviceGray/Length ${rows * 1000}>>stream`,
  ];

  let head = '%PDF-1.4\n';
  const offsets = objects.map((body, index) => {
    const offset = head.length;
    head += `${index + 1} 0 obj\n${body}\n${index < objects.length - 1 ? 'endobj\n' : ''}`;
    return offset;
  });
  writeFileSync(path, head);
  truncateSync(path, head.length + rows * 1000);
  appendFileSync(path, '\nendstream\nendobj\n');
  const table = offsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`).join('');
  const size = objects.length + 1;
  appendFileSync(
    path,
    `xref\n0 ${size}\n0000000000 65535 f \n${table}trailer<</Size ${size}/Root 1 0 R>>\nstartxref\n${statSync(path).size}\n%%EOF\n`,
  );
  return path;
}

const output = (program: string, args: string[]): string =>
  execFileSync(program, args, { encoding: 'utf8', stdio: 'pipe' });

/** Throws unless qpdf finds the file sound. Then gives the text of each page, as poppler reads it. */
export function checkedPages(path: string, password = ''): string[] {
  output('qpdf', [`--password=${password}`, '--check', path]);
  const pages = output('pdftotext', ['-upw', password, path, '-']).split('\f');
  return pages.slice(0, -1).map((text) => text.trim());
}

export function encryptionOf(path: string, password = ''): string {
  return output('qpdf', [`--password=${password}`, '--show-encryption', path]);
}

export function popplerInfo(path: string): string {
  return output('pdfinfo', [path]);
}

/** What checkedPages gives for these pages of a sample, or of a file from writePdf. */
export function pagesReading(label: string, ...pages: number[]): string[] {
  return pages.map((page) => `${label} page ${page}`);
}
