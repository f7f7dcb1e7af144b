import fs from 'node:fs';
import path from 'node:path';

const LIBS_DIRECTORY = path.join(__dirname, '../../libs');

const workletFiles = fs
  .readdirSync(LIBS_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith('.js'))
  .filter((fileName) => fs.readFileSync(path.join(LIBS_DIRECTORY, fileName)).includes("'worklet'"));

/**
 * Returns the names under `value` that the UI thread cannot use: a plain function, or a variable
 * captured before its definition. The Babel plugin lists a worklet's captures in `__closure`.
 */
function findUnusableCaptures(value, name) {
  if (value === undefined || (typeof value === 'function' && !value.__workletHash)) return [name];
  const members = typeof value === 'function' ? value.__closure : value;
  if (members === null || typeof members !== 'object') return [];
  return Object.entries(members).flatMap(([key, member]) =>
    findUnusableCaptures(member, `${name}.${key}`)
  );
}

/** Returns the worklets in `value`, which is a module or a table of functions. */
function listWorklets(value) {
  if (typeof value === 'function') return value.__workletHash ? [value] : [];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listWorklets) : [];
}

test.each(workletFiles)('the worklets of libs/%s capture only worklets and data', (fileName) => {
  const worklets = listWorklets(jest.requireActual(path.join(LIBS_DIRECTORY, fileName)));

  expect(worklets).not.toEqual([]);
  expect(worklets.flatMap((worklet) => findUnusableCaptures(worklet, worklet.name))).toEqual([]);
});
