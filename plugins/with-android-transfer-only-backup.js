const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidFiles = require('./with-android-files');

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

// The database is in the "file" domain. Android 8 and earlier cannot tell a transfer from a cloud
// backup, so they get neither.
const RULE_FILES = {
  'main/res/xml/backup_rules.xml': `<full-backup-content>${EXCLUDE_ALL}</full-backup-content>\n`,
  'main/res/xml-v28/backup_rules.xml':
    '<full-backup-content><include domain="file" path="." requireFlags="deviceToDeviceTransfer" /></full-backup-content>\n',
  'main/res/xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer><include domain="file" path="." /></device-transfer>
</data-extraction-rules>
`,
};

/** Keeps the user's data out of cloud backups, and lets it move directly to a new phone. */
module.exports = function withAndroidTransferOnlyBackup(config) {
  return withAndroidManifest(withAndroidFiles(config, RULE_FILES), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
};
