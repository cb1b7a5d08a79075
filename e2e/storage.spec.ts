import { cpSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';

import sirv from 'sirv';

import { expect, Pagefold, test } from './support/pagefold';
import { checkedPages, copySample, pagesReading, samplePath, writePdf } from './support/pdfs';

async function expectListed(app: Pagefold, names: unknown[]): Promise<void> {
  await app.page.bringToFront();
  await app.tab('Files');
  await expect.poll(async () => (await app.listed()).sort()).toEqual(names);
}

test('two tabs see each other’s imports, renames and deletes, and lose nothing', async ({ app, context }) => {
  const other = new Pagefold(await context.newPage());
  await other.page.goto('/');
  await other.importSamples('three-pages.pdf');
  await app.page.bringToFront();
  await app.importSamples('two-pages.pdf', 'six-pages.pdf');
  await expectListed(other, ['six-pages', 'three-pages', 'two-pages']);

  await other.menu('two-pages', 'Rename');
  await other.enter('Name', 'Lease');
  await app.page.bringToFront();
  await app.menu('six-pages', 'Delete');
  await app.tap('Delete');
  for (const tab of [other, app]) await expectListed(tab, ['Lease', 'three-pages']);
  await app.page.reload();
  await expectListed(app, ['Lease', 'three-pages']);
  expect(await app.storedFiles()).toHaveLength(2);
});

test('a launch clears the scratch files of a closed tab, but not those of an open one', async ({ app, context }) => {
  const leaveScratchFile = (tab: Pagefold, name: string) =>
    tab.page.evaluate(async (name) => {
      const scratch = await (await navigator.storage.getDirectory()).getDirectoryHandle('scratch');
      for await (const folder of scratch.values() as AsyncIterable<FileSystemDirectoryHandle>) {
        if ((await folder.keys().next()).done) await folder.getFileHandle(name, { create: true });
      }
    }, name);
  // The app may remove a folder while it is being listed.
  const scratchNames = () =>
    app.storedFiles().then((paths) => paths.map((path) => path.replace(/.*\//, '')).sort(), String);

  await app.tab('Files');
  await leaveScratchFile(app, 'of-the-open-tab');
  const other = new Pagefold(await context.newPage());
  await other.page.goto('/');
  await other.tab('Files');
  await leaveScratchFile(other, 'of-the-closed-tab');
  expect(await scratchNames()).toEqual(['of-the-closed-tab', 'of-the-open-tab']);
  await other.page.close();
  await expect.poll(() => app.page.evaluate(async () => (await navigator.locks.query()).held?.length)).toBe(1);

  await (await context.newPage()).goto('/');
  await expect.poll(scratchNames).toEqual(['of-the-open-tab']);
});

test('with the index damaged or gone, every stored PDF is listed again and opens', async ({ app }) => {
  await app.importSamples('two-pages.pdf', 'three-pages.pdf');
  await app.page.evaluate(() => {
    const [first, second] = Object.keys(localStorage).filter((key) => key.includes('.document.'));
    localStorage.setItem(first, '{"cut');
    localStorage.removeItem(second);
  });
  await app.page.reload();
  await expectListed(app, Array(2).fill(expect.stringMatching(/^Recovered_/)));
  await app.button(/^Recovered_.*, 3 pages/).click();
  await expect(app.page.getByText('Three page 1')).toBeVisible();
});

test('when storage fills, the file is refused and the others stay whole', async ({ app, context, baseURL }, info) => {
  await app.importSamples('two-pages.pdf');
  const browser = await context.newCDPSession(app.page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 6_000_000 });
  // The check before the copy is told that there is room, so that the write itself fails.
  await app.page.evaluate(() => (navigator.storage.estimate = async () => ({ quota: 1e12, usage: 0 })) && null);
  await app.pick('Import', [
    writePdf(info.outputPath('Scan.pdf'), 'Scan', 1, 20_000_000),
    samplePath('three-pages.pdf'),
  ]);
  await app.tap('Details');
  await expect(app.item('Scan')).toContainText('Not enough space');
  await expect(app.item('three-pages')).toContainText('Imported');
  expect(await app.storedFiles()).toHaveLength(2);
});

test('a job cut off by a reload is reported, and leaves no partial output', async ({ app }, info) => {
  await app.openTool('Lock / Unlock', writePdf(info.outputPath('Scan.pdf'), 'Scan', 3, 5_000_000));
  // Holding the library's lock keeps the job from saving what it has written.
  await app.page.evaluate(
    () => new Promise((held) => navigator.locks.request('pagefold.library', () => new Promise(() => held(null)))),
  );
  await app.lockWith('abcd1234');
  await expect.poll(() => app.storedFiles()).toHaveLength(2);
  await app.page.reload();
  await expect(app.text(/Interrupted — please retry/)).toBeVisible();
  await expect.poll(() => app.storedFiles().catch(() => [])).toHaveLength(1);
});

test('a dropped folder brings in the PDFs of its subfolders', async ({ app, context }, info) => {
  copySample('two-pages.pdf', info.outputPath('Scans/scan 14.pdf'));
  copySample('three-pages.pdf', info.outputPath('Scans/March/scan 4'));
  copySample('manifest.json', info.outputPath('Scans/notes.json'));
  await app.tab('Files');
  const browser = await context.newCDPSession(app.page);
  const data = { items: [], files: [info.outputPath('Scans')], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await browser.send('Input.dispatchDragEvent', { type, x: 200, y: 400, data });
  }
  await expectListed(app, ['scan 14', 'scan 4']);
});

test('the site works from a folder of another static server', async ({ page }, info) => {
  cpSync(resolve(process.env.WEB_DIR ?? 'dist/web'), info.outputPath('www/tools/pagefold'), { recursive: true });
  const server = createServer(sirv(info.outputPath('www')));
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/tools/pagefold/`);
  server.close().closeAllConnections();

  const app = new Pagefold(page);
  await app.openMerge(samplePath('two-pages.pdf'), samplePath('three-pages.pdf'));
  await app.tap('Merge');
  expect(checkedPages(await app.sharedFile())).toEqual([
    ...pagesReading('Two', 1, 2),
    ...pagesReading('Three', 1, 2, 3),
  ]);
});
