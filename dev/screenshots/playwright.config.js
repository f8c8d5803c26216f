const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const e2eConfig = require('../../playwright.config');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

module.exports = defineConfig({
  ...e2eConfig,
  testDir: __dirname,
  outputDir: path.join(ROOT_DIRECTORY, 'test-results/screenshots'),
  globalSetup: path.join(ROOT_DIRECTORY, e2eConfig.globalSetup),
  timeout: 180_000,
  use: { ...e2eConfig.use, actionTimeout: 15_000 },
  projects: VIEWPORTS.map(viewport => ({
    name: `${viewport.width}x${viewport.height}`,
    use: { viewport },
  })),
  webServer: { ...e2eConfig.webServer, cwd: ROOT_DIRECTORY },
});
