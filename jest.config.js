const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

const inNode = (name, folders) => ({
  displayName: name,
  testEnvironment: "node",
  testMatch: folders.map((folder) => `<rootDir>/tests/${folder}/**/*.test.ts`),
  moduleNameMapper,
  transform: { "\\.ts$": ["babel-jest", { configFile: false, presets: ["babel-preset-expo"] }] },
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/phone/**/*.test.{ts,tsx}"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFilesAfterEnv: ["<rootDir>/tests/phone/support/setup.ts"],
  moduleNameMapper,
  transformIgnorePatterns: [
    "node_modules/(?!(@?react-native|@?expo|@react-navigation|nativewind|standard-navigation))",
  ],
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    inNode("logic", ["rules", "data", "device"]),
    inNode("build", ["build"]),
    onPhone("ios"),
    onPhone("android"),
  ],
};
