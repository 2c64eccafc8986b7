import type { ColorToken } from "./palettes";

export const TONE_COLORS = {
  accent: { content: "accent", container: "accentContainer" },
  success: { content: "success", container: "successContainer" },
  warning: { content: "warning", container: "warningContainer" },
  error: { content: "error", container: "errorContainer" },
  neutral: { content: "muted", container: "surfaceVariant" },
  lightOn: { content: "onLightOn", container: "lightOn" },
} satisfies Record<string, { content: ColorToken; container: ColorToken }>;

export type Tone = keyof typeof TONE_COLORS;
