// Checks the iOS and Android production bundles that `expo export --source-maps` wrote to dist/.
const assert = require('node:assert/strict');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const MAX_BUNDLE_BYTES = 5_500_000;
// Three weights of Inter, DSEG7 Classic Bold and the icon font.
const EXPECTED_FONT_COUNT = 5;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const developmentSources = sources.filter((source) => /^\/(dev|scripts|test)\//.test(source));
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;

  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, ${fontCount} fonts`);
  assert.ok(sources.includes('/App.js'), 'Source map paths are not relative to the project root');
  assert.deepEqual(developmentSources, []);
  assert.ok(byteCount <= MAX_BUNDLE_BYTES, `${bundle} exceeds ${MAX_BUNDLE_BYTES} bytes`);
  assert.equal(fontCount, EXPECTED_FONT_COUNT);
}

['ios', 'android'].forEach(checkBundle);
