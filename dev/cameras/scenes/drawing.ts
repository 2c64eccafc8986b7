import { clamp } from "es-toolkit/math";

export const SCENE_WIDTH = 960;
export const SCENE_HEIGHT = 540;

/** SVG fragments. The background is rendered once, and the moving part for each frame. */
export interface Scene {
  drawBackground(): string;
  drawMovingPart(seconds: number): string;
}

/** A linear congruential generator, so that a scene is the same on every run. Values are in [0, 1). */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join("");
}

/** A vertical gradient with evenly spaced stops. */
export function defineGradient(id: string, colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join("")}</linearGradient>`;
}

export function defineGlow(id: string, color: string): string {
  return `<radialGradient id="${id}"><stop stop-color="${color}"/>
    <stop offset=".35" stop-color="${color}" stop-opacity=".38"/>
    <stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>`;
}

/** A filter that mottles a shape with noise. `frequency` is the SVG baseFrequency, as "x y". */
function defineTexture(id: string, frequency: string, strength: number): string {
  return `<filter id="${id}" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="4"/>
    <feColorMatrix values="1 0 0 0 0  1 0 0 0 0  1 0 0 0 0  0 0 0 0 1"/>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="${strength}" k3="${1 - strength / 2}"/>
    <feComposite in2="SourceGraphic" operator="in"/></filter>`;
}

export const SHARED_DEFINITIONS = `
  <filter id="soft" x="-1" y="-2" width="3" height="5"><feGaussianBlur stdDeviation="7"/></filter>
  <filter id="haze"><feGaussianBlur stdDeviation="1.1"/></filter>
  <filter id="cloud" x="-.3" y="-2" width="1.6" height="5">
    <feTurbulence type="fractalNoise" baseFrequency=".012 .04" numOctaves="4"/>
    <feDisplacementMap in="SourceGraphic" scale="70" xChannelSelector="R" yChannelSelector="G"/>
    <feGaussianBlur stdDeviation="4"/></filter>
  ${defineTexture("grass", ".18 .55", 0.9)}${defineTexture("stone", ".5 .8", 0.35)}
  ${defineTexture("planks", ".012 .5", 0.6)}${defineTexture("boards", ".4 .012", 0.5)}`;

function drawLeafPath(x: number, y: number, size: number, angle: number): string {
  const [u, v] = [Math.cos(angle) * size * 1.7, Math.sin(angle) * size * 1.7];
  const points = [x - u, y - v, x - v, y + u, x + u, y + v, x + v, y - u, x - u, y - v].map((value) =>
    value.toFixed(1),
  );
  return `M${points.slice(0, 2).join(" ")}Q${points.slice(2).join(" ")}`;
}

/** Clusters of leaves lit from the upper left. `shades` runs from darkest to lightest. */
export function drawFoliage(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  shades: string[],
): string {
  const random = createRandom(x * 31 + y);
  const leafSize = 1.6 + Math.min(radiusX, radiusY) / 45;
  const clusterRadius = Math.min(radiusX, radiusY) * 0.42;

  return drawRepeated(Math.round((7 * radiusX * radiusY) / clusterRadius ** 2 / 1.6), () => {
    const angle = random() * 2 * Math.PI;
    const distance = Math.sqrt(random()) * 0.8;
    const offsetY = Math.sin(angle) * distance;
    const clusterX = x + Math.cos(angle) * distance * radiusX;
    const clusterY = y + offsetY * radiusY;
    // One path per shade renders several times faster than one element per leaf.
    const pathsByShade = shades.map(() => "");
    for (let leafIndex = 0; leafIndex < 40 + clusterRadius * 3; leafIndex += 1) {
      const leafAngle = random() * 2 * Math.PI;
      const leafDistance = Math.sqrt(random());
      const [leafX, leafY] = [Math.cos(leafAngle) * leafDistance, Math.sin(leafAngle) * leafDistance];
      const light = 0.45 - 0.28 * leafY - 0.14 * leafX - 0.25 * offsetY + (random() - 0.5) * 0.3;
      const shadeIndex = clamp(Math.floor(light * shades.length), 0, shades.length - 1);
      const [centerX, centerY] = [clusterX + leafX * clusterRadius, clusterY + leafY * clusterRadius * 0.8];
      pathsByShade[shadeIndex] += drawLeafPath(centerX, centerY, leafSize, random() * Math.PI);
    }
    const leaves = pathsByShade.map((path, index) => `<path d="${path}" fill="${shades[index]}"/>`).join("");
    return `<circle cx="${clusterX}" cy="${clusterY}" r="${clusterRadius * 0.66}" fill="${shades[0]}"/>${leaves}`;
  });
}

export const DAYLIGHT_LEAF_SHADES = ["#1f3d22", "#2f5629", "#477433", "#6a9440", "#9ab85a"];
export const DISTANT_LEAF_SHADES = ["#4d7060", "#5c8068", "#6f9372", "#88a87e"];

export function drawWindow(
  x: number,
  y: number,
  width: number,
  height: number,
  glass: string,
  frame: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${glass}" stroke="${frame}" stroke-width="3"/>
    <path d="M${x + width / 2} ${y}v${height}M${x} ${y + height * 0.42}h${width}" stroke="${frame}" stroke-width="1.6"/>
    <rect x="${x - 4}" y="${y + height}" width="${width + 8}" height="3.5" fill="${frame}"/>`;
}

/** A car in profile, facing right, with its wheels on `y`. It is 200 units long before scaling. */
export function drawCar(x: number, y: number, scale: number, paint: string): string {
  const wheels = [42, 158].map(
    (
      wheelX,
    ) => `<circle cx="${wheelX}" cy="-15" r="16" fill="#14161a"/><circle cx="${wheelX}" cy="-15" r="9" fill="#a9afb8"/>
      <circle cx="${wheelX}" cy="-15" r="3" fill="#444"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <ellipse cx="102" cy="0" rx="108" ry="6" opacity=".4"/>
    <path d="M2-18Q-1-40 8-44L30-68Q36-73 60-73H104Q118-72 146-48L186-42Q201-38 200-18L196-12H6Z" fill="${paint}"/>
    <path d="M22-47 36-66H104Q114-65 135-47Z" fill="#23303d"/><path d="M50-67v21M90-67v21" stroke="${paint}" stroke-width="4"/>
    <path d="M8-41H150L188-37" stroke="#fff" opacity=".35" stroke-width="2" fill="none"/>
    <path d="M3-22H199L196-12H6Z" opacity=".3"/><path d="M186-39 198-33V-29H184Z" fill="#fff6d8"/>
    <path d="M3-40H11V-31H1Z" fill="#c22"/>${wheels.join("")}</g>`;
}
