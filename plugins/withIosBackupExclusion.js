// Excludes the document directory, which holds all of the app's data, from iOS backups.
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// Runs at every launch, because file operations can reset the flag.
const EXCLUSION_SWIFT = `    do {
      var documentDirectory = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not set isExcludedFromBackup: %@", error.localizedDescription)
    }`;

/** `mergeContents` throws when a new project template lacks the anchor. */
function addExclusion(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    tag: 'backup-exclusion',
    src: config.modResults.contents,
    newSrc: EXCLUSION_SWIFT,
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
    offset: 0,
    comment: '    //',
  }).contents;
  return config;
}

module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, addExclusion);
};
