const { MAX_CONTENT_WIDTH, SHEET_RADIUS, TILE_RADIUS } = require("./components/ui/theme/metrics");
const { PALETTES } = require("./components/ui/theme/palettes");

const colorTokens = Object.keys(PALETTES.light.normal);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./{app,components}/**/*.tsx"] },
  presets: [require("nativewind/preset")],
  // The color scheme selects a palette in ThemeProvider, so no class has a `dark:` variant.
  darkMode: "class",
  theme: {
    // getPaletteVariables defines these variables.
    colors: Object.fromEntries(colorTokens.map((token) => [token, `var(--${token})`])),
    extend: {
      borderRadius: { tile: `${TILE_RADIUS}px`, sheet: `${SHEET_RADIUS}px` },
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
      minHeight: { control: "52px" },
    },
  },
};
