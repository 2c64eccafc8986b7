const path = require("node:path");

// These packages publish only ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@sentry/react-native",
  "@gorhom",
  "@noble",
  "@?expo",
  "nanoid",
  "nativewind",
  "p-limit",
  "standard-navigation",
  "yocto-queue",
];

const sharedOptions = {
  moduleNameMapper: { "\\.css$": "<rootDir>/tests/support/styleStub.js", "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

// Tests of code that imports neither React nor a native module.
const logicProject = {
  ...sharedOptions,
  displayName: "logic",
  testEnvironment: "node",
  testMatch: ["<rootDir>/{lib,dev,tests}/**/*.test.ts"],
  transform: { "\\.[jt]sx?$": ["babel-jest", { configFile: path.join(__dirname, "babel.config.js") }] },
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx", "<rootDir>/{app,components,services}/**/*.test.ts"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/tests/support/setup.js"],
  };
}

module.exports = {
  // A cold Babel cache counts against the first test of a file.
  testTimeout: 120_000,
  projects: [logicProject, createPlatformProject("ios"), createPlatformProject("android")],
};
