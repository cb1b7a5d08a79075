import { deflateSync } from 'node:zlib';

import { formXObject, pagedPdf, showText, stream } from '../testing/buildPdf';
import { checkWithQpdf, everythingIn, pagePixels, structureOf } from '../testing/readers';
import { engine, extracted, newPath, sample, saved, without } from '../testing/workspace';

it('leaves nothing of pages 2 and 5 of the rich sample', async () => {
  const alpha = sample('rich-alpha.pdf');
  for (const path of [await without(alpha, [2, 5]), await extracted(alpha, [1, 3, 4, 6])]) {
    expect(everythingIn(path)).not.toMatch(/Alpha-P[25]-/);
    expect(everythingIn(path)).toContain('Alpha-P4-figure');
  }
});

const FONTS = '/Font << /F1 3 0 R >>';
const SHARED = `<< ${FONTS} /XObject << /Kept 10 0 R /Gone 11 0 R /Outer 12 0 R >> >>`;
const drawing = (text, entries = `/Resources << ${FONTS} >>`) => formXObject(entries, showText(text, 500));
const LONG_DRAWING = Array.from({ length: 3000 }, (_, n) => `${(n * n) % 593} ${n % 397} 1 1 re f\n`).join('');
const both = { 10: drawing('KEPT'), 11: drawing('SECRET') };
const draws =
  (first, second = '/Gone Do') =>
  (n) =>
    [first, second][n - 1] ?? '';
const annots = (first, second) => (n) => `/Annots [${[first, second][n - 1] ?? ''}]`;
const note = (entries) => `<< /Subtype /Text /Rect [0 0 20 20] ${entries} >>`;
const widget = (entries) => `<< /Subtype /Widget /Rect [0 0 90 20] /F 2 ${entries} >>`;
const fieldTree = {
  page: annots('6 0 R', '8 0 R'),
  objects: {
    4: '<< /T (form) /Kids [5 0 R 7 0 R] >>',
    5: '<< /Parent 4 0 R /FT /Tx /T (a) /V (KEPT) /Kids [6 0 R] >>',
    6: widget('/Parent 5 0 R /A << /S /ResetForm /Fields [7 0 R] >>'),
    7: '<< /Parent 4 0 R /FT /Tx /T (b) /V (SECRET) /Kids [8 0 R] >>',
    8: widget('/Parent 7 0 R'),
  },
};

