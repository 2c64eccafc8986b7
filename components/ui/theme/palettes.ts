/** Colors that are the same in both color schemes. `lightOn` and `outline` are never text colors. */
const SHARED_COLORS = {
  onFill: "#FFFFFF",
  fillStart: "#0A7EA0",
  fill: "#2A56D4",
  alarm: "#C62828",
  lightOn: "#FFB81F",
  onLightOn: "#4A3200",
  outline: "#8B96AA",
  online: "#7CF2B4",
  offline: "#FFC66B",
  videoBackground: "#000000",
  videoOverlay: "#101828BF",
  scrim: "#050A18A6",
  shadow: "#0C16361F",
  transparent: "#00000000",
};

const LIGHT_PALETTE = {
  ...SHARED_COLORS,
  gradientStart: "#0A7EA0",
  gradientEnd: "#2A56D4",
  headerAction: "#0C16364D",
  surface: "#FFFFFF",
  surfaceVariant: "#EEF2F8",
  surfaceRaised: "#FFFFFF",
  foreground: "#101828",
  muted: "#586377",
  divider: "#E1E7F0",
  accent: "#2A56D4",
  accentContainer: "#E6EDFD",
  success: "#0B7A4B",
  successContainer: "#DFF5EA",
  warning: "#9A5200",
  warningContainer: "#FFF0D4",
  error: "#C62828",
  errorContainer: "#FDE7E7",
  heating: "#C8480B",
  cooling: "#1470CC",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorToken = keyof Palette;

const DARK_PALETTE: Palette = {
  ...SHARED_COLORS,
  gradientStart: "#082F41",
  gradientEnd: "#0C1636",
  headerAction: "#FFFFFF1F",
  surface: "#1A2647",
  surfaceVariant: "#26345A",
  surfaceRaised: "#43558C",
  foreground: "#F2F5FB",
  muted: "#A9B4CC",
  divider: "#2F3E68",
  accent: "#8FB0FF",
  accentContainer: "#24376E",
  success: "#5FD9A0",
  successContainer: "#123F38",
  warning: "#FFC66B",
  warningContainer: "#46371C",
  error: "#FF9A9A",
  errorContainer: "#4D2030",
  heating: "#FF9A62",
  cooling: "#6DB7FF",
};

/** Replaces every state color of `base` with `content` and every container color with `container`. */
function createMonochromePalette(base: Palette, content: string, container: string): Palette {
  return {
    ...base,
    surfaceVariant: container,
    divider: container,
    accent: content,
    accentContainer: container,
    success: content,
    successContainer: container,
    warning: content,
    warningContainer: container,
    error: content,
    errorContainer: container,
    heating: content,
    cooling: content,
  };
}

const GREYED_FILLS = { fillStart: "#5B6781", fill: "#5B6781", lightOn: "#97A3BF", onLightOn: "#1D2740" };

const ALARM_PALETTE: Palette = {
  ...createMonochromePalette(LIGHT_PALETTE, SHARED_COLORS.alarm, SHARED_COLORS.onFill),
  surface: SHARED_COLORS.alarm,
  foreground: SHARED_COLORS.onFill,
  muted: SHARED_COLORS.onFill,
  surfaceVariant: "#A51D1D",
  divider: "#DB6B6B",
};

/** `greyed` draws stale or unavailable content without lowering its contrast below 4.5:1. */
export type PaletteName = "normal" | "greyed" | "alarm";

export const PALETTES: Record<"light" | "dark", Record<PaletteName, Palette>> = {
  light: {
    normal: LIGHT_PALETTE,
    greyed: {
      ...createMonochromePalette(LIGHT_PALETTE, "#414C63", "#B9C5E0"),
      ...GREYED_FILLS,
      surface: "#CBD6EE",
      surfaceRaised: "#CBD6EE",
      foreground: "#1D2740",
      muted: "#414C63",
    },
    alarm: ALARM_PALETTE,
  },
  dark: {
    normal: DARK_PALETTE,
    greyed: {
      ...createMonochromePalette(DARK_PALETTE, "#98A2B8", "#242D45"),
      ...GREYED_FILLS,
      surface: "#171F36",
      surfaceRaised: "#36405C",
      foreground: "#B9C1D3",
      muted: "#98A2B8",
    },
    alarm: ALARM_PALETTE,
  },
};
