import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { constants, deflateRawSync } from 'node:zlib';

import manifest from '../../testing/samples/manifest.json';
import { buildPdf, pagedPdf, showText, stream } from '../testing/buildPdf';
import { checkWithQpdf, pageTexts, qpdf } from '../testing/readers';
import { engine, memoryEngine, merged, newPath, sample, saved } from '../testing/workspace';

const REASONS = {
  'empty.pdf': 'empty',
  'login-page.pdf': 'web-page',
  'cut-short.pdf': 'cut-short',
  'no-pages.pdf': 'no-pages',
  'page-loop.pdf': 'no-pages',
};
const inspect = (bytes, password) => memoryEngine(bytes).engine.inspect({ path: '', password });
const outcome = (bytes, password) =>
  inspect(bytes, password).then(
    (facts) => facts.pageCount,
    (error) => error.reason,
  );
const edited = (bytes, change) => Buffer.from(change(bytes.toString('latin1')), 'latin1');
const resaved = (bytes, ...options) => {
  const path = newPath();
  qpdf(...options, saved(bytes), path);
  return readFileSync(path);
};
const three = pagedPdf({ count: 3 });
const THREE_TEXTS = ['Page 1', 'Page 2', 'Page 3'];

it.each(manifest)('gives $file its expected result', async ({ file, error, pages, encrypted, password }) => {
  const result = engine.inspect({ path: sample(file), password: password || undefined });
  if (error) await expect(result).rejects.toMatchObject({ code: error, reason: REASONS[file] });
  else expect(await result).toEqual({ pageCount: pages, isEncrypted: encrypted, needsPassword: false });
});

describe.each([
  ['every offset shifted', (text) => text.replace('\n1 0 obj', '\n% added by a mail filter\n1 0 obj')],
  ['line ends changed in transfer', (text) => text.replace(/\n/g, '\r\n')],
  ['old Mac line ends', (text) => text.replace(/\n/g, '\r')],
  ['no table', (text) => text.replace(/xref\n0[^]*(?=trailer)/, '')],
  ['no table and no trailer', (text) => text.slice(0, text.indexOf('xref'))],
  ['a table that starts at 1', (text) => text.replace('xref\n0 ', 'xref\n1 ')],
  ['19-byte rows', (text) => text.replace(/([nf]) \n/g, '$1\n')],
  ['21-byte rows', (text) => text.replace(/([nf]) \n/g, '$1 \r\n')],
  [
    'one wrong row that only a tool meets',
    (text) => text.replace(/((?:\d{10} \d{5} [nf] \n){3})\d{10}/, '$10000000001'),
  ],
  [
    'content left out of the table',
    (text) => text.replace('xref\n0 107', 'xref\n0 106').replace(/.*\n(?=trailer)/, ''),
  ],
  ['no end marker', (text) => text.replace('%%EOF\n', '')],
  ['no header', (text) => text.replace('%PDF-1.7', '%       ')],
  ['a byte order mark', (text) => `\xef\xbb\xbf${text}`],
  ['2 KB of markup before it', (text) => `<br>${' warning '.repeat(230)}\n${text}`],
  ['a web page after it', (text) => `${text}<html>${'<p>trailer</p>'.repeat(9000)}</html>`],
  ['short stream lengths', (text) => text.replace(/Length \d\d/g, 'Length 10')],
  ['long stream lengths', (text) => text.replace(/Length \d\d/g, 'Length 99')],
  ['a space for the line end after "stream"', (text) => text.replace(/\nstream\n/g, '\nstream ')],
  ['no endobj', (text) => text.replace(/endobj/g, '      ')],
  ['too high a count', (text) => text.replace('/Count 3', '/Count 7')],
  ['too low a count', (text) => text.replace('/Count 3', '/Count 1')],
  ['pages with no type', (text) => text.replace(/\/Type \/Pages? /g, (type) => ' '.repeat(type.length))],
  ['a root that points elsewhere', (text) => text.replace('/Root 1', '/Root 3')],
  ['a previous section that is itself', (text) => text.replace('/Root', `/Prev ${text.indexOf('xref')} /Root`)],
  ['a previous section that is nowhere', (text) => text.replace('/Root', '/Prev 77 /Root')],
  ['an overstated size', (text) => text.replace('/Size 107', '/Size 99999999')],
  ['a stray null among its pages', (text) => text.replace('103 0 R]', '103 0 R null 99 0 R]')],
  ['a tree that also holds itself', (text) => text.replace('103 0 R]', '103 0 R 2 0 R]')],
  ['a later save that was cut off', (text) => `${text}104 0 obj\n<< /Length 500 >>\nstream\nBT`],
])('a file with %s', (_, change) => {
  it('imports and merges with all its pages', async () => {
    const bytes = edited(three, change);
    expect(bytes.equals(three)).toBe(false);
    expect(await outcome(bytes)).toBe(3);
    const output = await merged(saved(bytes));
    checkWithQpdf(output);
    expect(pageTexts(output)).toEqual(THREE_TEXTS);
  });
});

