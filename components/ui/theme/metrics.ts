export const SCREEN_PADDING = 16;
export const TILE_GAP = 10;
export const TILE_RADIUS = 20;
export const SHEET_RADIUS = 28;
export const MAX_CONTENT_WIDTH = 640;
export const TRANSITION_DURATION_MS = 200;
/** The fraction of a gradient's length at which it reaches its end color. */
export const GRADIENT_END_LOCATION = 0.48;
