// Runs after `npm run screenshots`, and replaces docs/screenshots with a reduced selection of its output.
import { mkdir, rm, writeFile } from "node:fs/promises";
import sharp from "sharp";
import { COLOR_SCHEMES } from "@/tests/browser/support/colorSchemes";
import { OUTPUT_DIRECTORY, VARIANT_NAME } from "./variant";

const DOCS_DIRECTORY = "docs/screenshots";
// In pixels: 1.5 times the phone's width, in either orientation.
const SHORT_SIDE = 585;

const SCREENSHOT_NAMES = [
  "controllers-empty",
  "controllers-overview",
  "controller-form-tested",
  "drawer-open",
  "property-unreachable",
  "dashboard-normal",
  "dashboard-loading",
  "dashboard-alarm",
  "dashboard-offline",
  "favorites-normal",
  "lights-normal",
  "scenes-normal",
  "climate-normal",
  "all-off-confirmation",
  "security-normal",
  "security-arm",
  "security-alarm",
  "cameras-live",
  "camera-view-landscape",
  "camera-form-tested",
  "snapshots-list",
  "audio-normal",
  "events-normal",
  "details-normal",
  "settings-default",
  "setup-help-start",
];

async function writeDocsImages() {
  const fileNames = SCREENSHOT_NAMES.flatMap((name) =>
    COLOR_SCHEMES.map((scheme) => `${name}-${scheme}.png`),
  );
  // A missing source rejects here, before the current images are removed.
  const images = await Promise.all(
    fileNames.map((fileName) =>
      sharp(`${OUTPUT_DIRECTORY}/${fileName}`)
        .resize(SHORT_SIDE, SHORT_SIDE, { fit: "outside" })
        .png({ palette: true })
        .toBuffer(),
    ),
  );
  await rm(DOCS_DIRECTORY, { recursive: true, force: true });
  await mkdir(DOCS_DIRECTORY);
  await Promise.all(
    fileNames.map((fileName, index) => writeFile(`${DOCS_DIRECTORY}/${fileName}`, images[index])),
  );
}

if (VARIANT_NAME === "phone") void writeDocsImages();
