const { defineConfig } = require('@playwright/test');
const {
  CONTEXT_OPTIONS,
  getLaunchOptions,
} = require('./test/e2e/support/browser');

const port = process.env.E2E_PORT ?? '8190';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  // Playwright empties this directory, so runs on different ports each get their own.
  outputDir: `test-results/${port}`,
  globalSetup: './test/e2e/support/buildBundles.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...CONTEXT_OPTIONS,
    baseURL,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node dev/server.js',
    env: { PORT: port },
    url: baseURL,
    reuseExistingServer: Boolean(process.env.E2E_REUSE_SERVER),
    timeout: 120_000,
  },
});
