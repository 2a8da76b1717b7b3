const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const { APP_PORT, SERVER_PORT, APP_URL, SERVER_URL } = require('./e2e/support/addresses');

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim();

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath, args: ['--enable-unsafe-swiftshader'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
  webServer: [
    {
      command: 'npm run --silent e2e:server',
      url: `${SERVER_URL}/ready`,
      env: { PORT: SERVER_PORT },
      reuseExistingServer: true,
      timeout: 1_800_000,
    },
    {
      command: `npm run --silent e2e:app -- --listen tcp://127.0.0.1:${APP_PORT}`,
      url: APP_URL,
      reuseExistingServer: true,
      timeout: 1_800_000,
    },
  ],
});
