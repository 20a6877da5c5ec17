const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so start-up pays for the calculator alone.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: "./theme/global.css",
  configPath: "./tailwind.config.ts",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
