const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// The app makes no request, so Expo's own fetch is neither bundled nor set up at launch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

/** What every component calls as it renders: looked up once a module, not at each call. */
const ALWAYS_NEEDED = [
  "react",
  "react/compiler-runtime",
  "react/jsx-runtime",
  "react-native",
  "react-native-css-interop/jsx-runtime",
];

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so start-up pays for the calculator alone.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: true,
    nonInlinedRequires: ALWAYS_NEEDED,
  },
});
config.transformer.babelTransformerPath = require.resolve("./scripts/treeShake");

module.exports = withNativeWind(config, {
  input: "./theme/global.css",
  configPath: "./tailwind.config.ts",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
