import { clamp } from "react-native-reanimated";

const MAX_SCALE = 6;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the picture's center from the view's center, in points. */
export const NO_ZOOM = { scale: 1, x: 0, y: 0 };
type ZoomTransform = typeof NO_ZOOM;

interface ZoomChange {
  scaleChange?: number;
  /** The point of the view that stays in position while the scale changes. */
  focalX?: number;
  focalY?: number;
  changeX?: number;
  changeY?: number;
}

/** Applies a gesture step, and keeps the picture from leaving the view. */
export function applyZoom(
  current: ZoomTransform,
  change: ZoomChange,
  view: Size,
  aspectRatio: number,
): ZoomTransform {
  "worklet";
  const { scaleChange = 1, focalX = 0, focalY = 0, changeX = 0, changeY = 0 } = change;
  const scale = clamp(current.scale * scaleChange, 1, MAX_SCALE);
  const growth = scale / current.scale - 1;
  const pictureWidth = Math.min(view.width, view.height * aspectRatio) * scale;
  const maxX = Math.max(0, pictureWidth - view.width) / 2;
  const maxY = Math.max(0, pictureWidth / aspectRatio - view.height) / 2;
  return {
    scale,
    x: clamp(current.x + changeX - (focalX - view.width / 2 - current.x) * growth, -maxX, maxX),
    y: clamp(current.y + changeY - (focalY - view.height / 2 - current.y) * growth, -maxY, maxY),
  };
}
