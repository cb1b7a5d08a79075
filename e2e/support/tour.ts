import { join } from 'node:path';

import { expect, type Pagefold } from './pagefold';
import { copySample, samplePath, writePdf } from './pdfs';

const LONG_NAME = 'Tenancy agreement for the upper flat with every schedule and the signed inventory (final) 2';

/** Walks through every screen, sheet and dialog, and stops at each. `scratch` is a folder for its files. */
export async function tourEveryScreen(
  app: Pagefold,
  scratch: string,
  visit: (stop: string) => Promise<void>,
): Promise<void> {
  const stop = async (name: string, landmark: string | RegExp): Promise<void> => {
    await expect(app.text(landmark).first()).toBeVisible();
    await visit(name);
  };

  await stop('tools-empty', 'Recent outputs');
  await app.tab('Files');
  await stop('files-empty', 'No PDFs yet');
  writePdf(join(scratch, 'Scans', `${LONG_NAME}.pdf`), 'Lease', 12);
  copySample('locked-packed.pdf', join(scratch, 'Scans/March/Patient summary.pdf'));
  copySample('locked-aes256.pdf', join(scratch, 'Scans/March/Payslip.pdf'));
  copySample('cut-short.pdf', join(scratch, 'Scans/Brochure.pdf'));
  copySample('rich-alpha.pdf', join(scratch, 'Scans/Forms.pdf'));
  await app.pick('Add folder', join(scratch, 'Scans'));
  await stop('folder', 'Import 5 PDFs');
  const releaseImport = await app.holdWork();
  await app.tap('Import 5 PDFs');
  await stop('importing', 'Importing 1 of 5');
  await releaseImport();
  await stop('files-imported', "4 imported, 1 couldn't be read");
  await app.tap('Details');
  await stop('import-report', 'All (5)');
  await app.tap('Done', 'Dismiss', `More actions for ${LONG_NAME}`);
  await stop('file-menu', 'Use in Lock');
  await app.tap('Rename');
  await app.field('Name').fill('3/4');
  await stop('rename', "A name can't contain /");
  await app.tap('Cancel', 'Sort');
  await stop('sort', 'Sort by');
  await app.tap('Close');
  await app.row('Payslip').click();
  await app.enter('Password', 'nope');
  await stop('preview-locked', /^Wrong password/);
  await app.enter('Password', 'abcd1234');
  await stop('preview', '1 of 5');
  await app.tap('Back', 'Select');
  await app.tickRow('Forms').click();
  await stop('files-selecting', '1 selected');
  await app.tap('Cancel selection');

  await app.tab('Tools');
  await app.tap('Merge');
  await stop('merge-empty', 'Add two or more PDFs');
  await app.tap('From Files');
  for (const name of [LONG_NAME, 'Payslip', 'Patient summary']) await app.tickRow(name).click();
  await stop('chooser', 'Add 3 PDFs');
  await app.tap('Add 3 PDFs');
  await app.enter('Password for Payslip', 'nope');
  await stop('merge-locked', /^Wrong password/);
  await app.tap('New text page');
  await app.field('Body').fill('Cover note 密');
  await stop('text-page', /^The font can't show/);
  await app.tap('Back');
  await stop('discard', 'Discard this text?');
  await app.tap('Discard');
  await app.item('Payslip').getByRole('checkbox').click();
  await app.enter('Password for Payslip', 'abcd1234');
  await stop('merge', /22 pages in all/);
  await app.tap('Merge');
  await stop('result', 'Your PDFs are merged');

  await app.tap('Done', 'Split / Extract');
  await stop('tool-empty', 'Start with a PDF');
  await app.tap('Choose PDF');
  await stop('source-sheet', 'From device');
  await app.tap(/^From Files/);
  await app.row(LONG_NAME).click();
  await app.tap('Custom ranges');
  await app.field('Page ranges').fill('1-3, 40');
  await stop('split-fault', '40');
  await app.field('Page ranges').fill('1-2, 4, 7-9');
  await stop('split', /^Makes 3 files/);
  const releaseJob = await app.holdWork();
  await app.tap('Run');
  await stop('job', 'Splitting…');
  await releaseJob();
  await stop('result-many', 'Your PDF is split');

  await app.tap('Done');
  await app.openTool('Delete Pages', samplePath('restricted.pdf'));
  await app.tickPages(2, 3);
  await stop('delete-pages', '2 pages selected');
  await app.tap('Delete 2 pages');
  await stop('delete-confirm', 'Delete 2 pages?');
  await app.tap('Cancel', 'Back');
  await app.openTool('Lock / Unlock', samplePath('two-pages.pdf'));
  await app.lockWith('abc');
  await stop('lock', 'Use 4 to 64 characters');
  await app.tap('Change', /^From Files/);
  await app.row('restricted').click();
  await app.tap('Forgot password');
  await stop('unlock', 'Recovery is not possible');
  await app.tap('Back');
  await stop('tools', 'Recent outputs');
  await app.tab('Settings');
  await stop('settings', 'Default page size');
}
