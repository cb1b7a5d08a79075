import { Platform } from 'react-native';

import { appFiles, device, sample } from '@/testing/phone/device';
import { expectTidy, faultEachCall, storedBytes } from '@/testing/phone/faults';
import { launch, pick, pickAndImport, until } from '@/testing/phone/launch';
import manifest from '@/testing/samples/manifest.json';

let app;
beforeEach(async () => {
  app = await launch();
});

const rows = () => app.useImports.getState().rows;
const outcomes = () => rows().map(({ state }) => state.reason ?? state.kind);
const names = (documents) => documents.map(({ name }) => name);
const two = (overrides?) => sample('two-pages.pdf', overrides);
const three = (overrides?) => sample('three-pages.pdf', overrides);

function holdCopies() {
  let release;
  device.copyGate = new Promise((resolve) => (release = resolve));
  return release;
}

test('every sample gives the result in its manifest, and the bad ones leave nothing behind', async () => {
  await pickAndImport(app, ...manifest.map(({ file }) => sample(file)));
  manifest.forEach(({ file, pages, encrypted, password, error }, index) => {
    const { state } = rows()[index];
    expect([file, state.kind]).toEqual([file, error ? 'failed' : 'imported']);
    if (error) return;
    const document = app.documentById(state.documentId);
    expect(document).toMatchObject({ isEncrypted: encrypted, needsPassword: Boolean(password), origin: 'imported' });
    expect(password ? [pages, null] : [pages]).toContain(document.pageCount);
    expect(storedBytes(document)).toEqual(sample(file).bytes);
  });
  expect(outcomes().slice(-5, -1)).toEqual(['empty', 'web-page', 'cut-short', 'no-pages']);
  expect(app.summarizeImports(rows())).toMatchObject({ total: 26, imported: 21, failed: 5, remaining: 0, fraction: 1 });
  await app.dismissImports();
  expectTidy(app);
});

test('awkward names are kept as far as the rules allow and never become a path', async () => {
  const raw = [
    'Отчёт 1.pdf',
    '100% #1.pdf',
    'a%20b.pdf',
    'a:b?.PDF',
    '../x.pdf',
    `${'n'.repeat(296)}.pdf`,
    '📄 ok.pdf',
  ];
  const documents = await pickAndImport(app, ...raw.map((name) => two({ name })));
  expect(names(documents)).toEqual(['Отчёт 1', '100% #1', 'a%20b', 'a_b_', '.._x', 'n'.repeat(120), '📄 ok']);
  for (const { id, uri } of documents) expect(uri).toBe(`documents/${id}.pdf`);
  expectTidy(app);
});

test('no size, a wrong size or no name imports with the true size and a sensible name', async () => {
  const claims = [{ claimedSize: null }, { claimedSize: 5 }, { claimedSize: 9_000_000 }, { claimedSize: -1 }];
  const files = claims.map((claim, index) => two({ ...claim, name: `scan ${index}` }));
  const documents = await pickAndImport(app, ...files, two({ name: '.pdf' }));
  expect(documents.map(({ sizeBytes }) => sizeBytes)).toEqual(Array(5).fill(two().bytes.length));
  expect(names(documents)).toEqual(['scan 0', 'scan 1', 'scan 2', 'scan 3', 'Untitled']);
});

test('a cloud file that yields nothing is refused as empty, and a retry brings it in late', async () => {
  const cloudFile = two({ bytes: new Uint8Array(), claimedSize: 20_000 });
  const onLateDocument = jest.fn();
  expect(await app.importFiles(await pick(app, cloudFile), { onLateDocument })).toEqual([]);
  expect(outcomes()).toEqual(['empty']);

  cloudFile.bytes = two().bytes;
  for (const path of device.disk.filesUnder(device.container)) device.disk.place(path, two().bytes);
  await app.retryImport(rows()[0].id);
  expect(outcomes()).toEqual(['imported']);
  expect(onLateDocument.mock.calls).toEqual([[expect.objectContaining({ name: 'two-pages', pageCount: 2 })]]);
});

test('a file that throws on copy does not stop the others', async () => {
  const documents = await pickAndImport(app, two(), sample('five-pages.pdf', { isUnreadable: true }), three());
  expect(names(documents)).toEqual(['two-pages', 'three-pages']);
  expect(outcomes()).toEqual(['imported', 'storage-failed', 'imported']);
  expectTidy(app);
});

test('a provider that can only stream its file still imports', async () => {
  const [document] = await pickAndImport(app, two({ isPiped: true }));
  expect(storedBytes(document)).toEqual(two().bytes);
});

test('a cancelled or failed picker changes nothing', async () => {
  device.pickerAnswers.push('cancel', 'reject');
  expect(await app.pickDeviceFiles({ multiple: true })).toEqual({ kind: 'cancelled' });
  expect(await app.pickDeviceFiles({ multiple: true })).toEqual({ kind: 'failed' });
  expect([rows(), appFiles()]).toEqual([[], []]);
});

test('a second pick joins the queue, and two different files with one name are both kept', async () => {
  const release = holdCopies();
  const first = app.importFiles(await pick(app, two({ name: 'Scan.pdf' })));
  const second = app.importFiles(await pick(app, three({ name: 'scan.PDF' })));
  expect(outcomes()).toEqual(['copying', 'waiting']);
  release();
  expect([...(await first), ...(await second)]).toMatchObject([
    { name: 'Scan', pageCount: 2 },
    { name: 'scan (2)', pageCount: 3 },
  ]);
});

