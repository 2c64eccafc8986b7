import { PALETTES } from "./palettes";
import { TONE_COLORS } from "./tones";

// WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Draws `overlay` (#RRGGBBAA) over `background` (#RRGGBB). */
function compositeColors(overlay, background) {
  const readChannel = (color, offset) => parseInt(color.slice(offset, offset + 2), 16);
  const alpha = readChannel(overlay, 7) / 255;
  const channels = [1, 3, 5].map((offset) =>
    Math.round(alpha * readChannel(overlay, offset) + (1 - alpha) * readChannel(background, offset)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
}

const COMMON_PAIRS = [
  ...Object.values(TONE_COLORS).map(({ content, container }) => [content, container]),
  ...["foreground", "muted"].flatMap((text) => [
    [text, "surface"],
    [text, "surfaceVariant"],
  ]),
  ...["gradientStart", "gradientEnd", "fillStart", "fill", "alarm"].map((background) => [
    "onFill",
    background,
  ]),
];
const STATE_TEXT_PAIRS = [
  ...["accent", "success", "warning", "error", "heating", "cooling"].map((text) => [text, "surface"]),
  ["accent", "surfaceVariant"],
  ["foreground", "surfaceRaised"],
  ["foreground", "accentContainer"],
  ["muted", "accentContainer"],
];

describe.each(["light", "dark"])("%s scheme", (scheme) => {
  test.each([
    ["normal", [...COMMON_PAIRS, ...STATE_TEXT_PAIRS]],
    ["greyed", [...COMMON_PAIRS, ...STATE_TEXT_PAIRS]],
    ["alarm", COMMON_PAIRS],
  ])("every text and background pair of the %s palette reaches 4.5:1", (paletteName, pairs) => {
    const palette = PALETTES[scheme][paletteName];

    const failingPairs = pairs.filter(
      ([text, background]) => getContrastRatio(palette[text], palette[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  test.each([
    ["headerAction", "gradientStart"],
    ["headerAction", "gradientEnd"],
    ["videoOverlay", "onFill"],
  ])("white text on %s over %s reaches 4.5:1", (overlay, background) => {
    const palette = PALETTES[scheme].normal;

    const compositeColor = compositeColors(palette[overlay], palette[background]);

    expect(getContrastRatio(palette.onFill, compositeColor)).toBeGreaterThanOrEqual(4.5);
  });
});
