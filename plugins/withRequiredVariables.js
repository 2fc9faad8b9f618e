const { withAndroidManifest, withInfoPlist } = require("expo/config-plugins");

function createVariableCheck(variableNames) {
  return function checkVariables(config) {
    const missingNames = variableNames.filter((name) => !process.env[name]);
    if (missingNames.length > 0) {
      throw new Error(`This build needs ${missingNames.join(", ")} in the environment. See .env.example.`);
    }
    return config;
  };
}

/**
 * Fails a native build when an environment variable listed for its platform is empty. The check is a mod, so it runs
 * during prebuild and not for `expo start` or `expo export`, whose output holds no key.
 */
module.exports = function withRequiredVariables(config, { android, ios }) {
  return withInfoPlist(withAndroidManifest(config, createVariableCheck(android)), createVariableCheck(ios));
};
