const { getSentryExpoConfig } = require("@sentry/react-native/metro");
const { withNativeWind } = require("nativewind/metro");

const config = getSentryExpoConfig(__dirname);

// Metro's default list, and @sentry/core: an inlined import of it resolves to a second, CommonJS copy.
const nonInlinedRequires = [
  "react",
  "react/jsx-dev-runtime",
  "react/jsx-runtime",
  "react-compiler-runtime",
  "react-native",
  "@sentry/core",
];

// Evaluates each module at its first use instead of at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true, nonInlinedRequires },
});

module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
