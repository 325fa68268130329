import { test } from './fixtures';
import { ANIMATION_TIMEOUT_MS, SCREEN_SIZES, SCREEN_STATES } from './states/screenStates';

for (const size of SCREEN_SIZES) {
  const outputDirectory = `screenshots/${size.width}x${size.height}`;
  for (const [name, enterState] of Object.entries(SCREEN_STATES)) {
    test(`${outputDirectory}/${name}`, async ({ app }) => {
      await app.setScreenSize(size);
      await enterState(app);
      await app.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await app.page.screenshot({ path: `${outputDirectory}/${name}.png` });
    });
  }
}
