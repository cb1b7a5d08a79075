import fontkit from '@pdf-lib/fontkit';
import * as fc from 'fast-check';
import { PDFDocument } from 'pdf-lib';

import { nodeHost } from '../../testing/nodeHost';
import { checkWithQpdf, pagePixels, pageTexts, poppler } from '../testing/readers';
import { engine, newPath, saved } from '../testing/workspace';
import { breakIntoLines } from './lineBreaker';

const create = (draft) => engine.createText({ title: '', pageSize: 'A4', fontSize: 12, ...draft }, newPath());

it('sets Latin, Greek and Cyrillic in an embedded subset', async () => {
  const body = 'Zażółć (gęślą) \\ jaźń — Việt\nΞεσκεπάζω την ψυχή\nСъешь ещё этих булок № 5';
  const { path, sizeBytes } = await create({ title: 'Отчёт (1)', body, pageSize: 'Letter' });
  checkWithQpdf(path);
  expect(pageTexts(path)).toEqual([`Отчёт (1)\n${body}`]);
  expect(poppler('pdffonts', path)).toMatch(/NotoSans.* yes +yes +yes/);
  expect(poppler('pdfinfo', path)).toMatch(/Title: +Отчёт \(1\)[^]*612 x 792/);
  expect(sizeBytes).toBeLessThan(20_000);
});

it('keeps a letter searchable after an earlier page used it under an accent', async () => {
  await create({ body: 'Ŕ' });
  expect(pageTexts((await create({ body: 'R' })).path)).toEqual(['R']);
});

it('draws each glyph as the whole font does', async () => {
  const body = 'Cover note, äéñ Ωψ ЖЯ 42';
  const reference = await PDFDocument.create();
  reference.registerFontkit(fontkit);
  const font = await reference.embedFont(await nodeHost.loadFont());
  reference.addPage([612, 792]).drawText(body, { x: 56, y: 712, size: 24, font });
  const { path } = await create({ body, pageSize: 'Letter', fontSize: 24 });
  expect(pagePixels(path, '', 72)).toEqual(pagePixels(saved(await reference.save()), '', 72));
});

it('reads pasted line ends, tabs and invisible marks as typed text', async () => {
  const pasted = await create({ body: '\ufeffone\r\ntwo\rthree\u2028a\tb\u00ad\u200be\u0301\n\n\n' });
  const typed = await create({ body: 'one\ntwo\nthree\na   bé' });
  expect(pagePixels(pasted.path)).toEqual(pagePixels(typed.path));
});

it('wraps 50,000 characters over pages, within the margins, losing none', async () => {
  const body = `${'W'.repeat(500)} ${Array.from({ length: 6000 }, (_, n) => `word${n}`).join(' ')}`.slice(0, 50_000);
  const { path, pageCount } = await create({ body, fontSize: 24 });
  const texts = pageTexts(path);
  expect(texts).toHaveLength(pageCount);
  expect(texts.join('').replace(/\s/g, '')).toBe(body.replace(/\s/g, ''));
  const boxes = [...poppler('pdftotext', '-bbox', path, '-').matchAll(/xMax="([\d.]+)" yMax="([\d.]+)"/g)];
  expect(boxes.filter(([, x, y]) => x > 595.3 - 56 || y > 841.9 - 56)).toEqual([]);
});

it('names the characters that it cannot draw, and writes no file with them', async () => {
  expect(await engine.findMissingCharacters('ok\t密码 密\r\n😀 ש क \u0007')).toEqual([
    '密',
    '码',
    '😀',
    'ש',
    'क',
    '\u0007',
  ]);
  await expect(create({ title: '密', body: 'x' })).rejects.toMatchObject({ reason: 'missing-characters' });
});

it('breaks any paragraph into lines that fit and keep every letter', () => {
  const paragraph = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '-'), maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(paragraph, fc.integer({ min: 1, max: 20 }), (text, width) => {
      const lines = breakIntoLines(text, width, (piece) => piece.length);
      expect(lines.filter((line) => line.length > width)).toEqual([]);
      expect(lines.join('').replace(/ /g, '')).toBe(text.replace(/ /g, ''));
    }),
    { seed: 1, numRuns: 500 },
  );
});
