const { name, slug, version, userInterfaceStyle } = require("../app.json").expo;

// This project only serves JavaScript. Native builds are configured by the root app.json.
module.exports = {
  name,
  slug,
  version,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: require.resolve("../assets/favicon.png") },
};
