const { withDangerousMod } = require('expo/config-plugins');
const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

/** Writes `contentsByPath`, whose keys are relative to android/app/src, during prebuild. */
module.exports = function withAndroidFiles(config, contentsByPath) {
  return withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [relativePath, contents] of Object.entries(contentsByPath)) {
        const filePath = join(mod.modRequest.platformProjectRoot, 'app/src', relativePath);
        mkdirSync(dirname(filePath), { recursive: true });
        writeFileSync(filePath, contents);
      }
      return mod;
    },
  ]);
};
