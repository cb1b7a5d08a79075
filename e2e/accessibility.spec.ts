import type { AxeResults } from 'axe-core';

import { expect, test } from './support/pagefold';
import { tourEveryScreen } from './support/tour';

for (const [colorScheme, width, height] of [
  ['light', 390, 844],
  ['dark', 320, 568],
] as const) {
  test.describe(`${colorScheme}, ${width} wide`, () => {
    test.use({ colorScheme, viewport: { width, height }, contextOptions: { reducedMotion: 'reduce' } });

    test('every screen passes axe and has controls that fit and a thumb can hit', async ({ app, page }, testInfo) => {
      test.slow();
      await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });

      await tourEveryScreen(app, testInfo.outputPath(), async (stop) => {
        const { violations } = await page.evaluate<AxeResults>(
          "axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'], resultTypes: ['violations'] })",
        );
        const found = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
        expect.soft(found, stop).toEqual([]);

        const misfits = await page
          .locator('button, input, [role=checkbox], [role=switch], [role=tab]')
          .evaluateAll((controls) =>
            controls
              .filter((control) => control.checkVisibility() && !control.closest('[inert]'))
              .filter((control) => {
                const box = control.getBoundingClientRect();
                return Math.min(box.width, box.height) < 43.5 || box.left < 0 || box.right > innerWidth + 0.5;
              })
              .map((control) => control.ariaLabel),
          );
        expect.soft(misfits, stop).toEqual([]);
      });
    });
  });
}
