import { statSync } from 'node:fs';
import { randomBytes } from 'node:crypto';

import * as fc from 'fast-check';

import { buildPdf, FONT, pagedPdf, showText, stream } from '../testing/buildPdf';
import { checkWithQpdf, everythingIn, pagePixels, pageTexts, poppler, structureOf } from '../testing/readers';
import { engine, extracted, merged, newPath, sample, saved, without } from '../testing/workspace';

const [alpha, beta] = ['rich-alpha.pdf', 'rich-beta.pdf'].map(sample);
const link = (target) => `<< /Subtype /Link /Rect [0 0 9 9] ${target} >>`;
const widget = (entries) => `<< /Subtype /Widget /Rect [0 0 90 20] ${entries} >>`;

it('merges two rich files with all that they hold', async () => {
  const path = await merged(alpha, beta);
  checkWithQpdf(path);
  const { links, bookmarks, fields, attachments, catalog } = structureOf(path);
  expect(links).toEqual([2, 3, 4, 5, 6, 1, 8, 9, 10, 11, 12, 7].map((page) => [page, page]));
  const pages = ['Alpha', 'Beta'].flatMap((name) => [1, 2, 3, 4, 5, 6].map((page) => `${name}-P${page}-`));
  expect(bookmarks).toBe(pages.map((page, index) => `${page}bookmark>${index + 1}`).join(' '));
  expect(Object.values(fields)).toEqual(pages.map((page) => `${page}value`));
  expect(attachments).toEqual(['notes (2).txt', 'notes.txt']);
  expect(pagePixels(path)).toEqual([...pagePixels(alpha), ...pagePixels(beta)]);
  expect(pageTexts(path).join()).not.toContain('hidden');
  expect(catalog).not.toHaveProperty(['/StructTreeRoot']);
  expect(everythingIn(path)).not.toContain('StructParent');
});

it('keeps the title and attachments when deleting, but not when extracting', async () => {
  const [edited, part] = [await without(alpha, [2, 5]), await extracted(alpha, [1, 3, 4, 6])];
  for (const path of [edited, part]) {
    checkWithQpdf(path);
    expect(structureOf(path)).toMatchObject({
      links: [[], [3, 3], [], [1, 1]],
      bookmarks: 'Alpha-P1-bookmark>1 Alpha-P3-bookmark>2 Alpha-P4-bookmark>3 Alpha-P6-bookmark>4',
    });
    expect(Object.keys(structureOf(path).fields)).toEqual(['name1', 'name3', 'name4', 'name6']);
    expect(pageTexts(path)).toEqual(pageTexts(alpha).filter((_, index) => index !== 1 && index !== 4));
  }
  expect(poppler('pdfinfo', edited)).toContain('Alpha report');
  expect([edited, part].map((path) => structureOf(path).attachments)).toEqual([['notes.txt'], []]);
});

it('keeps a title that only XMP holds, and not the page pictures beside it', async () => {
  const xmp =
    '<dc:title><rdf:Alt><rdf:li xml:lang="x-default">R&amp;D &#x416;</rdf:li></rdf:Alt></dc:title><xmpGImg:image>SECRET</xmpGImg:image>';
  const path = await without(
    saved(pagedPdf({ count: 2, catalog: '/Metadata 4 0 R', objects: { 4: stream('/Type /Metadata', xmp) } })),
    [1],
  );
  expect(poppler('pdfinfo', path)).toContain('R&D Ж');
  expect(everythingIn(path)).not.toContain('SECRET');
});

it('writes exactly the chosen pages, in order', async () => {
  const ten = sample('ten-pages.pdf');
  const pages = fc.array(fc.integer({ min: 1, max: 10 }), { minLength: 1, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(pages, async (chosen) => {
      const texts = (list) => list.map((page) => `Ten page ${page}`);
      expect(pageTexts(await extracted(ten, chosen))).toEqual(texts(chosen));
      const others = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].filter((page) => !chosen.includes(page));
      expect(pageTexts(await without(ten, chosen))).toEqual(texts(others));
    }),
    { seed: 1, numRuns: 20 },
  );
});

it.each([
  ['page-out-of-range', () => extracted(alpha, [7])],
  ['page-out-of-range', () => extracted(alpha, [0])],
  ['page-out-of-range', () => without(alpha, [1.5])],
  ['no-pages', () => extracted(alpha, [])],
  ['no-pages', () => without(alpha, [1, 2, 3, 4, 5, 6])],
])('refuses with %s', async (reason, run) => {
  await expect(run()).rejects.toMatchObject({ reason });
});

