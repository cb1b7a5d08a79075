import { writeFileSync } from 'node:fs';

import { expect, test } from './support/pagefold';
import { checkedPages, encryptionOf, pagesReading, samplePath } from './support/pdfs';

test('1. a fresh install shows the empty state', async ({ app }) => {
  await app.tab('Files');
  await expect(app.text('No PDFs yet')).toBeVisible();
  await expect(app.button('Import')).toBeVisible();
  await expect(app.button('New text page')).toBeVisible();
});

test('2. a merge keeps the order and is listed as an output', async ({ app }) => {
  await app.importSamples('five-pages.pdf', 'three-pages.pdf');
  await app.tab('Tools');
  await app.tap('Merge', 'From Files');
  await app.tickRow('three-pages').click();
  await app.tickRow('five-pages').click();
  await app.tap('Add 2 PDFs');
  const name = await app.field('Output name').inputValue();
  expect(name).toMatch(/^Merged_\d{8}_\d{4}$/);
  await app.tap('Merge');

  expect(checkedPages(await app.sharedFile())).toEqual([
    ...pagesReading('Three', 1, 2, 3),
    ...pagesReading('Five', 1, 2, 3, 4, 5),
  ]);
  await app.tap('Done');
  await expect(app.row(name, '8 pages')).toBeVisible();
  await app.tab('Files');
  await app.tap('Outputs');
  await expect.poll(() => app.listed()).toEqual([name]);
});

test('3. a text page can be dragged to the front of a merge', async ({ app, page }) => {
  await app.openMerge(samplePath('two-pages.pdf'));
  await app.tap('New text page');
  await app.field('Body').fill('Cover note');
  await app.tap('Create');

  await app.button(/^Reorder Text_/).hover();
  await page.mouse.down();
  const target = (await app.button('Reorder two-pages').boundingBox())!;
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 20 });
  await page.mouse.up();
  await expect(app.item('two-pages').getByText('2', { exact: true })).toBeVisible();
  await app.tap('Merge');

  expect(checkedPages(await app.sharedFile())).toEqual(['Cover note', ...pagesReading('Two', 1, 2)]);
  await app.tap('Preview');
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
  await expect(app.text('1 of 3')).toBeVisible();
});

test('4. Merge needs two items', async ({ app }) => {
  await app.openMerge(samplePath('two-pages.pdf'));
  await expect(app.text('Add at least one more PDF')).toBeVisible();
  await expect(app.button('Merge')).toBeDisabled();
});

test('5. a split every 4 pages gives parts of 4, 4 and 2', async ({ app }) => {
  await app.openTool('Split / Extract', samplePath('ten-pages.pdf'));
  await app.field('Pages per file').fill('4');
  await app.tap('Run');
  expect(checkedPages(await app.sharedFile('ten-pages_part1'))).toEqual(pagesReading('Ten', 1, 2, 3, 4));
  expect(checkedPages(await app.sharedFile('ten-pages_part2'))).toEqual(pagesReading('Ten', 5, 6, 7, 8));
  expect(checkedPages(await app.sharedFile('ten-pages_part3'))).toEqual(pagesReading('Ten', 9, 10));
  await expect(app.button(/^Share /)).toHaveCount(3);
});

test('6. a bad range highlights its token and keeps Run disabled', async ({ app, page }) => {
  await app.openTool('Split / Extract', samplePath('ten-pages.pdf'));
  await app.tap('Custom ranges');
  await app.field('Page ranges').fill('1-3,12');
  await expect(page.getByRole('alert')).toHaveText('12 is out of range. This PDF has 10 pages.');
  await expect(page.getByRole('alert').getByText('12', { exact: true })).toHaveCSS(
    'background-color',
    'rgb(220, 38, 38)',
  );
  await expect(app.button('Run')).toBeDisabled();
});

