const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Writing test output must not trigger Fast Refresh in the page under test.
config.resolver.blockList = [config.resolver.blockList, /[\\/](screenshots|test-results)[\\/]/].flat();

// The same as in the app's own configuration, so that tests and benchmarks see its order of evaluation.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// NativeWind resolves `input` against the working directory, which is the repository root.
module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
