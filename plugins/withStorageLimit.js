const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/**
 * Raises the size at which AsyncStorage's Android database refuses writes, 6 MB by default.
 * @type {import("expo/config-plugins").ConfigPlugin<{ megabytes: number }>}
 */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return mod;
  });