test('the same name and bytes are already in Files, even under a clash suffix, until a copy is asked for', async () => {
  const sameSize = [sample('five-pages.pdf', { name: 'a' }), sample('five-pages.pdf', { name: 'a' })];
  sameSize[1].bytes[7] = '3'.charCodeAt(0);
  const documents = await pickAndImport(app, ...sameSize);
  expect(names(documents)).toEqual(['a', 'a (2)']);
  await app.dismissImports();

  expect(await pickAndImport(app, sameSize[1], sameSize[0])).toEqual([documents[1], documents[0]]);
  expect(outcomes()).toEqual(['repeat', 'repeat']);
  await app.importCopy(rows()[0].id);
  expect(rows()[0]).toMatchObject({ name: 'a (3)', state: { kind: 'imported' } });
  await app.dismissImports();
  expectTidy(app);
});

test('cancelling one file or all takes effect without waiting for the copy, and a retry works', async () => {
  const release = holdCopies();
  const batch = app.importFiles(await pick(app, two(), three(), sample('six-pages.pdf')));
  await until(() => rows()[0].state.fraction > 0);
  await app.cancelImport(rows()[1].id);
  expect(outcomes()).toEqual(['copying', 'cancelled', 'waiting']);
  await app.cancelAllImports();
  expect([await batch, outcomes()]).toEqual([[], ['cancelled', 'cancelled', 'cancelled']]);

  release();
  await app.retryImport(rows()[0].id);
  await app.dismissImports();
  expect(names(app.allDocuments())).toEqual(['two-pages']);
  expectTidy(app);
});

test('a file is refused unless twice its size is free', async () => {
  device.disk.claimedFreeBytes = 2 * two().bytes.length;
  await pickAndImport(app, three(), two());
  expect(outcomes()).toEqual(['no-space', 'imported']);
});

test('storage that fills in the middle of a copy leaves no half file', async () => {
  await pickAndImport(app, two());
  const files = await pick(app, three());
  device.disk.claimedFreeBytes = 1e9;
  device.disk.capacity -= device.disk.freeBytes - 700;
  await app.importFiles(files);
  expect(outcomes()).toEqual(['imported', 'no-space']);
  await app.dismissImports();
  expectTidy(app);
});

test('a failed index write fails the row and takes its file back out', async () => {
  device.beforeCall = (call) => {
    if (call === 'multiSet') throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  };
  expect(await pickAndImport(app, two())).toEqual([]);
  expect(outcomes()).toEqual(['no-space']);
  await app.dismissImports();
  expect(appFiles()).toEqual([]);
});

test.each(['error', 'kill'])('one %s at any step of an import loses nothing', async (fault) => {
  const calls = await faultEachCall(fault, {
    prepare: async (app) => ({ earlier: await pickAndImport(app, two()), files: await pick(app, three(), two()) }),
    act: (app, { files }) => app.importFiles(files),
    async check(app, { earlier: [earlier] }) {
      expect(app.documentById(earlier.id)).toEqual(earlier);
      for (const document of app.allDocuments()) {
        expect(storedBytes(document)).toEqual((document.pageCount === 2 ? two() : three()).bytes);
      }
    },
  });
  expect([...calls]).toEqual(expect.arrayContaining(['copy', 'copy, second half', 'readBytes', 'move', 'multiSet']));
});

describe.each(Platform.OS === 'android' ? [false, true] : [false])('a folder, with opaque ids: %s', (hasOpaqueIds) => {
  test('lists its PDFs in natural order, and counts a subfolder that will not open', async () => {
    const paths = [
      'Week 10/a.pdf',
      'scan 14.pdf',
      'Week 2 extra/a.pdf',
      'Week 2/x/a.pdf',
      'Week 2/b.pdf',
      'scan 4.pdf',
    ];
    const folder = { ...Object.fromEntries(paths.map((path) => [path, two().bytes])), private: null };
    device.pickerAnswers.push({ folder, hasOpaqueIds });
    const { value } = await app.pickDeviceFolder();
    expect(value.files.map(({ folder, name }) => `${folder}/${name}`)).toEqual([
      '/scan 4.pdf',
      '/scan 14.pdf',
      'Week 2/b.pdf',
      'Week 2/x/a.pdf',
      'Week 2 extra/a.pdf',
      'Week 10/a.pdf',
    ]);
    expect(value.skippedFolders).toBe(1);
    await app.importFiles(value.files);
    await app.dismissImports();
    expect(names(app.allDocuments())).toEqual(['scan 4', 'scan 14', 'b', 'a']);
    expect(Platform.OS === 'android' || device.disk.filesUnder('/shared').length === paths.length).toBe(true);
  });
});

test("iCloud's placeholder in a folder is offered, and refused as not downloaded", async () => {
  device.pickerAnswers.push({ folder: { '.Lease.pdf.icloud': new Uint8Array(170) } });
  await app.importFiles((await app.pickDeviceFolder()).value.files);
  expect(rows()).toMatchObject([{ name: 'Lease', state: { reason: 'empty' } }]);
});
