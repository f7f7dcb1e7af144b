import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { EFFECT_IDS } from '../../constants/effects';
import { SPORT_IDS } from '../../constants/sports';
import { parseLink } from '../../libs/links/parseLink';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'app-intents', 'assets/images', 'package.json', 'plugins'];

let projectDirectory;

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dotglow-prebuild-'));
  const getPaths = (name) =>
    [REPOSITORY_DIRECTORY, projectDirectory].map((root) => path.join(root, name));
  PREBUILD_INPUTS.forEach((name) => fs.cpSync(...getPaths(name), { recursive: true }));
  fs.symlinkSync(...getPaths('node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe'
  });
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');
  const readShortcuts = () => readProjectFile('android/app/src/main/res/xml/shortcuts.xml');

  test('requests only the permissions that the app uses', () => {
    expect(listMatches(readManifest(), /permission\.(\w+)"(?! tools:node="remove")/g)).toEqual([
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE'
    ]);
  });

  test('removes the unused permissions that libraries declare', () => {
    expect(listMatches(readManifest(), /permission\.(\w+)" tools:node="remove"/g)).toEqual([
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS'
    ]);
  });

  test('disables backup', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  test('registers the dotglow scheme', () => {
    expect(readManifest()).toContain('<data android:scheme="dotglow"/>');
  });

  test('clears a replayed link before the activity reads it', () => {
    expect(readProjectFile('android/app/src/main/java/app/dotglow/MainActivity.kt')).toMatch(
      /intent\.setData\(null\).*super\.onCreate/s
    );
  });

  test('references the shortcuts from the launcher activity', () => {
    expect(readManifest()).toMatch(/android:resource="@xml\/shortcuts"\/>\s*<\/activity>/);
  });

  test('has a valid link in each shortcut', () => {
    const urls = listMatches(readShortcuts(), /android:data="(.*?)"/g);

    expect(urls.map((url) => parseLink(url).type)).toEqual([
      'playLastSign',
      'createSign',
      'openMatch',
      'startStopwatch',
      'openEffect'
    ]);
  });

  test('binds each shortcut label resource to the App Action', () => {
    const strings = readProjectFile('android/app/src/main/res/values/strings.xml');

    expect(listMatches(readShortcuts(), /android:value="@string\/(\w+)"/g)).toEqual(
      listMatches(strings, /name="(shortcut_\w+)"/g)
    );
  });
});

describe('the iOS project', () => {
  const readInfoPlist = () => readProjectFile('ios/Dotglow/Info.plist');

  test('describes only the permissions that the app uses', () => {
    expect(listMatches(readInfoPlist(), /<key>NS(\w+)UsageDescription/g)).toEqual([
      'Microphone',
      'PhotoLibraryAdd'
    ]);
  });

  test('has no background mode', () => {
    expect(readInfoPlist()).not.toContain('UIBackgroundModes');
  });

  test('has no push entitlement', () => {
    expect(readProjectFile('ios/Dotglow/Dotglow.entitlements')).not.toContain('aps-environment');
  });

  test('registers the dotglow scheme', () => {
    expect(readInfoPlist()).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>dotglow</);
  });

  test('uses the scene lifecycle', () => {
    expect(readInfoPlist()).toContain('UIApplicationSceneManifest');
  });

  test('declares no tracking in its privacy manifest', () => {
    expect(readProjectFile('ios/Dotglow/PrivacyInfo.xcprivacy')).toMatch(
      /NSPrivacyTracking<\/key>\s*<false\/>/
    );
  });

  test('moves debug information out of the release bundle', () => {
    expect(readProjectFile('ios/Dotglow.xcodeproj/project.pbxproj')).toContain('SOURCEMAP_FILE = ');
  });

  test('compiles the App Intents into the app target', () => {
    expect(readProjectFile('ios/Dotglow.xcodeproj/project.pbxproj')).toMatch(
      /fileSystemSynchronizedGroups = \(\s*\w+ \/\* app-intents \*\//
    );
  });
});

describe('the App Intents', () => {
  const readIntents = () => readProjectFile('app-intents/Intents.swift');

  test('each open a valid link', () => {
    const prefixes = listMatches(readIntents(), /"(dotglow:.*?)"/g);
    const values = ['', '', 'GO', 'tableTennis', '90%2E0', '', 'beatFlash'];

    expect(prefixes.map((prefix, index) => parseLink(prefix + values[index]).type)).toEqual([
      'createSign',
      'playLastSign',
      'showText',
      'openMatch',
      'startCountdown',
      'startStopwatch',
      'openEffect'
    ]);
  });

  test('each have a Siri phrase', () => {
    expect(listMatches(readProjectFile('app-intents/SiriPhrases.swift'), /intent: (\w+)/g)).toEqual(
      listMatches(readIntents(), /struct (\w+): AppIntent/g)
    );
  });

  test.each([
    ['SportOption', SPORT_IDS],
    ['EffectOption', EFFECT_IDS]
  ])('offer every %s', (enumName, expectedIds) => {
    const [cases] = listMatches(readProjectFile(`app-intents/${enumName}.swift`), /case (.*)/g);

    expect(cases.split(', ')).toEqual(expectedIds);
  });
});
