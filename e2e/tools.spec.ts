import { expect, test } from './support/pagefold';
import { checkedPages, encryptionOf, pagesReading, samplePath, writePdf } from './support/pdfs';

test('ranges typed loosely each become a file', async ({ app }) => {
  await app.openTool('Split / Extract', samplePath('ten-pages.pdf'));
  await app.tap('Custom ranges');
  await app.field('Page ranges').fill('８ – 10; 2 - 3, 3,');
  await expect(app.text('Makes 3 files: 8-10, 2-3, 3')).toBeVisible();
  await app.tap('Run');
  expect(checkedPages(await app.sharedFile('ten-pages_part1'))).toEqual(pagesReading('Ten', 8, 9, 10));
  expect(checkedPages(await app.sharedFile('ten-pages_part3'))).toEqual(pagesReading('Ten', 3));
});

test('extracting from a locked file asks for its password and warns that the output has none', async ({ app }) => {
  await app.importSamples('locked-packed.pdf');
  await app.menu('locked-packed', 'Use in Split');
  await app.enter('Password', 'abcd1234');
  await app.tap('Extract pages');
  await expect(app.button('Run')).toBeDisabled();
  await app.tickPages(4, 2);
  await expect(app.text('The new file will be saved unencrypted, with no password.')).toBeVisible();
  await app.tap('Run');
  expect(checkedPages(await app.sharedFile())).toEqual(pagesReading('Five', 2, 4));
  await expect(app.text('locked-packed_pages')).toBeVisible();
});

test('2,000 pages and 2,000 outputs draw only what is near the screen', async ({ app, page }, testInfo) => {
  test.slow();
  await app.openTool('Split / Extract', writePdf(testInfo.outputPath('book.pdf'), 'Book', 2000));
  await app.field('Pages per file').fill('1');
  await expect(page.getByRole('img', { name: 'Page 2, Part 2' })).toBeVisible();
  expect(await page.getByRole('img').count()).toBeLessThan(60);
  await app.tap('Run');
  await expect(app.text('2000 files saved in Files, on this device.')).toBeVisible({ timeout: 240_000 });
  expect(await app.button(/^Share /).count()).toBeLessThan(30);
  expect(checkedPages(await app.sharedFile('book_part2'))).toEqual(['Book page 2']);

  // A list that is hidden has no height, which must not make it draw every row.
  await app.tap('Done');
  await app.tab('Files');
  await app.row('book_part1').click();
  await expect(app.text('1 of 1')).toBeVisible();
  expect(await page.getByLabel(/^More actions for /).count()).toBeLessThan(60);
});

test('with Keep originals off, the confirmation says so and the original goes', async ({ app, page }) => {
  await app.tab('Settings');
  await page.getByRole('switch', { name: 'Keep originals after delete-pages' }).click();
  await app.openTool('Delete Pages', samplePath('three-pages.pdf'));
  await app.tickPages(1);
  await app.tap('Delete 1 page');
  await expect(page.getByRole('dialog')).toContainText('The original will then be deleted');
  await app.tap('Delete');
  expect(checkedPages(await app.sharedFile())).toEqual(pagesReading('Three', 2, 3));
  await app.tap('Done');
  await app.tab('Files');
  await expect.poll(() => app.listed()).toEqual(['three-pages_edited']);
});

test('a restricted file unlocks only with its owner password, and a wrong one writes nothing', async ({
  app,
  page,
}) => {
  await app.openTool('Lock / Unlock', samplePath('restricted.pdf'));
  await app.enter('Owner password', 'abcd1234');
  await expect(page.getByRole('alert')).toContainText(/password/);
  expect(await app.storedFiles()).toHaveLength(1);
  await app.enter('Owner password', 'owner-9876');
  expect(encryptionOf(await app.sharedFile())).toContain('File is not encrypted');
});

test('the editor names what its font lacks, and creates the page once that is gone', async ({ app }) => {
  await app.openMerge(samplePath('two-pages.pdf'));
  await app.tap('New text page', 'Create');
  await expect(app.text('Type the text for the page')).toBeVisible();
  await app.field('Body').fill('Ωmega 密 🙂');
  await expect(app.text("The font can't show 密 and 🙂. Remove or replace them.")).toBeVisible();
  await app.field('Body').fill('Ωmega Жук');
  await app.tap('Create', 'Merge');
  expect(checkedPages(await app.sharedFile())[2]).toBe('Ωmega Жук');
});

test('a cancelled job saves nothing and leaves the form as it was', async ({ app, page }) => {
  await app.openMerge(samplePath('two-pages.pdf'), samplePath('three-pages.pdf'));
  const release = await app.holdWork();
  await app.tap('Merge');
  await expect(page.getByRole('progressbar', { name: 'Merge progress' })).toBeVisible();
  await app.tap('Cancel');
  await release();
  await expect(app.button('Merge')).toBeEnabled();
  expect(await app.storedFiles()).toHaveLength(2);
  await app.tap('Merge');
  expect(checkedPages(await app.sharedFile())).toHaveLength(5);
});

