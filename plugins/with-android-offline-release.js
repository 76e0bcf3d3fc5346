const withAndroidFiles = require('./with-android-files');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** Only a debug build uses the network, to reach Metro. Purchases go through the Play Store app. */
module.exports = function withAndroidOfflineRelease(config) {
  return withAndroidFiles(config, { 'release/AndroidManifest.xml': RELEASE_MANIFEST });
};
