const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/chromium');

const PORT = Number(process.env.TEST_PORT ?? 4173);

module.exports = defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.js',
  fullyParallel: true,
  // Software WebGL takes several cores for each page.
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    // SwiftShader honours a canvas's colour space, so a colour shift would show in screenshots.
    launchOptions: { executablePath: findChromium(), args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'] },
  },
  webServer: { command: `npx sirv dist --host localhost --port ${PORT} --quiet --dev`, port: PORT },
});