test('7. deleting pages saves an edited copy and keeps the original', async ({ app, page }) => {
  await app.openTool('Delete Pages', samplePath('six-pages.pdf'));
  await app.tickPages(5, 2);
  await app.tap('Delete 2 pages');
  await expect(page.getByRole('dialog')).toContainText('without pages 2 and 5. The original is kept.');
  await app.tap('Delete');
  expect(checkedPages(await app.sharedFile())).toEqual(pagesReading('Six', 1, 3, 4, 6));
  await app.tap('Done');
  await app.tab('Files');
  await expect(app.row('six-pages_edited', '4 pages')).toBeVisible();
  await expect(app.row('six-pages', '6 pages')).toBeVisible();
});

test('8. deleting every page is refused and writes nothing', async ({ app }) => {
  await app.openTool('Delete Pages', samplePath('three-pages.pdf'));
  await app.tap('Select all', 'Delete 3 pages');
  await expect(app.text('A PDF needs at least one page')).toBeVisible();
  expect(await app.storedFiles()).toHaveLength(1);
});

test('9. a locked copy opens only with its password', async ({ app, page }) => {
  await app.openTool('Lock / Unlock', samplePath('two-pages.pdf'));
  await app.lockWith('abcd1234');
  const locked = await app.sharedFile();
  await expect(app.text('two-pages_locked')).toBeVisible();
  expect(encryptionOf(locked, 'abcd1234')).toContain('file encryption method: AESv3');
  expect(() => checkedPages(locked)).toThrow('invalid password');
  expect(checkedPages(locked, 'abcd1234')).toEqual(pagesReading('Two', 1, 2));

  await app.tap('Preview');
  await app.enter('Password', 'abcd12345');
  await expect(page.getByRole('alert')).toContainText('Wrong password');
  await expect(page.getByRole('img', { name: 'Page 1' })).toHaveCount(0);
  await app.enter('Password', 'abcd1234');
  await expect(page.getByText('Two page 1')).toBeAttached();
});

test('10. an unlocked copy opens with no prompt', async ({ app, page }) => {
  await app.openTool('Lock / Unlock', samplePath('locked-aes256.pdf'));
  await app.field('Current password').fill('abcd1234');
  await app.tap('Unlock');
  const unlocked = await app.sharedFile();
  await expect(app.text('locked-aes256_unlocked')).toBeVisible();
  expect(encryptionOf(unlocked)).toContain('File is not encrypted');
  expect(checkedPages(unlocked)).toHaveLength(5);
  await app.tap('Preview');
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
});

test('11. merge, split and lock work with the network cut after the first load', async ({ app, page, context }) => {
  await context.setOffline(true);
  await app.openMerge(samplePath('two-pages.pdf'), samplePath('three-pages.pdf'));
  await app.tap('New text page');
  await app.field('Body').fill('Привет');
  await app.tap('Create');
  await app.field('Output name').fill('Pack');
  await app.tap('Merge', 'Done');

  await app.menu('Pack', 'Use in Split');
  await app.field('Pages per file').fill('4');
  await app.tap('Run', 'Done');

  await app.menu('Pack_part2', 'Use in Lock');
  await app.lockWith('abcd1234');
  expect(checkedPages(await app.sharedFile(), 'abcd1234')).toEqual(['Three page 3', 'Привет']);
  await app.tap('Preview');
  await app.enter('Password', 'abcd1234');
  await expect(page.getByText('Three page 3')).toBeAttached();
});

test('12. Share opens the share sheet with the PDF attached', async ({ app, page }, testInfo) => {
  const sheet: { name: string; type: string; bytes: number[] }[] = [];
  await page.exposeFunction('recordShare', (file: (typeof sheet)[number]) => sheet.push(file));
  // Desktop Linux has no share sheet, so this one records what it is handed.
  await page.evaluate(`
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) =>
      recordShare({ name: file.name, type: file.type, bytes: [...new Uint8Array(await file.arrayBuffer())] });
  `);
  await app.openMerge(samplePath('two-pages.pdf'), samplePath('three-pages.pdf'));
  await app.field('Output name').fill(' Report pack.PDF ');
  await app.tap('Merge', 'Share');

  await expect.poll(() => sheet).toMatchObject([{ name: 'Report pack.pdf', type: 'application/pdf' }]);
  writeFileSync(testInfo.outputPath('shared.pdf'), Buffer.from(sheet[0].bytes));
  expect(checkedPages(testInfo.outputPath('shared.pdf'))).toHaveLength(5);
});