it('follows every form of destination', async () => {
  const targets = [
    '/Dest /old',
    '/Dest (new)',
    '/Dest <6e6577>',
    '/A 6 0 R',
    '/Dest [2 /Fit]',
    '/Dest 7 0 R',
    '/Dest (unknown)',
  ];
  const source = saved(
    pagedPdf({
      count: 3,
      catalog: '/Dests << /old << /D [103 0 R /Fit] >> >> /Names << /Dests << /Kids [4 0 R] >> >>',
      page: (n) => (n === 2 ? `/Annots [${targets.map(link).join(' ')}]` : ''),
      objects: {
        4: '<< /Kids [5 0 R 4 0 R] >>',
        5: '<< /Names [(new) 7 0 R] >>',
        6: '<< /S /GoTo /D (new) >>',
        7: '[103 0 R /XYZ 1 2 null]',
      },
    }),
  );
  expect(structureOf(await merged(source, source)).links[4]).toEqual([6, 6, 6, 6, 6, 6, 0]);
  expect(structureOf(await without(source, [1])).links[0]).toEqual([2, 2, 2, 2, 2, 2, 0]);
  expect(structureOf(await without(source, [3])).links[1]).toEqual([0]);
});

it('keeps the actions that follow a jump to a dropped page', async () => {
  const action = '/A << /S /GoTo /D [102 0 R /Fit] /Next << /S /URI /URI (https://example.com) >> >>';
  const source = saved(pagedPdf({ count: 2, page: () => `/Annots [${link(action)}]` }));
  const objects = everythingIn(await without(source, [2]));
  expect(objects).toContain('example.com');
  expect(objects).not.toContain('GoTo');
});

it('keeps the shape of the outline, moving up the children of a dropped bookmark', async () => {
  const source = saved(
    pagedPdf({
      count: 3,
      catalog: '/Outlines 4 0 R',
      objects: {
        4: '<< /First 5 0 R /Last 9 0 R >>',
        5: '<< /Title (Heading) /Parent 4 0 R /First 6 0 R /Last 6 0 R /Count 2 /Next 8 0 R >>',
        6: '<< /Title (One) /Parent 5 0 R /Dest [101 0 R /Fit] /First 7 0 R /Last 7 0 R /Count -1 >>',
        7: '<< /Title (Two) /Parent 6 0 R /A << /S /GoTo /D [102 0 R /Fit] >> >>',
        8: '<< /Title (Three) /Parent 4 0 R /Dest [103 0 R /Fit] /Next 9 0 R >>',
        9: '<< /Title (Site) /Parent 4 0 R /A << /S /URI /URI (https://example.com) >> /Next 5 0 R >>',
      },
    }),
  );
  const whole = structureOf(await merged(source));
  expect(whole.bookmarks).toBe('Heading>0[One>1[Two>2]] Three>3 Site>0');
  expect([whole.json.outlines[0].open, whole.json.outlines[0].kids[0].open]).toEqual([true, false]);
  expect(structureOf(await without(source, [1])).bookmarks).toBe('Heading>0[Two>1] Three>2 Site>0');
  expect(structureOf(await extracted(source, [3])).bookmarks).toBe('Three>1');
});

it('makes clashing fields and form fonts distinct', async () => {
  const form = (font, value) =>
    saved(
      pagedPdf({
        count: 1,
        catalog: `/AcroForm << /Fields [4 0 R 6 0 R 7 0 R] /CO [6 0 R] /Q 1 /DA (/Body 9 Tf) /DR << /Font << /Body << /Type /Font /Subtype /Type1 /BaseFont /${font} >> >> >> >>`,
        page: () => '/Annots [5 0 R 6 0 R 7 0 R]',
        objects: {
          4: '<< /T (client) /Kids [5 0 R] >>',
          5: widget(`/Parent 4 0 R /FT /Tx /T (name) /V (${value})`),
          6: widget(`/FT /Tx /T <FEFF0063006C00690065006E0074005F0032> /V (${value}2)`),
          7: widget('/FT /Tx /T (reset) /V () /A << /S /ResetForm /Fields [(client.name) 6 0 R] >>'),
        },
      }),
    );
  const { fields, get, catalog } = structureOf(await merged(form('Courier', 'a'), form('Symbol', 'b')));
  expect(fields).toEqual({
    'client.name': 'a',
    client_2: 'a2',
    reset: '',
    'client_3.name': 'b',
    client_2_2: 'b2',
    reset_2: '',
  });
  const joined = get(catalog['/AcroForm']);
  const roots = joined['/Fields'].map(get);
  const fontOf = (field) => joined['/DR']['/Font'][/\/\w+/.exec(field['/DA'])[0]]['/BaseFont'];
  expect([roots[0], roots[3]].map(fontOf)).toEqual(['/Courier', '/Symbol']);
  expect(roots[3]['/Q']).toBe(1);
  expect(get(roots[5]['/A'])['/Fields']).toEqual(['u:client_3.name', joined['/Fields'][4]]);
  expect(joined['/CO']).toHaveLength(2);
});