it('follows the objects that a hybrid file hides from its table', async () => {
  const page = '<< /Type /Page /Parent 2 0 R /Contents 102 0 R >>';
  const draft = pagedPdf({
    count: 1,
    trailer: '/XRefStm 0000',
    objects: {
      4: stream('/Type /ObjStm /N 1 /First 5', `50 0 ${page}`),
      5: stream('/Type /XRef /Size 103 /Index [50 1] /W [1 1 1]', '\x02\x04\x00'),
    },
  });
  const hybrid = edited(draft, (text) =>
    text
      .replace('[101 0 R]', '[ 50 0 R]')
      .replace('Stm 0000', `Stm ${`${text.indexOf('\n5 0 obj') + 1}`.padStart(4, '0')}`),
  );
  expect(pageTexts(await merged(saved(hybrid)))).toEqual(['Page 1']);
});

it('does not mistake the objects of an attached PDF for its own when rebuilding', async () => {
  const attachment = Buffer.concat([
    Buffer.from('<< /Length 201 0 R >>\nstream\n'),
    pagedPdf({ count: 7 }),
    Buffer.from('\nendstream'),
  ]);
  const bytes = pagedPdf({ count: 3, objects: { 200: attachment, 201: `${pagedPdf({ count: 7 }).length}` } });
  expect(await outcome(edited(bytes, (text) => text.replace(/\d+\n%%EOF\n$/, '1\n%%EOF\n')))).toBe(3);
});

it('counts by walking when the counts of a large tree disagree', async () => {
  expect(await outcome(edited(pagedPdf({ count: 50 }), (text) => text.replace('/Count 50', '/Count 60')))).toBe(50);
});

describe('a cut download', () => {
  const lock = (bits, ...more) => ['--allow-weak-crypto', '--encrypt', 'secret', 'owner', bits, ...more, '--'];
  it.each([
    ['plain', []],
    ['packed', ['--object-streams=generate']],
    ['linearized', ['--linearize']],
    ['linearized and packed', ['--linearize', '--object-streams=generate']],
    ['AES-256', lock('256')],
    ['RC4', lock('128', '--use-aes=n')],
    ['locked and linearized', ['--linearize', ...lock('128', '--use-aes=y')]],
    ['locked and packed', ['--object-streams=generate', ...lock('256')]],
  ])('(%s) is refused unless every page is whole', async (_, options) => {
    const whole = resaved(three, ...options);
    for (let length = 12; length < whole.length; length += 23) {
      const cut = whole.subarray(0, length);
      const result = await outcome(cut);
      if (result === 'cut-short') continue;
      expect([3, null]).toContain(result);
      const { path } = await engine.merge([{ path: saved(cut), password: 'secret' }], newPath());
      expect(pageTexts(path)).toEqual(THREE_TEXTS);
    }
  });

  it('is refused when only an image of its last page is lost', async () => {
    const image = stream(
      '/Subtype /Image /Width 30 /Height 30 /ColorSpace /DeviceGray /BitsPerComponent 8',
      'x'.repeat(900),
    );
    const bytes = pagedPdf({ count: 2, tree: '/Resources << /XObject << /I 200 0 R >> >>', objects: { 200: image } });
    expect(await outcome(bytes.subarray(0, bytes.indexOf('xxxx') + 400))).toBe('cut-short');
  });

  it('is refused when the rest of it is zeros', async () => {
    expect(await outcome(Buffer.from(three).fill(0, three.indexOf('105 0 obj')))).toBe('cut-short');
  });

  it('is refused when a middle part is missing', async () => {
    const [from, to] = ['105 0 obj', '106 0 obj'].map((header) => three.indexOf(header));
    expect(await outcome(Buffer.from(three).fill(0, from, to))).toBe('damaged');
    expect(await outcome(Buffer.concat([three.subarray(0, from), three.subarray(to)]))).toBe('damaged');
  });
});

