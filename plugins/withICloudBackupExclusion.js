const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// The attribute on a directory covers everything in it. It is set at each launch, because iOS may reset it.
const EXCLUSION_SOURCE = `    for directory in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      if var url = try? FileManager.default.url(for: directory, in: .userDomainMask, appropriateFor: nil, create: true) {
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try? url.setResourceValues(values)
      }
    }`;

/** Keeps the database, photos, tiles and settings out of iCloud. Prebuild fails if the anchor line is missing. */
module.exports = function withICloudBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "icloud-backup-exclusion",
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "    //",
    }).contents;
    return modConfig;
  });
};
