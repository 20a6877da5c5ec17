const { withAppBuildGradle } = require("expo/config-plugins");

const DEFAULT_RULES = /getDefaultProguardFile\("proguard-android(-optimize)?\.txt"\)/;

/**
 * Has R8 optimise as well as shrink and obfuscate: the template's rules include `-dontoptimize`.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!DEFAULT_RULES.test(mod.modResults.contents)) {
      throw new Error("android/app/build.gradle no longer names the default ProGuard rules.");
    }
    mod.modResults.contents = mod.modResults.contents.replace(
      DEFAULT_RULES,
      'getDefaultProguardFile("proguard-android-optimize.txt")',
    );
    return mod;
  });
