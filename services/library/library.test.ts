import { Platform } from 'react-native';

import { appFiles, device, documentRoot, sample } from '@/testing/phone/device';
import { expectTidy, faultEachCall, storedBytes } from '@/testing/phone/faults';
import { launch, pickAndImport } from '@/testing/phone/launch';

let app, two, locked;
beforeEach(async () => {
  app = await launch();
  [two, locked] = await pickAndImport(app, sample('two-pages.pdf'), sample('locked-packed.pdf'));
});

const keyOf = ({ id }) => [...device.values.keys()].find((key) => key.endsWith(id));

test('the library survives a restart, even when the storage root has moved', async () => {
  device.disk.rename(device.container, '/moved');
  device.container = '/moved';
  app = await launch();
  expect(app.allDocuments()).toEqual([two, locked]);
  expect(await app.checkPassword(locked, 'abcd1234')).toEqual({ kind: 'right', pageCount: 5 });
});

test('iOS keeps Documents and scratch files out of its backup', () => {
  const folders = device.excludedFromBackup.map((path) => path.replace(`${documentRoot()}/`, '').split('/')[0]);
  expect(folders.sort()).toEqual(Platform.OS === 'ios' ? ['documents', 'scratch'] : []);
});

test('the right password fills in a hidden page count for good, and a wrong one does not', async () => {
  expect(await app.checkPassword(locked, 'wrong')).toEqual({ kind: 'wrong' });
  expect(await app.checkPassword(locked, '')).toEqual({ kind: 'wrong' });
  expect(app.documentById(locked.id).pageCount).toBeNull();
  await app.checkPassword(locked, 'abcd1234');
  expect((await launch()).documentById(locked.id)).toMatchObject({ pageCount: 5, needsPassword: true });
});

test('a rename is kept, may change only the case, and gets a suffix on a clash', async () => {
  expect((await app.renameDocument(two.id, 'TWO-pages.pdf')).name).toBe('TWO-pages');
  expect((await app.renameDocument(locked.id, 'two-pages')).name).toBe('two-pages (2)');
  expect((await launch()).documentById(locked.id).name).toBe('two-pages (2)');
});

test('a rename that cannot be saved changes nothing', async () => {
  device.beforeCall = () => {
    throw new Error('disk I/O error');
  };
  await expect(app.renameDocument(two.id, 'New')).rejects.toMatchObject({ reason: 'storage-failed' });
  expect(app.documentById(two.id)).toEqual(two);
});

test('sharing uses the name of the Document, cut to what a file system takes, and deleting removes the copy', async () => {
  expect(await app.shareDocument(await app.renameDocument(two.id, '密'.repeat(120)))).toBe('handed-over');
  expect(device.shared).toEqual([
    { name: `${'密'.repeat(83)}.pdf`, bytes: storedBytes(two), mimeType: 'application/pdf' },
  ]);
  await app.deleteDocuments([two.id]);
  expect(app.allDocuments()).toEqual([locked]);
  expectTidy(app);
});

test('a double tap on Share opens one sheet, with the whole file', async () => {
  await Promise.all([app.shareDocument(two), app.shareDocument(two)]);
  expect(device.shared).toMatchObject([{ bytes: storedBytes(two) }]);
});

test('says when sharing is unavailable', async () => {
  device.canShare = false;
  expect(await app.shareDocument(two)).toBe('unavailable');
});

test.each(['{"id":', 'null', '{"name":5}'])('a row damaged to %s is listed again from its file', async (damage) => {
  device.values.set(keyOf(two), damage);
  app = await launch();
  expect(app.documentById(locked.id)).toEqual(locked);
  expect(app.documentById(two.id)).toMatchObject({
    name: expect.stringMatching(/^Recovered_\d{8}_\d{4}$/),
    pageCount: 2,
  });
  expectTidy(app);
});

test('with the whole index gone, every stored file comes back, even one that cannot be read', async () => {
  device.values.clear();
  device.disk.place(`${documentRoot()}/${two.uri}`, new Uint8Array(10));
  app = await launch();
  expect(app.documentById(two.id)).toMatchObject({ pageCount: null, isEncrypted: false, sizeBytes: 10 });
  expect(app.documentById(locked.id)).toMatchObject({ needsPassword: true });
  expect(app.documentById(two.id).name).not.toBe(app.documentById(locked.id).name);
});

test('an index that will not answer for one launch shows every file and loses no name', async () => {
  jest.spyOn(device.values, 'get').mockImplementation(() => {
    throw new Error('database is locked');
  });
  expect((await launch()).allDocuments()).toHaveLength(2);
  device.values.get.mockRestore();
  expect((await launch()).allDocuments()).toEqual([two, locked]);
});

test('a launch drops a row whose file is gone, and clears the scratch folder', async () => {
  await app.shareDocument(locked);
  device.disk.remove(`${documentRoot()}/${two.uri}`);
  app = await launch();
  expect(app.allDocuments()).toEqual([locked]);
  expectTidy(app);
});

test.each(['error', 'kill'])('one %s at any step of a delete harms no other Document', async (fault) => {
  const calls = await faultEachCall(fault, {
    prepare: (app) => pickAndImport(app, sample('two-pages.pdf'), sample('three-pages.pdf')),
    act: (app, [doomed]) => app.deleteDocuments([doomed.id]),
    check: async (app, [doomed, kept]) => expect([[kept], [doomed, kept]]).toContainEqual(app.allDocuments()),
  });
  expect([...calls]).toEqual(['delete', 'multiRemove']);
});

test('clearing everything leaves only the settings, and the app goes on working', async () => {
  await app.updateSettings({ sortBy: 'name' });
  await app.shareDocument(two);
  await app.startLock({ documentId: two.id }, 'abcd').finished;
  await pickAndImport(app, sample('cut-short.pdf'));
  app.startMerge([{ documentId: two.id }, { documentId: two.id }], 'Unfinished');
  await app.eraseEverything();
  expect([appFiles(), app.allDocuments(), app.useJobs.getState().jobs, app.useImports.getState().rows]).toEqual([
    [],
    [],
    [],
    [],
  ]);
  expect([...device.values.keys()]).toEqual(['pagefold.v1.settings.all']);
  expect(await pickAndImport(app, sample('two-pages.pdf'))).toHaveLength(1);
});

test('5,000 Documents load, and an import writes one small value', async () => {
  const row = device.values.get(keyOf(two));
  for (let index = 0; index < 5000; index++) {
    const id = two.id.slice(0, -4) + String(index).padStart(4, '0');
    device.values.set(keyOf(two).replace(two.id, id), row.replaceAll(two.id, id));
    device.disk.place(`${documentRoot()}/documents/${id}.pdf`, new Uint8Array(1));
  }
  app = await launch();
  const before = app.allDocuments().length;
  const write = jest.spyOn(device.values, 'set');
  await pickAndImport(app, sample('three-pages.pdf'));
  expect(before).toBeGreaterThan(5000);
  expect(write.mock.calls.map(([, value]) => value.length < 1000)).toEqual([true]);
});
