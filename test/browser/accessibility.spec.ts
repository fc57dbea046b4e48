import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { SCREEN_OPENERS } from './support/screens';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** axe measures the contrast of a fading dialog at its current opacity. */
function waitForFiniteAnimations(page) {
  return page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (animation) =>
          animation.playState !== 'running' || animation.effect.getTiming().iterations === Infinity,
      ),
  );
}

for (const [screenName, openScreen] of Object.entries(SCREEN_OPENERS)) {
  test(`axe finds no serious violation on ${screenName}`, async ({ app, page }) => {
    await openScreen(app);
    await waitForFiniteAnimations(page);

    // Legacy mode skips a second page that only cross-origin frames need.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();

    const seriousViolations = violations
      .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect(seriousViolations).toEqual([]);
  });
}