test('a job goes on when its screen is left, and the next one waits for it', async ({ app }) => {
  await app.importSamples('six-pages.pdf');
  const release = await app.holdWork();
  await app.menu('six-pages', 'Use in Split');
  await app.field('Pages per file').fill('3');
  await app.tap('Run', 'Back');
  await app.tab('Tools');
  await expect(app.item('Split job')).toContainText('Splitting…');

  await app.tab('Files');
  await app.menu('six-pages', 'Use in Lock');
  await app.lockWith('abcd1234');
  await expect(app.text('Waiting for another job to finish')).toBeVisible();
  await release();
  await app.tap('Done');
  await expect.poll(() => app.listed()).toEqual(['six-pages_locked', 'six-pages_part1', 'six-pages_part2']);
});

test('a job cut off by a restart can be retried with its choices', async ({ app, page }) => {
  await app.openTool('Split / Extract', samplePath('ten-pages.pdf'));
  await app.tap('Custom ranges');
  await app.field('Page ranges').fill('2-3,7');
  await app.holdWork();
  await app.tap('Run');
  await expect(app.text('Splitting…')).toBeVisible();
  await page.reload();

  await expect(app.item('Split job')).toContainText('Interrupted — please retry');
  await app.tap('Retry');
  await expect(app.field('Page ranges')).toHaveValue('2-3, 7');
  await app.tap('Run', 'Done');
  await expect(app.item('Split job')).toHaveCount(0);
});

test('a job whose input is gone says "file deleted"', async ({ app, page }) => {
  await app.openMerge(samplePath('two-pages.pdf'), samplePath('three-pages.pdf'));
  await app.holdWork();
  await app.tap('Merge');
  await expect(app.text('Merging…')).toBeVisible();
  await page.reload();
  await app.tab('Files');
  await app.menu('three-pages', 'Delete');
  await app.tap('Delete');
  await app.tab('Tools');
  await expect(app.item('Merge job')).toContainText('two-pages and file deleted');
  await app.tap('Retry');
  await expect(app.item('file deleted')).toBeVisible();
  await expect(app.button('Merge')).toBeDisabled();
});

test('after a run through every tool, no password is in anything stored or logged', async ({ app, page, context }) => {
  const [secret, mistake] = ['pässwört 密码', 'mistyped-secret'];
  const logged: string[] = [];
  page.on('console', (message) => logged.push(message.text()));
  await app.openTool('Lock / Unlock', samplePath('three-pages.pdf'));
  await app.lockWith(secret);
  expect(checkedPages(await app.sharedFile(), secret)).toHaveLength(3);
  await app.tap('Preview');
  await app.enter('Password', mistake);
  await expect(app.text(/^Wrong password/)).toBeVisible();
  await app.enter('Password', secret);
  await expect(app.text('1 of 3')).toBeVisible();
  await app.tap('Back', 'Done');

  await app.menu('three-pages_locked', 'Use in Delete pages');
  await app.enter('Password', secret);
  await app.tickPages(1);
  await app.tap('Delete 1 page', 'Delete', 'Done');
  await app.menu('three-pages_locked', 'Use in Split');
  await app.enter('Password', secret);
  await app.field('Pages per file').fill('2');
  await app.tap('Run', 'Done');
  await app.menu('three-pages_locked', 'Use in Merge');
  await app.pick('Add PDF', [samplePath('two-pages.pdf')]);
  await app.enter('Password for three-pages_locked', secret);
  await app.tap('Merge', 'Done');
  await app.menu('three-pages_locked', 'Use in Lock');
  await app.enter('Current password', secret);
  await app.tap('Done');

  const stored = await page.evaluate(
    async (paths) => {
      const texts = [JSON.stringify([localStorage, sessionStorage, history.state, location.href, await caches.keys()])];
      for (const path of paths) {
        const steps = path.split('/');
        let folder = await navigator.storage.getDirectory();
        for (const step of steps.slice(0, -1)) folder = await folder.getDirectoryHandle(step);
        texts.push(await (await (await folder.getFileHandle(steps[steps.length - 1])).getFile()).text());
      }
      return texts;
    },
    await app.storedFiles(),
  );
  const everything = [
    ...stored,
    ...logged,
    await page.content(),
    JSON.stringify(await context.storageState({ indexedDB: true })),
  ];
  expect(everything.join()).toContain('three-pages_locked_unlocked');
  expect(everything.filter((text) => text.includes(secret) || text.includes(mistake))).toEqual([]);
});
