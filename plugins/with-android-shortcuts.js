const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidFiles = require('./with-android-files');

const CAPABILITY = 'actions.intent.OPEN_APP_FEATURE';
const META_DATA_NAME = 'android.app.shortcuts';

/** Maps each command verb to its icon. A launcher shows the first four. */
const ICONS_BY_VERB = {
  start: 'start',
  stop: 'stop',
  break: 'break',
  resume: 'start',
  report: 'timer',
};

function buildShortcut(packageName, verb, icon) {
  const label = `@string/shift_shortcut_${verb}`;
  return `  <shortcut android:shortcutId="${verb}" android:shortcutShortLabel="${label}" android:icon="@drawable/shift_${icon}">
    <intent android:action="android.intent.action.VIEW" android:targetPackage="${packageName}" android:targetClass="app.hourwick.widget.ShiftShortcutActivity">
      <extra android:name="target" android:value="${verb}::" />
    </intent>
    <capability-binding android:key="${CAPABILITY}">
      <parameter-binding android:key="feature" android:value="${label}" />
    </capability-binding>
  </shortcut>`;
}

/** Words that match no shortcut open a link, which asks before it starts anything. */
function buildShortcutsXml({ scheme, android }) {
  const shortcuts = Object.entries(ICONS_BY_VERB).map(([verb, icon]) =>
    buildShortcut(android.package, verb, icon),
  );
  return `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="${CAPABILITY}">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="${scheme}://start{?job}" />
      <parameter android:name="feature" android:key="job" />
    </intent>
  </capability>
${shortcuts.join('\n')}
</shortcuts>
`;
}

module.exports = function withAndroidShortcuts(config) {
  const configWithFile = withAndroidFiles(config, {
    'main/res/xml/shortcuts.xml': buildShortcutsXml(config),
  });
  return withAndroidManifest(configWithFile, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const otherItems = (activity['meta-data'] ?? []).filter(
      (item) => item.$['android:name'] !== META_DATA_NAME,
    );
    activity['meta-data'] = [
      ...otherItems,
      { $: { 'android:name': META_DATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return mod;
  });
};