it.each([
  ['empty', Buffer.alloc(20_000)],
  ['not-pdf', Buffer.from('Dear colleague,\nsee the attached file.')],
  ['not-pdf', Buffer.from('\xff\xd8\xff\xe0\0\x10JFIF', 'latin1')],
  ['web-page', Buffer.from('\ufeff<!DOCTYPE html><p>Sign in', 'utf16le')],
  ['web-page', Buffer.from('<html><body>Files start with %PDF-1.7</body></html>')],
  [
    'certificate',
    pagedPdf({ count: 1, trailer: '/Encrypt << /Filter /Adobe.PubSec /SubFilter /adbe.pkcs7.s5 /V 4 >>' }),
  ],
  ['unknown-protection', pagedPdf({ count: 1, trailer: '/Encrypt << /Filter /EBX_HANDLER /V 4 >>' })],
])('names the cause %s', async (reason, bytes) => {
  await expect(inspect(bytes)).rejects.toMatchObject({ code: 'CORRUPT', reason });
});

it('names a file that storage will not open', async () => {
  await expect(engine.inspect({ path: newPath() })).rejects.toMatchObject({ reason: 'storage-failed' });
});

describe('limits', () => {
  const withXrefStream = (entries, data) =>
    Buffer.concat([
      Buffer.from('%PDF-1.7\n1 0 obj\n'),
      stream(`/Type /XRef /W [1 2 1] /Root 2 0 R ${entries}`, data),
      Buffer.from('\nendobj\nstartxref\n9\n%%EOF'),
    ]);

  it('refuses a structure stream past 256 MB without inflating it', async () => {
    const megabyte = deflateRawSync(Buffer.alloc(1 << 20), { finishFlush: constants.Z_FULL_FLUSH });
    const bomb = withXrefStream(
      '/Size 3 /Filter /FlateDecode',
      Buffer.concat([Buffer.from([0x78, 0x9c]), ...Array(300).fill(megabyte)]),
    );
    const before = process.memoryUsage().arrayBuffers;
    expect(await outcome(bomb)).toBe('stream-too-large');
    expect(process.memoryUsage().arrayBuffers - before).toBeLessThan(64 << 20);
  });

  it('refuses a run-length stream that grows by more than 16 MB', async () => {
    expect(await outcome(withXrefStream('/Size 3 /Filter /RunLengthDecode', Buffer.alloc(300_000, 0x81)))).toBe(
      'stream-too-large',
    );
  });

  it.each(['1 0 obj (\n', 'trailer (', '1 0 obj <<>>stream\n%PDF-\nendstream\n'])(
    'reads a file of unclosed %j a bounded number of times',
    async (unit) => {
      const bytes = Buffer.from(`%PDF-1.7\n${unit.repeat(5000)}`);
      const counted = memoryEngine(bytes);
      await expect(counted.engine.inspect({ path: '' })).rejects.toMatchObject({ code: 'CORRUPT' });
      expect(counted.bytesRead()).toBeLessThan(bytes.length * 50);
    },
  );

  it('refuses more than 8,388,607 objects', async () => {
    expect(await outcome(withXrefStream('/Size 9000000', ''))).toBe('too-many-objects');
  });

  it('refuses nesting past 256 levels, in an object or in the page tree', async () => {
    expect(await outcome(pagedPdf({ count: 1, catalog: `/X ${'['.repeat(100_000)}` }))).toBe('too-deep');
    const objects = { 1: '<< /Pages 2 0 R >>', 302: '<< /Type /Page >>' };
    for (let number = 2; number < 302; number++) objects[number] = `<< /Count 1 /Kids [${number + 1} 0 R] >>`;
    expect(await outcome(buildPdf(objects))).toBe('too-deep');
  });
});

it.each([
  ['2,000 pages', () => pagedPdf({ count: 2000, content: () => showText('x'.repeat(2000)) }), 2000],
  [
    '2,000 packed pages',
    () =>
      resaved(
        pagedPdf({ count: 2000, content: () => showText(randomBytes(900).toString('hex')) }),
        '--object-streams=generate',
      ),
    2000,
  ],
  ['a 40 MB scan', () => pagedPdf({ count: 40, content: () => `%${'x'.repeat(1 << 20)}` }), 40],
])('checks %s by reading under 200 KB', async (_, build, pageCount) => {
  const counted = memoryEngine(build());
  expect(await counted.engine.inspect({ path: '' })).toMatchObject({ pageCount });
  expect(counted.bytesRead()).toBeLessThan(200_000);
});
