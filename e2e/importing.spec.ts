import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import manifest from '../testing/samples/manifest.json';
import { expect, test } from './support/pagefold';
import { checkedPages, copySample, samplePath, writePdf } from './support/pdfs';

const UNREADABLE = "This file couldn't be read as a PDF";
const scratch = (name: string): string => test.info().outputPath(name);

test.describe('in a window tall enough for every row', () => {
  test.use({ viewport: { width: 390, height: 2600 } });

  test('every sample gives the result in its manifest', async ({ app, page }) => {
    const causes: Record<string, string> = {
      empty: 'empty or not yet downloaded',
      'login-page': 'a web page',
      'cut-short': 'cut short',
      'no-pages': 'no pages',
      'page-loop': 'no pages',
    };
    const samples = manifest.map((sample) => ({ ...sample, name: sample.file.replace('.pdf', '') }));
    await app.tab('Files');
    await app.pick(
      'Import',
      samples.map(({ file }) => samplePath(file)),
    );
    await expect(app.text("21 imported, 5 couldn't be read")).toBeVisible();
    expect(await app.storedFiles()).toHaveLength(21);

    for (const { name } of samples.filter(({ error }) => error)) {
      await expect(app.item(name)).toContainText(UNREADABLE);
      await expect(app.item(name)).toContainText(causes[name]);
    }
    for (const { name, pages, encrypted, password } of samples.filter(({ error }) => !error)) {
      await expect(app.row(name).getByRole('img', { name: 'Locked' })).toHaveCount(encrypted ? 1 : 0);
      await app.row(name).click();
      if (password) await app.enter('Password', password);
      await expect(app.text(`1 of ${pages}`)).toBeVisible();
      await expect(page.getByRole('img', { name: 'Page 1', exact: true })).toBeVisible();
      await app.tap('Back');
      await expect(app.row(name, `${pages} pages`)).toBeVisible();
    }
  });

  test('awkward names are kept as far as they can be, and never become paths', async ({ app }) => {
    const names = {
      'Отчёт 1.pdf': 'Отчёт 1',
      '100% #1.pdf': '100% #1',
      'a%20b.pdf': 'a%20b',
      'a:b?.PDF': 'a_b_',
      '../x.pdf': '.._x',
      [`${'long '.repeat(59)}x.pdf`]: 'long '.repeat(24).trim(),
      '👩‍⚕️ rota.pdf': '👩‍⚕️ rota',
      '&lt;b&gt; {0} $1.pdf': '&lt;b&gt; {0} $1',
    };
    const buffer = readFileSync(samplePath('two-pages.pdf'));
    await app.importFiles(Object.keys(names).map((name) => ({ name, mimeType: 'application/pdf', buffer })));
    await expect.poll(async () => (await app.listed()).sort()).toEqual(Object.values(names).sort());
    expect(await app.storedFiles()).toEqual(Array(8).fill(expect.stringMatching(/^documents\/[\da-f-]{36}\.pdf$/)));
  });
});

