import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const NATIVE_DIRECTORIES = ['modules', 'app-intents'];
const LANGUAGES_BY_EXTENSION = { '.swift': 'swift', '.kt': 'kotlin' };

registerDynamicLanguage({ kotlin, swift });

function listDirectory(directory, options) {
  return fs.readdirSync(path.join(ROOT_DIRECTORY, directory), options);
}

/** The parser reports an unexpected token as an ERROR node and a missing one as an empty leaf. */
function findErrorLines(node) {
  const isInvalid = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isInvalid ? [node.range().start.line + 1] : node.children().flatMap(findErrorLines);
}

function resolveAutolinkedModules(platform) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: ROOT_DIRECTORY }
  );
  return JSON.parse(output).modules;
}

describe('syntax', () => {
  const sourcePaths = listDirectory('.')
    .filter((name) => NATIVE_DIRECTORIES.includes(name))
    .flatMap((directory) =>
      listDirectory(directory, { recursive: true }).map((entry) => path.join(directory, entry))
    )
    .filter((sourcePath) => path.extname(sourcePath) in LANGUAGES_BY_EXTENSION);

  test.each(sourcePaths)('%s parses without errors', (sourcePath) => {
    const source = fs.readFileSync(path.join(ROOT_DIRECTORY, sourcePath), 'utf8');
    const language = LANGUAGES_BY_EXTENSION[path.extname(sourcePath)];

    expect(findErrorLines(parse(language, source).root())).toEqual([]);
  });

  test.each([
    ['swift', 'func run() { print("a" }'],
    ['kotlin', 'fun run() { println("a" }']
  ])('the check detects a missing parenthesis in %s', (language, source) => {
    expect(findErrorLines(parse(language, source).root())).toContain(1);
  });
});

test.each(['apple', 'android'])('autolinking resolves every local module on %s', (platform) => {
  const localModuleNames = listDirectory('modules', { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);

  const linkedModuleNames = resolveAutolinkedModules(platform).map(
    ({ packageName }) => packageName
  );

  expect(linkedModuleNames).toEqual(expect.arrayContaining(localModuleNames));
});
