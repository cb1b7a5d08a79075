import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { hasQpdfWarnings, pagePixels } from './testing/readers';
import { engine, newPath, sample } from './testing/workspace';

const folder = process.env.PDF_CORPUS ?? join(__dirname, '../../shared/corpus');
if (!existsSync(folder)) throw new Error(`No corpus at ${folder}. Set PDF_CORPUS to a folder with a manifest.json.`);
const manifest = JSON.parse(readFileSync(join(folder, 'manifest.json'), 'utf8'));

describe.each(manifest)('$file', ({ file, pages, encrypted, password, ownerPassword }) => {
  const input = { path: join(folder, file), password: password || undefined };
  let pixels;
  let isClean;
  beforeAll(() => {
    pixels = pagePixels(input.path, input.password);
    isClean = !hasQpdfWarnings(input.path, input.password);
  });

  it('imports with its page count and lock state', async () => {
    const facts = await engine.inspect({ path: input.path });
    expect(facts).toMatchObject({ isEncrypted: encrypted, needsPassword: Boolean(password) });
    expect(password ? [pages, null] : [pages]).toContain(facts.pageCount);
    for (const known of [input.password, ownerPassword || input.password]) {
      expect(await engine.inspect({ ...input, password: known })).toMatchObject({
        pageCount: pages,
        needsPassword: false,
      });
    }
  });

  it('draws the same when merged', async () => {
    const other = sample('two-pages.pdf');
    const { path } = await engine.merge([{ path: other }, input, input], newPath());
    expect(pagePixels(path)).toEqual([...pagePixels(other), ...pixels, ...pixels]);
    expect(isClean && hasQpdfWarnings(path)).toBe(false);
  });

  it('draws the same when split', async () => {
    const size = Math.ceil(pages / 8);
    const parts = Array.from({ length: Math.ceil(pages / size) }, (_, part) => ({
      path: newPath(),
      pages: Array.from({ length: Math.min(size, pages - part * size) }, (_, step) => part * size + step + 1),
    }));
    const outputs = await engine.pickPages(input, parts);
    expect(outputs.flatMap(({ path }) => pagePixels(path))).toEqual(pixels);
    expect(isClean && outputs.some(({ path }) => hasQpdfWarnings(path))).toBe(false);
  });

  if (pages > 1) {
    it('draws the same without its first page', async () => {
      const { path } = await engine.deletePages(input, [1], newPath());
      expect(pagePixels(path)).toEqual(pixels.slice(1));
    });
  }

  it('draws the same when locked, and when unlocked again', async () => {
    const locked = await engine.encrypt(input, 'pässwört 密码', newPath());
    const { path } = await engine.decrypt({ path: locked.path, password: 'pässwört 密码' }, newPath());
    expect(pagePixels(locked.path, 'pässwört 密码')).toEqual(pixels);
    expect(pagePixels(path)).toEqual(pixels);
    expect(isClean && hasQpdfWarnings(path)).toBe(false);
  });
});
