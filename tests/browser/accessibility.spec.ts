import { AxeBuilder } from '@axe-core/playwright';

import { sampleGarden } from '../support/sample-backup';
import { enlargeText, tour, VIEWS } from '../support/tour';
import { expect, test, TODAY } from './fixtures';

/** Runs in the page. Lists controls that are too small for a thumb, and text that leaves its box or the screen. */
function findMisfits() {
  const inReach = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden="true"]'),
    );
  const small = inReach(
    'button, input, textarea, [role="tab"], [role="switch"], [role="radio"], [role="checkbox"]',
  ).filter((control) => {
    const { width, height } = control.getBoundingClientRect();
    // Seven days cannot each be 48 wide on a narrower screen.
    const narrowDay = innerWidth < 360 && control.dataset.testid?.startsWith('day-');
    return height < 47.9 || width < (narrowDay ? 42 : 47.9);
  });
  const clipped = inReach('div[dir="auto"], h1').filter((text) => {
    const scrollsSideways = text.closest('[role="radiogroup"]')?.scrollWidth > innerWidth;
    return (
      text.scrollWidth > text.clientWidth + 1 ||
      (!scrollsSideways && text.getBoundingClientRect().right > innerWidth)
    );
  });
  return [...small, ...clipped].map((element) => element.ariaLabel ?? element.textContent);
}

for (const [name, { names, largeText, ...device }] of Object.entries(VIEWS)) {
  test.describe(() => {
    test.use(device);

    test(`every screen passes axe, fits and can be tapped: ${name}`, async ({ grower, page }) => {
      test.slow();
      await tour(grower, TODAY, sampleGarden(TODAY, names), async (screen) => {
        if (largeText) await enlargeText(grower);
        expect.soft(await page.evaluate(findMisfits), screen).toEqual([]);
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
          .soft(
            grave.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            screen,
          )
          .toEqual([]);
      });
    });
  });
}
