import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

// expo-sqlite writes to Documents/SQLite. expo-task-manager stores the geofence around the parked
// car in Library/Preferences. Exports are in Library/Caches, which iOS never backs up.
const EXCLUDE_DIRECTORIES = `
    for path in ["Documents", "Documents/SQLite", "Library/Preferences"] {
      var directory = URL(fileURLWithPath: NSHomeDirectory()).appendingPathComponent(path, isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
        try directory.setResourceValues(resourceValues)
      } catch {
        NSLog("Excluding %@ from backup failed: %@", path, error.localizedDescription)
      }
    }
`;

/** Keeps the app's files out of iCloud backup and Android's cloud backup. */
const withoutCloudBackup: ConfigPlugin = (config) => {
  config.android = { ...config.android, allowBackup: false };
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DIRECTORIES,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};

export default withoutCloudBackup;
