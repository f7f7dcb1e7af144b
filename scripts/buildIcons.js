// Draws the app icon, its Android variants and the splash image into assets/images.
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { use: browserOptions } = require('../playwright.config');

const IMAGE_SIZE = 1024;
const LETTER_ROWS = ['####.', '#...#', '#...#', '#...#', '####.'];
const COLUMN_COLORS = ['#FFB020', '#FF8A3D', '#FF6A5C', '#FF5A96', '#FF4FD8'];

// `dotPitch` is in pixels. Android masks its icon to the central 61 %, so its letter is smaller.
const IMAGES = [
  { fileName: 'icon.png', dotPitch: 136, hasPanel: true },
  { fileName: 'adaptive-icon.png', dotPitch: 88 },
  { fileName: 'monochrome-icon.png', dotPitch: 88, isMonochrome: true },
  { fileName: 'notification-icon.png', dotPitch: 176, isMonochrome: true },
  { fileName: 'splash-icon.png', dotPitch: 120 }
];

function drawDot({ x, y, radius, color, isMonochrome }) {
  const circle = `<circle cx="${x}" cy="${y}"`;
  if (isMonochrome) return `${circle} r="${radius}" fill="#FFFFFF"/>`;
  return `${circle} r="${radius * 1.15}" fill="${color}" opacity="0.75" filter="url(#bloom)"/>
    ${circle} r="${radius}" fill="${color}"/>
    ${circle} r="${radius}" fill="url(#core)"/>`;
}

function drawImage({ dotPitch, hasPanel, isMonochrome }) {
  const radius = dotPitch * 0.41;
  const convertToPixels = (index) => IMAGE_SIZE / 2 + (index - 2) * dotPitch;
  const dots = LETTER_ROWS.flatMap((row, rowIndex) =>
    COLUMN_COLORS.map((color, columnIndex) => {
      const center = { x: convertToPixels(columnIndex), y: convertToPixels(rowIndex) };
      return row[columnIndex] === '#' ? drawDot({ ...center, radius, color, isMonochrome }) : '';
    })
  );
  return `<svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">
    <filter id="bloom" x="-1" y="-1" width="3" height="3">
      <feGaussianBlur stdDeviation="${radius * 0.55}"/>
    </filter>
    <radialGradient id="core">
      <stop stop-color="#FFFFFF" stop-opacity="0.8"/>
      <stop offset="0.9" stop-color="#FFFFFF" stop-opacity="0"/>
    </radialGradient>
    <pattern id="panel" patternUnits="userSpaceOnUse" width="${dotPitch}" height="${dotPitch}"
      x="${convertToPixels(0.5)}" y="${convertToPixels(0.5)}">
      <rect width="${dotPitch}" height="${dotPitch}" fill="#0E0F13"/>
      <circle cx="${dotPitch / 2}" cy="${dotPitch / 2}" r="${radius}" fill="#1A1C22"/>
    </pattern>
    ${hasPanel ? '<rect width="100%" height="100%" fill="url(#panel)"/>' : ''}
    ${dots.join('')}
  </svg>`;
}

async function buildIcons() {
  const browser = await chromium.launch(browserOptions.launchOptions);
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setContent(drawImage(image));
    const outputPath = path.join(__dirname, '../assets/images', image.fileName);
    await page.locator('svg').screenshot({ path: outputPath, omitBackground: !image.hasPanel });
  }
  await browser.close();
}

buildIcons();