// In each case page 1 has KEPT and page 2 has SECRET.
describe.each(
  Object.entries({
    'inherited resources': { tree: `/Resources ${SHARED}`, content: draws('/Kept Do'), objects: both },
    'a shared list of images': {
      page: () => `/Resources << ${FONTS} /XObject 4 0 R >>`,
      content: draws('/Kept Do'),
      objects: { ...both, 4: '<< /Kept 10 0 R /Gone 11 0 R >>' },
    },
    'a full list repeated on each page': {
      page: () => `/Resources ${SHARED}`,
      content: draws('/Kept Do'),
      objects: both,
    },
    'a list of hundreds of images': {
      tree: `/Resources ${SHARED.replace('/Gone', Array.from({ length: 200 }, (_, n) => `/Copy${n} 11 0 R `).join('') + '/Gone')}`,
      content: draws('/Kept Do'),
      objects: both,
    },
    'escaped names and comments': {
      tree: `/Resources ${SHARED}`,
      content: draws('/#4bept% (\nDo ' + showText('/Gone', 300)),
      objects: both,
    },
    'a form that uses the shared resources': {
      tree: '/Resources 4 0 R',
      content: draws('/Outer Do'),
      objects: { ...both, 4: SHARED, 12: formXObject('/Resources 4 0 R', '/Kept Do') },
    },
    'a form with no resources of its own': {
      tree: `/Resources ${SHARED}`,
      content: draws('/Outer Do'),
      objects: { ...both, 12: formXObject('', '/Kept Do') },
    },
    'a form whose own resources fall short': {
      tree: `/Resources ${SHARED}`,
      content: draws('/Outer Do'),
      objects: { ...both, 12: formXObject(`/Resources << ${FONTS} >>`, '/Kept Do') },
    },
    'long compressed content that draws at its very end': {
      tree: `/Resources ${SHARED}`,
      page: (n) => (n === 1 ? '/Contents 4 0 R' : ''),
      content: draws(''),
      objects: { ...both, 4: stream('/Filter /FlateDecode', deflateSync(`${showText('x')}${LONG_DRAWING}/Kept Do`)) },
    },
    'content in compressed parts': {
      tree: `/Resources ${SHARED}`,
      page: (n) => (n === 1 ? '/Contents [4 0 R 5 0 R]' : ''),
      content: draws(''),
      objects: { ...both, 4: stream('/Filter /FlateDecode', deflateSync('/Kept')), 5: stream('', 'Do') },
    },
    'an appearance that uses the shared resources': {
      tree: '/Resources 4 0 R',
      page: annots('5 0 R'),
      content: draws(''),
      objects: {
        ...both,
        4: SHARED,
        5: '<< /Subtype /Stamp /Rect [0 0 600 800] /AP << /N 6 0 R >> >>',
        6: formXObject('/Resources 4 0 R', '/Kept Do'),
      },
    },
    patterns: {
      tree: '/Resources 4 0 R',
      content: draws('/Pattern cs /P1 scn 0 0 595 842 re f', '/Pattern cs /P2 scn 0 0 595 842 re f'),
      objects: {
        4: `<< ${FONTS} /Pattern << /P1 5 0 R /P2 6 0 R >> >>`,
        ...Object.fromEntries(
          ['KEPT', 'SECRET'].map((text, index) => [
            5 + index,
            stream(
              '/PatternType 1 /PaintType 1 /TilingType 1 /BBox [0 0 600 800] /XStep 600 /YStep 800 /Resources 4 0 R',
              showText(text, 400),
            ),
          ]),
        ),
      },
    },
    'soft masks': {
      tree: `/Resources << ${FONTS} /ExtGState << /G1 << /SMask << /S /Alpha /G 10 0 R >> >> /G2 << /SMask << /S /Alpha /G 11 0 R >> >> >> >>`,
      content: draws('/G1 gs 0 0 595 842 re f', '/G2 gs'),
      objects: { 10: drawing('KEPT', '/Group << /S /Transparency >>'), 11: drawing('SECRET') },
    },
    'a Type 3 font that uses the shared resources': {
      tree: '/Resources 4 0 R',
      content: draws('BT /T3 1 Tf (a) Tj ET'),
      objects: {
        ...both,
        4: SHARED.replace('/F1', '/T3 5 0 R /F1'),
        5: '<< /Type /Font /Subtype /Type3 /FontBBox [0 0 600 800] /FontMatrix [1 0 0 1 0 0] /FirstChar 97 /LastChar 97 /Widths [1] /Encoding << /Differences [97 /a] >> /CharProcs << /a 6 0 R >> /Resources 4 0 R >>',
        6: stream('', '1 0 d0 /Kept Do'),
      },
    },
    'colour spaces, one named by an inline image': {
      tree: `/Resources << ${FONTS} /ColorSpace << /C1 [/Separation /KEPT /DeviceGray 4 0 R] /C2 [/Separation /SECRET /DeviceGray 4 0 R] >> >>`,
      content: draws('99 0 0 99 0 0 cm BI /W 1 /H 1 /BPC 8 /CS /C1 ID ( EI', '/C2 cs'),
      objects: { 4: '<< /FunctionType 2 /Domain [0 1] /N 1 >>' },
    },
    fonts: {
      page: () => '/Resources << /Font << /F1 3 0 R /F2 4 0 R >> >>',
      content: draws(showText('KEPT', 500), 'BT /F2 9 Tf (x) Tj ET'),
      objects: { 4: '<< /Type /Font /Subtype /Type1 /BaseFont /SECRET >>' },
    },
    'tag text among the resources': {
      tree: `/Resources << ${FONTS} /Properties << /M1 << /Alt (KEPT) >> /M2 << /Alt (SECRET) >> >> >>`,
      content: (n) => `/Span /M${n} BDC EMC`,
    },
    'a layer of its own': {
      catalog:
        '/OCProperties << /OCGs [4 0 R 5 0 R] /D << /Order [4 0 R [(SECRET group) 5 0 R]] /OFF [5 0 R] /AS [<< /Event /View /Category [/View] /OCGs [5 0 R] >>] >> >>',
      tree: `/Resources << ${FONTS} /Properties << /L1 4 0 R /L2 5 0 R >> >>`,
      content: (n) => `/OC /L${n} BDC EMC`,
      objects: { 4: '<< /Type /OCG /Name (KEPT) >>', 5: '<< /Type /OCG /Name (SECRET) >>' },
    },
    'a reply to its comment': {
      page: annots('4 0 R', '5 0 R 6 0 R'),
      objects: {
        4: note('/Contents (KEPT) /IRT 5 0 R'),
        5: note('/Contents (SECRET) /Popup 6 0 R /P 102 0 R'),
        6: '<< /Subtype /Popup /Rect [0 0 9 9] /Parent 5 0 R >>',
      },
    },
    'a file attached to it': {
      page: annots('4 0 R', '5 0 R'),
      objects: {
        4: note('/Contents (KEPT) /AA << /E << /S /Hide /T 5 0 R >> >>'),
        5: '<< /Subtype /FileAttachment /Rect [0 0 9 9] /FS << /EF << /F 6 0 R >> >> >>',
        6: stream('', 'SECRET'),
      },
    },
    'a field tree that spans pages': { ...fieldTree, catalog: '/AcroForm << /Fields [4 0 R] /CO [7 0 R] >>' },
    'a field tree that the form does not list': { ...fieldTree, catalog: '/AcroForm << /Fields [] >>' },
    'a field tree with no form': fieldTree,
    'XFA and shared form resources': {
      ...fieldTree,
      content: draws(''),
      catalog: `/AcroForm << /Fields [4 0 R] /XFA 9 0 R /DR ${SHARED} >>`,
      objects: { ...fieldTree.objects, ...both, 9: stream('', '<b>SECRET</b>') },
    },
    'a choice in a group of buttons': {
      catalog: '/AcroForm << /Fields [4 0 R] >>',
      page: annots('5 0 R', '6 0 R'),
      objects: {
        4: '<< /FT /Btn /T (pick) /V /SECRET /Opt [(KEPT) (SECRET)] /Kids [5 0 R 6 0 R] >>',
        5: widget('/Parent 4 0 R'),
        6: widget('/Parent 4 0 R /AS /SECRET'),
      },
    },
    'named destinations, labels and an opening action': {
      content: draws(showText('KEPT', 500), ''),
      catalog:
        '/Dests << /SECRET [102 0 R /Fit] >> /Names << /Dests << /Names [(SECRET) [102 0 R /Fit]] >> >> /PageLabels << /Nums [1 << /P (SECRET) >>] >> /OpenAction [102 0 R /Fit]',
      page: (n) => (n === 1 ? '/AA << /O << /S /GoTo /D (SECRET) >> >>' : ''),
    },
    'tags reached from a bookmark or link': {
      catalog: '/Outlines << /First 4 0 R >> /StructTreeRoot 5 0 R',
      page: annots(
        '<< /Subtype /Link /Border [0 0 0] /Rect [0 0 9 9] /A << /S /GoTo /D [101 0 R /Fit] /SD [6 0 R /Fit] >> >>',
      ),
      objects: {
        4: '<< /Title (KEPT) /Dest [101 0 R /Fit] /SE 6 0 R >>',
        5: '<< /K 6 0 R >>',
        6: '<< /S /P /P 5 0 R /Pg 102 0 R /Alt (SECRET) >>',
      },
    },
    'articles and an editor’s private data': {
      content: draws(showText('KEPT', 500), ''),
      page: () => '/B [4 0 R] /PieceInfo << /Editor << /Private (SECRET) >> >>',
      objects: { 4: '<< /T << /I << /Title (SECRET) >> >> /P 102 0 R >>' },
    },
    'a signature that points at the whole document': {
      catalog: '/AcroForm << /Fields [4 0 R] >> /Extra (SECRET)',
      page: annots('4 0 R'),
      objects: { 4: widget('/FT /Sig /T (KEPT) /V << /Reference [<< /Data 1 0 R >>] >>') },
    },
  }),
)('with %s', (_, parts) => {
  // Nine pages, so that each way of choosing pages takes its own path through the pruner.
  const source = saved(pagedPdf({ count: 9, ...parts }));
  const split = async () =>
    (
      await engine.pickPages(
        { path: source },
        [
          [1, 3],
          [2, 4, 5, 6],
        ].map((pages) => ({ path: newPath(), pages })),
      )
    )[0].path;

  it.each([
    ['deleting', () => without(source, [2])],
    ['extracting', () => extracted(source, [1])],
    ['splitting', split],
  ])('%s keeps page 1 whole and nothing of page 2', async (__, run) => {
    const path = await run();
    checkWithQpdf(path);
    const objects = everythingIn(path);
    expect(objects).not.toMatch(/SECRET|Page 2\)/);
    expect(objects).toContain('KEPT');
    expect(pagePixels(path)[0]).toBe(pagePixels(source)[0]);
  });
});

