import { JOB_HISTORY_LENGTH } from '@/constants/limits';
import { device, kill, sample } from '@/testing/phone/device';
import { expectTidy, faultEachCall } from '@/testing/phone/faults';
import { launch, pickAndImport } from '@/testing/phone/launch';

let app, ten, locked;
beforeEach(async () => {
  app = await launch();
  const documents = await pickAndImport(
    app,
    sample('ten-pages.pdf', { name: 'Ten' }),
    sample('locked-packed.pdf', { name: 'Bank' }),
  );
  [ten, locked] = documents.map(({ id }) => ({ documentId: id }));
});

const withPassword = (password = 'abcd1234') => ({ ...locked, password });
const statuses = () => app.useJobs.getState().jobs.map(({ status }) => status);

async function outputsOf(started) {
  const job = await started.finished;
  expect(job).toMatchObject({ status: 'done', error: null });
  expectTidy(app);
  return job.outputIds.map(app.documentById);
}
const summaryOf = async (started) => (await outputsOf(started)).map(({ name, pageCount }) => `${name}: ${pageCount}`);

/** Calls back at the first write of a job's output. */
function whenWriting(act, at = 'writeBytes') {
  device.beforeCall = (call) => {
    if (call !== at) return;
    device.beforeCall = undefined;
    act();
  };
}

test('a merge gives one output with the pages of all its inputs', async () => {
  const started = app.startMerge([ten, withPassword(), ten], 'Pack.pdf');
  expect(await outputsOf(started)).toMatchObject([
    { name: 'Pack', pageCount: 25, origin: 'output', isEncrypted: false, sourceJobId: started.id },
  ]);
});

test('outputs are named as each tool says, and clashes get a suffix', async () => {
  expect(await summaryOf(app.startSplit(ten, { everyN: 4 }))).toEqual(['Ten_part1: 4', 'Ten_part2: 4', 'Ten_part3: 2']);
  const ranges = [
    [1, 3],
    [3, 3],
  ];
  expect(await summaryOf(app.startSplit(ten, { ranges }))).toEqual(['Ten_part1 (2): 3', 'Ten_part2 (2): 1']);
  expect(await summaryOf(app.startSplit(withPassword(), { everyN: 3 }))).toEqual(['Bank_part1: 3', 'Bank_part2: 2']);
  expect(await summaryOf(app.startExtract(ten, [9, 2, 9]))).toEqual(['Ten_pages: 2']);
  expect(await summaryOf(app.startDeletePages(ten, [2, 5], true))).toEqual(['Ten_edited: 8']);
  expect(await summaryOf(app.startUnlock(withPassword()))).toEqual(['Bank_unlocked: 5']);
  expect(await outputsOf(app.startLock(ten, 'abcd'))).toMatchObject([
    { name: 'Ten_locked', pageCount: 10, isEncrypted: true, needsPassword: true },
  ]);
  expect(app.documentById(ten.documentId)).toBeDefined();
});

test('a long name gives way to the suffix', async () => {
  await app.renameDocument(ten.documentId, 'n'.repeat(120));
  expect(await summaryOf(app.startExtract(ten, [1]))).toEqual([`${'n'.repeat(114)}_pages: 1`]);
});

test('a text page is a created Document, named after its title', async () => {
  const draft = { title: 'Cover: note', body: 'Hello', pageSize: 'A4', fontSize: 12 };
  expect(await outputsOf(app.startCreateText(draft))).toMatchObject([{ name: 'Cover_ note', origin: 'created' }]);
  expect((await outputsOf(app.startCreateText({ ...draft, title: ' ' })))[0].name).toMatch(/^Text_\d{8}_\d{4}$/);
});

test('without Keep originals the original goes, but only if the copy was made', async () => {
  const everyPage = Array.from({ length: 10 }, (_, index) => index + 1);
  expect((await app.startDeletePages(ten, everyPage, false).finished).status).toBe('failed');
  expect(await summaryOf(app.startDeletePages(ten, [1], false))).toEqual(['Ten_edited: 9']);
  expect(app.documentById(ten.documentId)).toBeUndefined();
});

test('a refusal names its reason and its input, and writes nothing', async () => {
  expect(await app.startMerge([ten, withPassword('wrong')], 'Pack').finished).toMatchObject({
    status: 'failed',
    error: 'password-wrong',
    failedInput: 1,
  });
  for (const everyN of [0, 1.5, 10]) {
    expect((await app.startSplit(ten, { everyN }).finished).error).toBe('page-out-of-range');
  }
  expect(app.allDocuments()).toHaveLength(2);
  expectTidy(app);
});

test('a job is refused unless twice its output is free, and fails cleanly if the disk fills anyway', async () => {
  device.disk.claimedFreeBytes = 4 * app.documentById(ten.documentId).sizeBytes - 1;
  expect((await app.startMerge([ten, ten], 'Pack').finished).error).toBe('no-space');
  device.disk.capacity -= device.disk.freeBytes - 2000;
  expect((await app.startSplit(ten, { everyN: 1 }).finished).error).toBe('no-space');
  expect(app.allDocuments()).toHaveLength(2);
  expectTidy(app);
});

test('one job runs at a time, and a waiting one can be cancelled', async () => {
  const seen = [];
  whenWriting(() => seen.push(statuses()));
  const jobs = [1, 2, 3].map((page) => app.startExtract(ten, [page]));
  await app.cancelJob(jobs[1].id);
  await Promise.all(jobs.map(({ finished }) => finished));
  expect(seen).toMatchObject([['pending', expect.any(String), 'running']]);
  expect(statuses()).toEqual(['done', 'cancelled', 'done']);
});