it('renames the field in a hide action without listing the action as a field', async () => {
  const source = saved(
    pagedPdf({
      count: 1,
      catalog: '/AcroForm << /Fields [4 0 R] >>',
      page: () => `/Annots [${link('/A 5 0 R')} 4 0 R]`,
      objects: { 4: widget('/FT /Tx /T (hint)'), 5: '<< /S /Hide /T (hint) >>' },
    }),
  );
  const { get, catalog, json } = structureOf(await merged(source, source));
  expect(get(catalog['/AcroForm'])['/Fields']).toHaveLength(2);
  expect(get(get(json.pages[1].object)['/Annots'][0]['/A'])).toEqual({ '/S': '/Hide', '/T': ['u:hint_2'] });
});

it('keeps layers hidden by a base state, beside those of a file that shows all', async () => {
  const layered = (configuration) =>
    saved(
      pagedPdf({
        count: 1,
        catalog: `/OCProperties << /OCGs [4 0 R 5 0 R] /D << ${configuration} /Order [[(Group) 4 0 R] 5 0 R 6 0 R] >> >>`,
        tree: '/Resources << /Font << /F1 3 0 R >> /Properties << /A 4 0 R /B 5 0 R >> >>',
        content: () => `/OC /A BDC ${showText('A', 600)} EMC /OC /B BDC ${showText('B', 500)} EMC`,
        objects: { 4: '<< /Type /OCG /Name (A) >>', 5: '<< /Type /OCG /Name (B) >>', 6: '[6 0 R 6 0 R]' },
      }),
    );
  const path = await merged(layered(''), layered('/BaseState /OFF /ON [5 0 R]'));
  expect(pageTexts(path)).toEqual(['Page 1\nA\nB', 'Page 1\nB']);
  expect(structureOf(path).catalog['/OCProperties']['/D']['/Order']).toHaveLength(4);
});

it('splits pages that share one dictionary of images into parts of their own size', async () => {
  const pages = Array.from({ length: 10 }, (_, index) => index + 1);
  const image = () =>
    stream('/Subtype /Image /Width 300 /Height 300 /ColorSpace /DeviceGray /BitsPerComponent 8', randomBytes(90_000));
  const path = saved(
    pagedPdf({
      count: 10,
      page: () => '/Resources 4 0 R',
      content: (n) => `200 0 0 200 0 0 cm /Im${n} Do`,
      objects: {
        4: `<< /Font << /F1 3 0 R >> /XObject << ${pages.map((n) => `/Im${n} ${10 + n} 0 R`).join(' ')} >> >>`,
        ...Object.fromEntries(pages.map((n) => [10 + n, image()])),
      },
    }),
  );
  const parts = await engine.pickPages(
    { path },
    pages.map((page) => ({ path: newPath(), pages: [page] })),
  );
  for (const part of parts) expect(part.sizeBytes).toBeLessThan(statSync(path).size / 9);
  expect(parts.flatMap((part) => pagePixels(part.path))).toEqual(pagePixels(path));
});

it('merges and extracts 2,000 pages that link in a chain', async () => {
  const path = saved(
    pagedPdf({ count: 2000, page: (n) => `/Annots [${link(`/Dest [${101 + (n % 2000)} 0 R /Fit]`)}]` }),
  );
  const { links } = structureOf(await merged(path, path));
  expect([links.length, links[0], links[1999], links[3999]]).toEqual([4000, [2], [1], [2001]]);
  const part = await extracted(path, [1500, 1501]);
  expect(pageTexts(part)).toEqual(['Page 1500', 'Page 1501']);
  expect(structureOf(part).links).toEqual([[2], []]);
  expect(statSync(part).size).toBeLessThan(2000);
});

it('finds the right page where a node has as many kids as pages but is not flat', async () => {
  const page = (content) =>
    `<< /Type /Page /MediaBox [0 0 595 842] /Resources << /Font << /F1 ${FONT} >> >> /Contents ${content} 0 R >>`;
  const path = saved(
    buildPdf({
      1: '<< /Pages 2 0 R >>',
      2: `<< /Count 3 /Kids [<< /Type /Pages /Count 0 /Kids [] >> ${page(3)} << /Count 2 /Kids [${page(4)} ${page(5)}] >>] >>`,
      ...Object.fromEntries([3, 4, 5].map((number) => [number, stream('', showText(`Page ${number - 2}`))])),
    }),
  );
  expect(pageTexts(await extracted(path, [2]))).toEqual(['Page 2']);
});
