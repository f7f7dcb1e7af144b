import fs from 'node:fs';
import path from 'node:path';
import paragraphsByFileName from '../../assets/licenses/paragraphs.json';

const LICENSE_DIRECTORY = path.join(__dirname, '../../assets/licenses');

const fileNames = fs.readdirSync(LICENSE_DIRECTORY).filter((name) => name.endsWith('.txt'));
const extractWords = (text) => text.match(/[\p{L}\p{N}]+/gu);

test.each(fileNames)('paragraphs.json holds every word of %s', (fileName) => {
  const licenseText = fs.readFileSync(path.join(LICENSE_DIRECTORY, fileName), 'utf8');

  expect(extractWords(paragraphsByFileName[fileName].join(' '))).toEqual(extractWords(licenseText));
});
