import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { SAMPLE_LOGS } from '../dev/sampleLogs';
import { test } from './fixtures';
import { ANIMATION_TIMEOUT_MS, SCREEN_SIZES, SCREEN_STATES } from './states/screenStates';

for (const [name, enterState] of Object.entries(SCREEN_STATES)) {
  test(`${name} has no serious accessibility finding`, async ({ app }) => {
    await enterState(app);
    await app.page.waitForTimeout(ANIMATION_TIMEOUT_MS);

    const { violations } = await new AxeBuilder({ page: app.page }).setLegacyMode().analyze();

    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect(findings).toEqual([]);
  });
}

test('eight countdown rows fit at 390 × 844 without scrolling', async ({ app }) => {
  await app.setScreenSize(SCREEN_SIZES[1]);

  await app.openSample(SAMPLE_LOGS['Mid-shift']);

  await expect(app.page.getByTestId(/^remaining-/).nth(7)).toBeInViewport({ ratio: 1 });
});
