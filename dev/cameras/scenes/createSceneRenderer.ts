import { format } from "date-fns/format";
import { once } from "es-toolkit/function";
import sharp from "sharp";
import { type Scene, SCENE_HEIGHT, SCENE_WIDTH, SHARED_DEFINITIONS } from "./drawing";

const VIGNETTE = `<radialGradient id="vignette" r=".75"><stop offset=".55" stop-opacity="0"/>
  <stop offset="1" stop-opacity=".42"/></radialGradient><rect width="100%" height="100%" fill="url(#vignette)"/>`;

function createSvg(content: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">${content}</svg>`,
  );
}

function drawTimestamp(time: Date): string {
  return `<text x="944" y="520" text-anchor="end" font-family="monospace" font-size="13" fill="#fff" stroke="#000" stroke-opacity=".45"
    stroke-width="3" paint-order="stroke">${format(time, "yyyy-MM-dd HH:mm:ss")}</text>`;
}

/** Returns a function that renders the scene at the current time as a JPEG. */
export function createSceneRenderer(scene: Scene): () => Promise<Uint8Array> {
  const renderBackground = once(() =>
    sharp(createSvg(SHARED_DEFINITIONS + scene.drawBackground() + VIGNETTE))
      .raw()
      .toBuffer({ resolveWithObject: true }),
  );

  return async () => {
    const { data, info } = await renderBackground();
    const time = new Date();
    // Seconds within the day: SVG coordinates have single precision.
    const seconds = (time.getTime() / 1_000) % 86_400;
    const overlay = createSvg(scene.drawMovingPart(seconds) + drawTimestamp(time));
    return sharp(data, { raw: info })
      .composite([{ input: overlay }])
      .jpeg({ quality: 82 })
      .toBuffer();
  };
}
