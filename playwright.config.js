const {execSync} = require('node:child_process');
const {defineConfig} = require('@playwright/test');

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execSync(
      'command -v chromium || command -v chromium-browser || command -v google-chrome || true',
      {encoding: 'utf8'},
    ).trim()
  );
}

module.exports = defineConfig({
  globalSetup: './e2e/support/startServices.js',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 20_000},
  use: {
    // Metro accepts browser requests from localhost only, not from 127.0.0.1.
    baseURL: `http://localhost:${process.env.METRO_PORT}`,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium() || undefined,
      args: ['--font-render-hinting=none', '--disable-quic'],
    },
  },
  projects: [
    {name: 'journeys', testDir: 'e2e', testMatch: '*.spec.js'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.scenes.js',
      use: {deviceScaleFactor: 2},
    },
  ],
});