test.each(['writeBytes', 'move'])('cancelling a split at its first %s removes every part', async (call) => {
  const { id, finished } = app.startSplit(ten, { everyN: 1 });
  let cancelled;
  whenWriting(() => (cancelled = app.cancelJob(id)), call);
  expect(await finished).toMatchObject({ status: 'cancelled', outputIds: [] });
  await cancelled;
  expect(app.allDocuments()).toHaveLength(2);
  expectTidy(app);
});

test('a cancel that comes after the outputs are in Files does not disown them', async () => {
  const started = app.startDeletePages(ten, [1], false);
  whenWriting(() => app.cancelJob(started.id), 'delete');
  expect(await summaryOf(started)).toEqual(['Ten_edited: 9']);
});

test('deleting an input ends the jobs that need it, and finished jobs keep its id', async () => {
  const earlier = await app.startExtract(ten, [1]).finished;
  let deletion;
  whenWriting(() => (deletion = app.deleteDocuments([ten.documentId])));
  const jobs = [app.startMerge([withPassword(), ten], 'Pack'), app.startLock(ten, 'abcd')];
  expect(await Promise.all(jobs.map(({ finished }) => finished))).toMatchObject([
    { error: 'file-deleted', failedInput: 1 },
    { error: 'file-deleted', failedInput: 0 },
  ]);
  await deletion;
  expect((await app.startLock(ten, 'abcd').finished).error).toBe('file-deleted');
  expect(app.useJobs.getState().jobs).toContainEqual(earlier);
  expectTidy(app);
});

test('running and waiting jobs are interrupted on the next launch, until dismissed', async () => {
  whenWriting(kill);
  await Promise.all([app.startLock(ten, 'abcd').finished, app.startExtract(ten, [1]).finished]);
  app = await launch();
  const { jobs } = app.useJobs.getState();
  expect(jobs).toMatchObject(Array(2).fill({ status: 'failed', error: 'interrupted' }));
  expectTidy(app);
  await app.dismissJobs([jobs[0].id]);
  expect((await launch()).useJobs.getState().jobs).toEqual([jobs[1]]);
});

test('the history is bounded', async () => {
  for (let run = 0; run < JOB_HISTORY_LENGTH + 5; run++) await app.startExtract(ten, [1]).finished;
  expect(statuses()).toHaveLength(JOB_HISTORY_LENGTH);
  expect([...device.values.keys()].filter((key) => key.includes('.job.'))).toHaveLength(JOB_HISTORY_LENGTH);
});

test('no password or typed text is stored, kept in state or logged by any tool', async () => {
  const logs = ['log', 'info', 'warn', 'error', 'debug'].map((level) => jest.spyOn(console, level));
  const write = jest.spyOn(device.values, 'set');
  const input = withPassword();
  const jobs = [
    app.startMerge([input, ten], 'Pack'),
    app.startSplit(input, { everyN: 2 }),
    app.startExtract(input, [1]),
    app.startDeletePages(input, [1], true),
    app.startUnlock(input),
    app.startUnlock(withPassword('abcd1234-mistyped')),
    app.startLock(ten, 'abcd1234'),
    app.startCreateText({ title: '', body: 'abcd1234', pageSize: 'A4', fontSize: 12 }),
  ];
  const ended = await Promise.all(jobs.map(({ finished }) => finished));
  expect(ended.filter(({ status }) => status === 'done')).toHaveLength(7);
  const files = [...device.disk.files].map(([path, { bytes }]) => path + Buffer.from(bytes).toString('latin1'));
  const everything = [
    write.mock.calls,
    files,
    app.useJobs.getState(),
    app.allDocuments(),
    logs.map((log) => log.mock.calls),
  ];
  expect(JSON.stringify(everything)).not.toContain('abcd1234');
});

describe.each(['error', 'kill'])('one %s at any step', (fault) => {
  const prepare = async (app) => (await pickAndImport(app, sample('two-pages.pdf')))[0];

  test('of a split leaves the source, and only whole parts', async () => {
    const calls = await faultEachCall(fault, {
      prepare,
      act: (app, source) => app.startSplit({ documentId: source.id }, { everyN: 1 }).finished,
      async check(app, source) {
        const [first, ...parts] = app.allDocuments();
        expect(first).toEqual(source);
        for (const part of parts) expect(await app.checkPassword(part, '')).toEqual({ kind: 'right', pageCount: 1 });
        if (fault === 'error') expect([0, 2]).toContain(parts.length);
        expect(app.useJobs.getState().jobs.filter(app.isJobActive)).toEqual([]);
      },
    });
    expect([...calls]).toEqual(expect.arrayContaining(['create', 'writeBytes', 'move', 'multiSet']));
  });

  test('of replacing an original leaves the original or its whole copy', async () => {
    const calls = await faultEachCall(fault, {
      prepare,
      act: (app, source) => app.startDeletePages({ documentId: source.id }, [1], false).finished,
      async check(app) {
        const checks = await Promise.all(app.allDocuments().map((document) => app.checkPassword(document, '')));
        expect([[2], [2, 1], [1]]).toContainEqual(checks.map(({ pageCount }) => pageCount));
      },
    });
    expect([...calls]).toEqual(expect.arrayContaining(['writeBytes', 'move', 'delete']));
  });
});
