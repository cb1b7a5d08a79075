import { expect, test } from './support/pagefold';
import { checkedPages, popplerInfo, writePdf } from './support/pdfs';

test.beforeEach(async ({ app }, testInfo) => {
  await app.importFiles([
    writePdf(testInfo.outputPath('Week 14.pdf'), 'Fourteen', 1, 50_000),
    writePdf(testInfo.outputPath('Résumé.pdf'), 'Resume', 1, 90_000),
    writePdf(testInfo.outputPath('Week 4.pdf'), 'Four', 2),
  ]);
});

test('search, the three sorts and the chips narrow and order the list, and all survives a restart', async ({
  app,
  page,
}) => {
  await app.tap('New text page');
  await app.field('Title (optional)').fill('Agenda');
  await app.field('Body').fill('One');
  await app.tap('Create');
  await expect.poll(() => app.listed()).toEqual(['Agenda', 'Week 4', 'Résumé', 'Week 14']);
  await app.tap('Created');
  await expect.poll(() => app.listed()).toEqual(['Agenda']);
  await app.tap('Imported', 'Sort', /^Size/);
  await expect.poll(() => app.listed()).toEqual(['Résumé', 'Week 14', 'Week 4']);
  await app.field('Search').fill(' RESUME ');
  await expect.poll(() => app.listed()).toEqual(['Résumé']);
  await app.field('Search').fill('nothing');
  await expect(app.text('No matches')).toBeVisible();

  await app.tap('Sort', /^Name/);
  await page.reload();
  await app.tab('Files');
  await expect.poll(() => app.listed()).toEqual(['Agenda', 'Résumé', 'Week 4', 'Week 14']);
});

test('a file is renamed, and deleted only after a confirmation', async ({ app }) => {
  await app.menu('Week 4', 'Rename');
  await app.enter('Name', '  week 14.pdf ');
  await app.menu('week 14 (2)', 'Delete');
  await app.tap('Cancel');
  expect(await app.storedFiles()).toHaveLength(3);
  await app.menu('week 14 (2)', 'Delete');
  await app.tap('Delete');
  await expect.poll(() => app.listed()).toEqual(['Résumé', 'Week 14']);
  await expect.poll(() => app.storedFiles()).toHaveLength(2);
});

test('selected rows merge in the order tapped, or are deleted together', async ({ app }) => {
  await app.tap('Select');
  await app.tickRow('Week 14').click();
  await app.tickRow('Week 4').click();
  await app.tap('Merge');
  await app.field('Output name').fill('Weeks');
  await app.tap('Merge');
  expect(checkedPages(await app.sharedFile())).toEqual(['Fourteen page 1', 'Four page 1', 'Four page 2']);

  await app.tap('Done');
  await app.tab('Files');
  await app.field('Search').fill('week');
  await expect(app.row('Résumé')).toBeHidden();
  await app.tap('Select', 'Select all', 'Delete', 'Delete', 'Clear');
  await expect.poll(() => app.listed()).toEqual(['Résumé']);
});

test('the keyboard alone opens and closes a menu and ticks rows', async ({ app, page }) => {
  await app.row('Week 4').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog', { name: 'Week 4' })).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(app.button('Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.button('More actions for Week 4')).toBeFocused();

  await app.button('Select').press('Enter');
  await app.tickRow('Week 4').press('Space');
  await expect(app.tickRow('Week 4')).toBeChecked();
  await page.keyboard.press('Escape');
  await expect(app.button('Import')).toBeVisible();
});

test('Preview zooms by its buttons', async ({ app, page }) => {
  await app.row('Week 4').click();
  const firstPage = page.getByRole('img', { name: 'Page 1' });
  const widthOfPage = async () => (await firstPage.boundingBox())!.width;
  await expect(app.text('1 of 2')).toBeVisible();
  await expect(app.button('Zoom out')).toBeDisabled();
  await app.tap('Zoom in', 'Zoom in');
  await expect.poll(widthOfPage).toBeGreaterThan(700);
  await app.tap('Zoom out', 'Zoom out');
  await expect.poll(widthOfPage).toBeLessThanOrEqual(390);
});

test('the default page size reaches new text pages', async ({ app }) => {
  await app.tab('Settings');
  await app.tap('Letter');
  await app.tab('Files');
  await app.menu('Week 4', 'Use in Merge');
  await app.tap('New text page');
  await app.field('Body').fill('Cover');
  await app.tap('Create');
  await app.menu('Week 4', 'Move down');
  await app.tap('Merge');
  expect(popplerInfo(await app.sharedFile())).toContain('612 x 792');
});

test('Clear all files leaves nothing in storage', async ({ app }) => {
  await app.tab('Settings');
  await app.tap('Clear all files', 'Clear all');
  await expect(app.text('All files cleared')).toBeVisible();
  expect(await app.storedFiles()).toEqual([]);
  await app.tab('Files');
  await expect(app.text('No PDFs yet')).toBeVisible();
});
