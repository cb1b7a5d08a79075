import type { Locator, Page } from '@playwright/test';

import { expect, test, type Pagefold } from './support/pagefold';
import { checkedPages, encryptionOf, samplePath, writePdf } from './support/pdfs';

interface Point {
  x: number;
  y: number;
}

async function centreOf(control: Locator): Promise<Point> {
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function slideFinger(page: Page, from: Point, to: Point): Promise<void> {
  const touch = await page.context().newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= 10; step++) {
    const point = { x: from.x + ((to.x - from.x) * step) / 10, y: from.y + ((to.y - from.y) * step) / 10 };
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function openLetters(app: Pagefold, letters: string): Promise<void> {
  return app.openMerge(...[...letters].map((letter) => writePdf(test.info().outputPath(`${letter}.pdf`), letter)));
}

const expectOrder = (app: Pagefold, letters: string) =>
  expect.poll(async () => (await app.listed()).join('')).toBe(letters);

test.describe('by touch', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a handle drags, a row swipes away, and the output follows the list', async ({ app, page }) => {
    await openLetters(app, 'ABCD');
    await slideFinger(page, await centreOf(app.button('Reorder A')), await centreOf(app.button('Reorder C')));
    await expectOrder(app, 'BCAD');

    const row = await centreOf(app.item('C'));
    await slideFinger(page, { x: 300, y: row.y }, { x: 60, y: row.y });
    await expectOrder(app, 'BAD');
    await app.tap('Merge');
    expect(checkedPages(await app.sharedFile())).toEqual(['B page 1', 'A page 1', 'D page 1']);
  });

  test('a long list scrolls under a finger, and still drags to the right place', async ({ app, page }) => {
    await openLetters(app, 'ABCDEFGHIJKLMNOP');
    await expectOrder(app, 'ABCDEFGHIJKLMNOP');
    await slideFinger(page, { x: 200, y: 700 }, { x: 200, y: 100 });
    await expect(app.button('Add PDF')).not.toBeInViewport();

    await app.button('Reorder N').hover();
    await slideFinger(page, await centreOf(app.button('Reorder N')), await centreOf(app.button('Reorder L')));
    await expectOrder(app, 'ABCDEFGHIJKNLMOP');
  });
});

test('holding a row at the edge scrolls it to the end of a long list', async ({ app, page }) => {
  await openLetters(app, 'ABCDEFGHIJKLMNOP');
  await app.button('Reorder A').hover();
  await page.mouse.down();
  await page.mouse.move(32, 820, { steps: 5 });
  await expect(app.field('Output name')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();
  await expectOrder(app, 'BCDEFGHIJKLMNOPA');
});

test('the keyboard and the row menu reorder and remove, and Back then asks first', async ({ app, page }) => {
  await openLetters(app, 'ABCD');
  await app.button('Reorder A').focus();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await expectOrder(app, 'BCAD');
  await page.keyboard.press('Delete');
  await app.menu('D', 'Move to top');
  await expectOrder(app, 'DBC');

  await app.tap('Back', 'Keep editing');
  await expectOrder(app, 'DBC');
  await app.tap('Back', 'Discard');
  await expect(app.text('Recent outputs')).toBeVisible();
});

test('the same file can be merged twice', async ({ app }) => {
  await openLetters(app, 'AB');
  await app.tap('From Files');
  await app.tickRow('A').click();
  await app.tap('Add 1 PDF', 'Merge');
  expect(checkedPages(await app.sharedFile())).toEqual(['A page 1', 'B page 1', 'A page 1']);
});

test('a wrong password blocks the merge, and a right one can open the other locked files', async ({ app }) => {
  await app.openMerge(
    ...['locked-aes256.pdf', 'locked-packed.pdf', 'locked-accents.pdf', 'restricted.pdf'].map(samplePath),
  );
  await expect(app.text('The merged file will be saved unencrypted, with no password.')).toBeVisible();
  await expect(app.field('Password for restricted')).toHaveCount(0);

  await app.enter('Password for locked-aes256', 'wrong');
  await expect(app.item('locked-aes256')).toHaveCSS('border-top-color', 'rgb(220, 38, 38)');
  await expect(app.button('Merge')).toBeDisabled();

  await app.item('locked-aes256').getByRole('checkbox', { name: 'Apply to the other locked files' }).click();
  await app.enter('Password for locked-aes256', 'abcd1234');
  await expect(app.item('locked-packed')).toContainText('Password accepted');
  await expect(app.item('locked-packed')).toContainText('5 pages');
  await expect(app.item('locked-accents')).toContainText('That password does not open this file');

  // Merge checks a password that was typed but not submitted.
  await app.field('Password for locked-accents').fill('pässwörd€');
  await app.tap('Merge');
  const merged = await app.sharedFile();
  expect(encryptionOf(merged)).toContain('File is not encrypted');
  expect(checkedPages(merged).filter((text) => text.startsWith('Five page'))).toHaveLength(20);
});

test('a password is not applied to other files unasked, nor kept for the next job', async ({ app }) => {
  await app.openMerge(samplePath('locked-aes256.pdf'), samplePath('locked-rc4.pdf'));
  await app.enter('Password for locked-aes256', 'abcd1234');
  await expect(app.item('locked-aes256')).toContainText('Password accepted');
  await app.tap('Merge');
  await expect(app.item('locked-rc4')).toContainText("Enter this file's password");
  await app.enter('Password for locked-rc4', 'abcd1234');
  await app.tap('Merge', 'Done');

  await app.tab('Files');
  await app.menu('locked-aes256', 'Use in Merge');
  await expect(app.field('Password for locked-aes256')).toHaveValue('');
});

test('a name that cannot be used is explained, and a taken one is numbered', async ({ app }) => {
  await openLetters(app, 'AB');
  await app.field('Output name').fill('Q1/Q2');
  await expect(app.text("A name can't contain /")).toBeVisible();
  await expect(app.button('Merge')).toBeDisabled();
  await app.field('Output name').fill('a');
  await app.tap('Merge');
  await expect(app.text('a (2)')).toBeVisible();
});
