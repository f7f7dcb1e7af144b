const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const previewPort = process.env.DOTGLOW_PREVIEW_PORT ?? 8090;
const previewUrl = `http://localhost:${previewPort}`;
const chromiumPath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30000,
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--use-fake-device-for-media-stream']
    }
  },
  webServer: {
    command: `npx expo serve dev/dist --port ${previewPort}`,
    cwd: __dirname,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: previewUrl
  }
});