it('keeps the frame of a link to a dropped page, without the link', async () => {
  const framed =
    '<< /Subtype /Link /Rect [50 50 200 90] /Border [0 0 2] /C [1 0 0] /Contents (SECRET) /Dest [102 0 R /Fit] >>';
  const source = saved(pagedPdf({ count: 2, page: annots(framed) }));
  const path = await without(source, [2]);
  expect(pagePixels(path)).toEqual(pagePixels(source).slice(0, 1));
  expect(everythingIn(path)).not.toMatch(/SECRET|\/Dest/);
});

it('keeps a reply tied to a comment on a later page', async () => {
  const objects = { 4: note('/IRT 5 0 R'), 5: note('/Contents (Question)') };
  const { get, json } = structureOf(
    await without(saved(pagedPdf({ count: 3, page: annots('4 0 R', '5 0 R'), objects })), [3]),
  );
  const [reply, comment] = json.pages.map((page) => get(page.object)['/Annots'][0]);
  expect(get(reply)['/IRT']).toBe(comment);
  expect(get(comment)['/Contents']).toBe('u:Question');
});

it('keeps a field that has no widget when deleting pages', async () => {
  const source = saved(
    pagedPdf({
      count: 2,
      catalog: '/AcroForm << /Fields [4 0 R] >>',
      objects: { 4: '<< /FT /Tx /T (total) /V (12) >>' },
    }),
  );
  const { get, catalog } = structureOf(await without(source, [2]));
  expect(get(catalog['/AcroForm'])['/Fields'].map(get)).toMatchObject([{ '/V': 'u:12' }]);
});
