const path = require('node:path');
const { test } = require('@playwright/test');
const { openApp } = require('../../test/e2e/support/preview');
const { FLOWS } = require('./flows');
const { runSteps, waitForLayout } = require('./steps');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');

// Writes <viewport>-<color scheme>/<flow>-<scene>.png. To capture one flow:
// npm run screenshots -- --grep timeline
for (const [flowName, { scenes, ...appOptions }] of Object.entries(FLOWS)) {
  test(flowName, async ({ page }, { project }) => {
    await openApp(page, appOptions);

    for (const [sceneName, steps] of Object.entries(scenes)) {
      await test.step(sceneName, () => runSteps(page, steps));
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await waitForLayout(page);
        await page.screenshot({
          path: path.join(
            OUTPUT_DIRECTORY,
            `${project.name}-${colorScheme}`,
            `${flowName}-${sceneName}.png`,
          ),
        });
      }
    }
  });
}
