const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * Lets a purchase survive a visit to a bank app. Under the template's `singleTask`, coming back
 * through the app's icon closes Google Play's payment sheet.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity.$["android:launchMode"] = "singleTop";
    return mod;
  });
