// Metro cannot import text files, so this converts assets/licenses/*.txt to paragraphs.json.
// Usage: npm run build:licenses
const fs = require('node:fs');
const path = require('node:path');

const LICENSE_DIRECTORY = path.join(__dirname, '../assets/licenses');

/** Removes the hard line wraps and horizontal rules, which do not fit a phone's width. */
function readParagraphs(fileName) {
  return fs
    .readFileSync(path.join(LICENSE_DIRECTORY, fileName), 'utf8')
    .replace(/^[-=]{4,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

const entries = fs
  .readdirSync(LICENSE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.txt'))
  .map((fileName) => [fileName, readParagraphs(fileName)]);

fs.writeFileSync(
  path.join(LICENSE_DIRECTORY, 'paragraphs.json'),
  `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`
);
