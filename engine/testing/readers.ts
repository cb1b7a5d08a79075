// What qpdf and poppler, which share no code with the engine, find in a file.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';

// The shape of qpdf's JSON follows the file.
type Json = any;

function run(program: string, args: string[], allowed = [0]): Buffer {
  const { status, stdout, stderr, error } = spawnSync(program, args, { maxBuffer: 2 ** 30 });
  if (!allowed.includes(status ?? -1)) throw new Error(`${program} ${args.join(' ')}: ${error ?? stderr}`);
  return stdout;
}

/** Throws on any warning. */
export const qpdf = (...args: string[]): string => run('qpdf', args).toString('latin1');

export const checkWithQpdf = (path: string, password = ''): string => qpdf('--check', `--password=${password}`, path);

export const hasQpdfWarnings = (path: string, password = ''): boolean =>
  spawnSync('qpdf', ['--check', `--password=${password}`, path]).status !== 0;

/** Every object, reachable or not, decompressed. */
export const everythingIn = (path: string): string =>
  qpdf('--qdf', '--object-streams=disable', '--preserve-unreferenced', '--decode-level=all', path, '-');

export const poppler = (program: string, ...args: string[]): string => run(program, args).toString();

export const pageTexts = (path: string, password = ''): string[] =>
  poppler('pdftotext', '-upw', password, '-raw', path, '-')
    .split('\f')
    .slice(0, -1)
    .map((text) => text.trim());

/** A fingerprint of each page's pixels. */
export function pagePixels(path: string, password = '', resolution = 40): string[] {
  const images = run('pdftoppm', ['-upw', password, '-r', `${resolution}`, path]);
  const pages: string[] = [];
  for (let start = 0; start < images.length;) {
    const [header, width, height] = /^P6\s(\d+) (\d+)\s255\s/.exec(images.toString('latin1', start, start + 40)) ?? [];
    const end = start + (header?.length ?? NaN) + +width * +height * 3;
    pages.push(createHash('sha1').update(images.subarray(start, end)).digest('hex'));
    start = end;
  }
  return pages;
}

export interface Structure {
  json: Json;
  catalog: Json;
  get(value: Json): Json;
  /** For each page, the page that each of its links leads to, or 0. */
  links: number[][];
  /** "title>page", with the children of each in brackets. */
  bookmarks: string;
  fields: Record<string, unknown>;
  attachments: string[];
}

export function structureOf(path: string): Structure {
  const json = JSON.parse(run('qpdf', ['--json=2', path]).toString());
  const objects = json.qpdf[1];
  const get = (value: Json): Json => {
    const object = typeof value === 'string' && / 0 R$/.test(value) ? objects[`obj:${value}`] : undefined;
    return object ? (object.stream?.dict ?? object.value) : value;
  };
  const pages: string[] = json.pages.map((page: Json) => page.object);
  const targetOf = (link: Json): number => pages.indexOf(get(link['/Dest'] ?? get(link['/A'])?.['/D'])?.[0]) + 1;
  const outline = (items: Json[]): string =>
    items
      .map((item) => `${item.title}>${item.destpageposfrom1 ?? 0}${item.kids.length ? `[${outline(item.kids)}]` : ''}`)
      .join(' ');
  return {
    json,
    get,
    catalog: get(objects.trailer.value['/Root']),
    links: pages.map((page) =>
      (get(get(page)['/Annots']) ?? [])
        .map(get)
        .filter((annotation: Json) => annotation?.['/Subtype'] === '/Link')
        .map(targetOf),
    ),
    bookmarks: outline(json.outlines),
    fields: Object.fromEntries(
      json.acroform.fields.map((field: Json) => [field.fullname, field.value?.replace?.(/^u:/, '')]),
    ),
    attachments: Object.keys(json.attachments),
  };
}