test('60 scans come in on one trip, and the user learns what became of each', async ({ app, page }) => {
  test.slow();
  const scans = Array.from({ length: 54 }, (_, index) =>
    writePdf(scratch(`in/scan ${index + 1}.pdf`), `Scan ${index + 1}`),
  );
  const files = [
    ...scans.slice(0, 20),
    writePdf(scratch('in/archive.pdf'), 'Archive', 3, 300 * 1024 * 1024),
    copySample('locked-aes256.pdf', scratch('in/payslip.pdf')),
    copySample('locked-packed.pdf', scratch('in/summary.pdf')),
    copySample('cut-short.pdf', scratch('in/brochure.pdf')),
    writePdf(scratch('in/may/letter.pdf'), 'May'),
    writePdf(scratch('in/june/letter.pdf'), 'June', 2),
    ...scans.slice(20),
  ];
  await app.tab('Files');
  const release = await app.holdWork();
  await app.pick('Import', files);
  await expect(app.text('Importing 1 of 60')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Overall progress' })).toBeVisible();
  await app.tab('Tools');
  await expect(app.text('Importing 1 of 60')).toBeVisible();
  await release();
  await app.tab('Files');

  await expect(app.text("59 imported, 1 couldn't be read")).toBeVisible({ timeout: 180_000 });
  await app.tap('Details', 'Not imported (1)');
  await expect(app.item('brochure')).toContainText('It is cut short');
  await app.tap('Done');
  expect(await app.storedFiles()).toHaveLength(59);

  await page.reload();
  await app.tab('Files');
  for (const [name, facts] of [
    ['archive', '3 pages, 300 MB'],
    ['payslip', '5 pages'],
    ['summary', 'Locked'],
    ['letter', '1 page'],
    ['letter (2)', '2 pages'],
  ]) {
    await app.field('Search').fill(name);
    await expect(app.row(name, facts)).toBeVisible();
  }
  rmSync(scratch('in'), { recursive: true });
});

test('a folder is reviewed in natural order before anything is imported', async ({ app, page }) => {
  for (const name of ['14', '4', 'March/2', 'March/10']) writePdf(scratch(`Scans/${name}.pdf`), name);
  writeFileSync(scratch('Scans/notes.txt'), 'Not a PDF');
  await app.tap('Merge');
  await app.pick('Add folder', scratch('Scans'));
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(4);
  await expect(app.text(/^4 PDFs · [\d.]+ KB$/)).toBeVisible();
  expect(await app.storedFiles()).toEqual([]);

  await app.tickRow('2.pdf').click();
  await app.tap('Import 3 PDFs', 'Merge');
  expect(checkedPages(await app.sharedFile())).toEqual(['4 page 1', '14 page 1', 'March/10 page 1']);
});

async function dropSamples(page: Page, ...files: string[]): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  const drag = { x: 200, y: 300, data: { items: [], files: files.map(samplePath), dragOperationsMask: 1 } };
  await browser.send('Input.dispatchDragEvent', { type: 'dragEnter', ...drag });
  await browser.send('Input.dispatchDragEvent', { type: 'dragOver', ...drag });
  await expect(page.getByText('Drop to import')).toBeVisible();
  await browser.send('Input.dispatchDragEvent', { type: 'drop', ...drag });
  await expect(page.getByText('Drop to import')).toBeHidden();
}

test('dropped files land in Files, or in the tool that is open', async ({ app, page }) => {
  await expect(app.button('Merge')).toBeVisible();
  await dropSamples(page, 'two-pages.pdf');
  await app.menu('two-pages', 'Use in Merge');
  await dropSamples(page, 'three-pages.pdf', 'five-pages.pdf');
  await expect.poll(() => app.listed()).toEqual(['two-pages', 'three-pages', 'five-pages']);
  await app.tap('Back');
  await app.tab('Tools');
  await app.tap('Delete Pages');
  await dropSamples(page, 'six-pages.pdf');
  await expect(page.getByRole('checkbox')).toHaveCount(6);
});

test('a file picked again is already in Files, unless a copy is asked for', async ({ app }) => {
  await app.importSamples('two-pages.pdf');
  await app.pick('Import', [samplePath('two-pages.pdf')]);
  await expect(app.item('two-pages')).toContainText('Already in Files');
  expect(await app.listed()).toEqual(['two-pages']);
  await app.tap('Import a copy');
  await expect.poll(() => app.listed()).toEqual(['two-pages (2)', 'two-pages']);
});

test('a second pick joins the queue, and one file or all can be cancelled and retried', async ({ app, page }) => {
  await app.tab('Files');
  const release = await app.holdWork();
  await app.pick('Import', [samplePath('two-pages.pdf'), samplePath('three-pages.pdf')]);
  await app.pick('Import', [samplePath('five-pages.pdf')]);
  await app.tap('Details', 'Cancel three-pages');
  await expect(app.item('three-pages')).toContainText('Cancelled');
  await expect(app.item('five-pages')).toContainText('Waiting');
  await app.tap('Cancel all');
  await release();
  await expect(page.getByRole('dialog')).toContainText('3 cancelled');
  expect(await app.storedFiles()).toEqual([]);

  await app.item('five-pages').getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('dialog')).toContainText('1 imported, 2 cancelled');
  await app.tap('Done');
  expect(await app.listed()).toEqual(['five-pages']);
});

test('Merge waits for its imports, and a bad file among them is explained', async ({ app }) => {
  await app.openMerge(samplePath('two-pages.pdf'), samplePath('three-pages.pdf'));
  const release = await app.holdWork();
  await app.pick('Add PDF', [samplePath('login-page.pdf'), samplePath('five-pages.pdf')]);
  await expect(app.button('Merge')).toBeDisabled();
  await release();
  await expect(app.item('login-page')).toContainText(UNREADABLE);
  await app.tap('Merge');
  expect(checkedPages(await app.sharedFile())).toHaveLength(10);
});

test('cancelling the picker changes nothing, and the next pick works', async ({ app, page }) => {
  await app.tab('Files');
  await app.pick('Import', []);
  await expect(app.text('No PDFs yet')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Imports' })).toHaveCount(0);
  await app.importSamples('two-pages.pdf');
  expect(await app.listed()).toEqual(['two-pages']);
});
