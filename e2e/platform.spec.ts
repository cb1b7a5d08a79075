import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';

import { PLATFORM_CASES } from '../testing/platformCases';
import { samplePath, writePdf } from './support/pdfs';

const { outputFiles } = buildSync({
  entryPoints: [join(__dirname, '../testing/browserHarness.tsx')],
  bundle: true,
  write: false,
  jsx: 'automatic',
  resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
  alias: { 'react-native': 'react-native-web' },
  define: { 'process.env.NODE_ENV': '"development"', global: 'globalThis' },
});

const test = base.extend({
  page: async ({ page, context }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error)));
    await page.route('/bare', (route) =>
      route.fulfill({ contentType: 'text/html', body: '<!doctype html><script src="runtime.js"></script><body>' }),
    );
    await page.route('/samples/*', (route) =>
      route.fulfill({ path: samplePath(route.request().url().replace(/.*\//, '')) }),
    );
    await page.goto('/bare');
    await context.setOffline(true);
    await page.addScriptTag({ content: outputFiles[0].text });
    await provide(page);
    expect(errors).toEqual([]);
  },
});

async function store(page: Page, path: string): Promise<void> {
  page.once('filechooser', (chooser) => chooser.setFiles(path));
  await page.evaluate(() => platformHarness.storePicked());
}

/** Where the dark pixels are, folded into one number. 0 for a blank canvas. */
const inkOf = (canvas: Locator) =>
  canvas.evaluate((element: HTMLCanvasElement) => {
    const pixels = element.width
      ? element.getContext('2d')!.getImageData(0, 0, element.width, element.height).data
      : [];
    let ink = 0;
    for (let index = 0; index < pixels.length; index += 4) if (pixels[index] < 128 && pixels[index + 3]) ink += index;
    return ink;
  });

const pageImage = (page: Page, number: number) => page.getByRole('img', { name: `Page ${number}`, exact: true });

for (const { name, expected } of PLATFORM_CASES) {
  test(name, async ({ page }) => {
    expect(await page.evaluate((name) => platformHarness.runCase(name), name)).toEqual(expected);
  });
}

test('a cancel reaches the worker, and the partial output goes', async ({ page }, info) => {
  await store(page, writePdf(info.outputPath('book.pdf'), 'Book', 2000));
  expect(await page.evaluate(() => platformHarness.cancelMerge(500))).toEqual(['cancelled', ['shown.pdf']]);
});

test('the viewer draws only nearby pages of a long file, and keeps its place in a zoom', async ({ page }, info) => {
  await store(page, writePdf(info.outputPath('book.pdf'), 'Book', 2000));
  await page.evaluate(() => platformHarness.showViewer());
  await expect(page.getByRole('status')).toHaveText('1 of 2000');
  expect(await inkOf(pageImage(page, 1))).toBeGreaterThan(0);

  const scroller = page.getByRole('region', { name: 'Pages' });
  await scroller.evaluate((element) => element.scrollTo(0, (element.scrollHeight * 999.5) / 2000 - 350));
  await expect(page.getByRole('status')).toHaveText('1000 of 2000');
  await expect(page.getByText('Book page 1000')).toBeInViewport();
  expect(await page.locator('canvas').count()).toBeLessThan(6);

  const pixelWidth = () => pageImage(page, 1000).evaluate((canvas: HTMLCanvasElement) => canvas.width);
  const before = await pixelWidth();
  await scroller.dblclick();
  await expect.poll(pixelWidth).toBe(2 * before);
  await expect(page.getByRole('status')).toHaveText('1000 of 2000');

  await scroller.evaluate((element) => element.scrollTo(0, element.scrollHeight));
  await expect(page.getByRole('status')).toHaveText('2000 of 2000');
});

test('the viewer reads a large file in ranges', async ({ page }, info) => {
  // The page no longer uses the 50 MB image in the middle of the file.
  const path = writePdf(info.outputPath('heavy.pdf'), 'Heavy', 1, 50_000_000);
  writeFileSync(path, readFileSync(path, 'latin1').replace('/I Do', '     ').replace('/XObject', '/Unused0'), 'latin1');
  await store(page, path);
  const counter = await page.evaluateHandle(() => {
    const read = Blob.prototype.arrayBuffer;
    const counter = { bytes: 0 };
    Blob.prototype.arrayBuffer = function counted() {
      counter.bytes += this.size;
      return read.call(this);
    };
    platformHarness.showViewer();
    return counter;
  });
  await expect(page.getByText('Heavy page 1')).toBeVisible();
  const { bytes } = await counter.jsonValue();
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(1_000_000);
});

test('the viewer opens a locked file only with its password, however that was typed', async ({ page }) => {
  const typed = 'pa\u0308ss ＡＢ 密码';
  await store(page, samplePath('two-pages.pdf'));
  await page.evaluate((typed) => platformHarness.lockStored(typed), typed);
  await page.evaluate(() => platformHarness.showViewer('wrong'));
  await expect(page.getByRole('status')).toHaveText('failed');
  await page.evaluate((typed) => platformHarness.showViewer(typed), typed);
  await expect(page.getByText('Two page 1')).toBeVisible();
});

test('a recycled cell ends up with the page that it was last given', async ({ page }) => {
  await store(page, samplePath('locked-aes256.pdf'));
  const ink = () => inkOf(page.locator('canvas'));
  const show = (...pages: number[]) =>
    page.evaluate(async (pages) => {
      for (const number of pages) {
        platformHarness.showCell(number, 'abcd1234');
        await new Promise((resolve) => setTimeout(resolve, 30));
      }
    }, pages);

  await show(1);
  await expect.poll(ink).toBeGreaterThan(0);
  const first = await ink();
  await show(2);
  await expect.poll(async () => [0, first].includes(await ink())).toBe(false);
  await show(3, 4, 5, 1);
  await expect.poll(ink).toBe(first);
});
