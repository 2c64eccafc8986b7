// Draws the app icons and the splash image from the brand mark: `npm run assets`.
import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { createBrandMarkSvg } from "@/components/ui/theme/brandMarkSvg";
import { PALETTES } from "@/components/ui/theme/palettes";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets");
const CANVAS_SIZE = 1024;
const { gradientStart, gradientEnd, onFill, lightOn } = PALETTES.light.normal;

function drawBackground(cornerRadius = 0): string {
  return `<linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${gradientStart}"/><stop offset="0.85" stop-color="${gradientEnd}"/>
    </linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#background)"/>`;
}

/** Centers the mark at `scale` (0 to 1) of the canvas. */
function drawMark(scale: number, lampColor = lightOn): string {
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${createBrandMarkSvg(onFill, lampColor)}</g>`;
}

// Android masks an adaptive icon to as little as a circle of 66/108 of its width.
const ADAPTIVE_MARK_SCALE = 0.46;

const ASSETS = [
  // The App Store rejects an icon with an alpha channel.
  { fileName: "icon.png", content: drawBackground() + drawMark(0.64), isOpaque: true },
  { fileName: "adaptive-icon-background.png", content: drawBackground(), isOpaque: true },
  { fileName: "adaptive-icon-foreground.png", content: drawMark(ADAPTIVE_MARK_SCALE) },
  { fileName: "adaptive-icon-monochrome.png", content: drawMark(ADAPTIVE_MARK_SCALE, onFill) },
  { fileName: "splash.png", content: drawMark(0.9) },
  { fileName: "favicon.png", content: drawBackground(230) + drawMark(0.72), size: 48 },
];

async function generateAssets(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { fileName, content, isOpaque, size = CANVAS_SIZE } of ASSETS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`;
    const image = sharp(Buffer.from(svg)).resize(size);
    if (isOpaque) image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void generateAssets();
