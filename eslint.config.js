const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

/** What each layer may import besides itself. */
const LAYERS = {
  screens: ["components", "state", "data", "device", "rules", "theme", "locales"],
  components: ["state", "data", "device", "rules", "theme", "locales"],
  state: ["data", "device", "rules"],
  data: ["rules"],
  device: [],
  rules: [],
  theme: [],
  locales: [],
};
const OUTSIDE_THE_APP = ["tests", "bench", "scripts"];

const zones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: layer,
  from: [...Object.keys(LAYERS), ...OUTSIDE_THE_APP].filter(
    (other) => other !== layer && !allowed.includes(other),
  ),
  message: "Imports run one way down the layers: see docs/architecture.md.",
}));
zones.push({
  target: "components/base",
  from: [
    "components/!(base)/**/*",
    ...["state", "data", "device", "rules"].map((l) => `${l}/**/*`),
  ],
  message: "Base components know no business.",
});

/** scripts/treeShake.js keeps only the parts of valibot that it finds as `v.name` under data/. */
const restrictValibot = (files, unless) => ({
  files: [files],
  rules: {
    "no-restricted-syntax": [
      "error",
      {
        selector: `[source.value='valibot'][importKind!='type']${unless}`,
        message: "Import valibot under data/ only, as `import * as v`.",
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ["dist", ".scratch", ".expo", "android", "ios", "test-results"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: { "import/no-restricted-paths": ["error", { zones }] },
  },
  { files: ["*.js", "{plugins,scripts}/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["tests/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["{components,screens}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: ["Pressable", "TouchableOpacity"],
          message: "Use Tap, which guards against double taps.",
        },
      ],
    },
  },
  restrictValibot(`{${Object.keys(LAYERS).join()}}/**`, ""),
  restrictValibot("data/**/*.ts", ":not(:has(ImportNamespaceSpecifier[local.name='v']))"),
  {
    files: ["rules/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(?!\\.|decimal\\.js$)", message: "Rules use decimal.js only." }] },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "Rules read no clock: take the time as an argument.",
        },
      ],
    },
  },
]);
