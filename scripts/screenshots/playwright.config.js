const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const DEVICES = [
  { name: 'small', width: 320, height: 568, safeAreaInsets: { top: 20 } },
  { name: 'phone', width: 390, height: 844, safeAreaInsets: { top: 47, bottom: 34 } },
  {
    name: 'landscape',
    width: 844,
    height: 390,
    safeAreaInsets: { left: 47, right: 47, bottom: 21 }
  },
  { name: 'tablet', width: 820, height: 1180, safeAreaInsets: { top: 24, bottom: 20 } },
  { name: 'tablet-landscape', width: 1180, height: 820, safeAreaInsets: { top: 24, bottom: 20 } }
];

const deviceScaleFactor = Number(process.env.SCREENSHOT_SCALE ?? 1);

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.js',
  timeout: 300000,
  projects: DEVICES.map(({ name, width, height, safeAreaInsets }) => ({
    name,
    use: { viewport: { width, height }, deviceScaleFactor, safeAreaInsets }
  }))
});
