const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  XML
} = require('expo/config-plugins');
const SHORTCUTS = require('./androidShortcuts.json');

const METADATA_NAME = 'android.app.shortcuts';
const FEATURE_CAPABILITY = 'actions.intent.OPEN_APP_FEATURE';
const FEATURE_PARAMETER = 'feature';

/** Returns an xml2js element whose `attributes` are in the android namespace. */
function createElement(attributes, children = {}) {
  const entries = Object.entries(attributes).map(([name, value]) => [`android:${name}`, value]);
  return { $: Object.fromEntries(entries), ...children };
}

function getLabelResourceName(shortcut) {
  return `shortcut_${shortcut.id}`;
}

// Each launcher shortcut is also an App Action: "Open <label> on Dotglow".
function createShortcutElement(shortcut, intentAttributes) {
  const label = `@string/${getLabelResourceName(shortcut)}`;
  return createElement(
    { shortcutId: shortcut.id, shortcutShortLabel: label, icon: '@mipmap/ic_launcher' },
    {
      intent: createElement({ ...intentAttributes, data: shortcut.url }),
      'capability-binding': createElement(
        { key: FEATURE_CAPABILITY },
        { 'parameter-binding': createElement({ key: FEATURE_PARAMETER, value: label }) }
      )
    }
  );
}

// The capability's own intent opens the app when the spoken feature matches no shortcut.
function createCapabilityElement(intentAttributes) {
  const parameter = createElement({ name: FEATURE_PARAMETER, key: FEATURE_PARAMETER });
  return createElement(
    { name: FEATURE_CAPABILITY },
    { intent: createElement(intentAttributes, { parameter }) }
  );
}

function withShortcutsFile(appConfig) {
  const intentAttributes = {
    action: 'android.intent.action.VIEW',
    targetPackage: appConfig.android.package,
    targetClass: `${appConfig.android.package}.MainActivity`
  };
  const shortcuts = {
    $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
    capability: createCapabilityElement(intentAttributes),
    shortcut: SHORTCUTS.map((shortcut) => createShortcutElement(shortcut, intentAttributes))
  };

  async function writeShortcutsFile(config) {
    const { platformProjectRoot } = config.modRequest;
    const outputPath = path.join(platformProjectRoot, 'app/src/main/res/xml/shortcuts.xml');
    await XML.writeXMLAsync({ path: outputPath, xml: { shortcuts } });
    return config;
  }
  return withDangerousMod(appConfig, ['android', writeShortcutsFile]);
}

function withShortcutLabels(appConfig) {
  return withStringsXml(appConfig, (config) => {
    const items = SHORTCUTS.map((shortcut) =>
      AndroidConfig.Resources.buildResourceItem({
        name: getLabelResourceName(shortcut),
        value: shortcut.label
      })
    );
    config.modResults = AndroidConfig.Strings.setStringItem(items, config.modResults);
    return config;
  });
}

function withShortcutsMetadata(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter((item) => item.$['android:name'] !== METADATA_NAME),
      createElement({ name: METADATA_NAME, resource: '@xml/shortcuts' })
    ];
    return config;
  });
}

module.exports = function withAndroidShortcuts(appConfig) {
  return withPlugins(appConfig, [withShortcutsFile, withShortcutLabels, withShortcutsMetadata]);
};
