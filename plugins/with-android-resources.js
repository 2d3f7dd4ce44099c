const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** Adds the notification icon and the backup rules in android-resources/ to the Android project. */
module.exports = function withAndroidResources(config) {
  const configWithResources = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await cp(
        path.join(__dirname, 'android-resources'),
        await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot),
        { recursive: true },
      );
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithResources, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
