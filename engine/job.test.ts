import { existsSync, statSync } from 'node:fs';

import { nodeFiles, nodeHost } from '../testing/nodeHost';
import { PdfError } from './errors';
import { createPdfEngine } from './pdfEngine';
import { pagedPdf } from './testing/buildPdf';
import { newPath, saved } from './testing/workspace';

const input = { path: saved(pagedPdf({ count: 40, content: (n) => `%${'x'.repeat(n === 1 ? 3 << 20 : 9000)}` })) };
const draft = { title: '', body: 'word '.repeat(9000), pageSize: 'A4', fontSize: 12 };
const halves = (paths) =>
  paths.map((path, half) => ({ path, pages: Array.from({ length: 20 }, (_, step) => 40 - half * 20 - step) }));

function watchedEngine(onWrite = () => {}) {
  const seen = { open: 0, largestRead: 0 };
  const track = (file) => (seen.open++, { ...file, close: () => (seen.open--, file.close()) });
  const files = {
    ...nodeFiles,
    async openSource(path) {
      const source = await nodeFiles.openSource(path);
      const read = (position, length) => (
        (seen.largestRead = Math.max(seen.largestRead, length)),
        source.read(position, length)
      );
      return track({ ...source, read });
    },
    async openSink(path) {
      const sink = await nodeFiles.openSink(path);
      return track({ ...sink, write: (bytes) => (onWrite(path), sink.write(bytes)) });
    },
  };
  return { engine: createPdfEngine({ ...nodeHost, files }), seen };
}

// A clock that runs fast makes the engine rest often, however quick the machine.
beforeEach(() => {
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 5));
});
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['merge', (engine, [, path], options) => engine.merge([input, input], path, options)],
  ['split', (engine, paths, options) => engine.pickPages(input, halves(paths), options)],
  ['delete', (engine, [, path], options) => engine.deletePages(input, [40], path, options)],
  ['lock', (engine, [, path], options) => engine.encrypt(input, 'abcd', path, options)],
  ['text', (engine, [, path], options) => engine.createText(draft, path, options)],
])('%s', (_, run) => {
  let paths;
  beforeEach(() => (paths = [newPath(), newPath()]));

  it('reports rising progress and the true size, reading in small parts', async () => {
    const { engine, seen } = watchedEngine();
    const reports = [];
    const outputs = [await run(engine, paths, { onProgress: (fraction) => reports.push(fraction) })].flat();
    expect(reports.length).toBeGreaterThan(2);
    expect(reports).toEqual([...reports].sort((a, b) => a - b));
    expect(reports.at(-1)).toBe(1);
    for (const { path, sizeBytes } of outputs) expect(statSync(path).size).toBe(sizeBytes);
    expect(seen.open).toBe(0);
    expect(seen.largestRead).toBeLessThan(300_000);
  });

  it('removes every output when cancelled', async () => {
    const { engine, seen } = watchedEngine();
    const signal = { aborted: false };
    const onProgress = (fraction) => (signal.aborted ||= fraction > 0.6);
    await expect(run(engine, paths, { signal, onProgress })).rejects.toMatchObject({ code: 'CANCELLED' });
    expect([...paths.map(existsSync), seen.open]).toEqual([false, false, 0]);
  });

  it.each([
    ['no-space', new PdfError('no-space')],
    ['storage-failed', new Error('I/O error')],
  ])('removes every output when a write fails with %s', async (reason, failure) => {
    const { engine, seen } = watchedEngine((path) => {
      if (path === paths[1]) throw failure;
    });
    await expect(run(engine, paths)).rejects.toMatchObject({ reason });
    expect([...paths.map(existsSync), seen.open]).toEqual([false, false, 0]);
  });
});
