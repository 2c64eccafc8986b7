// Checks the output of `npm run export:native`, and prints the size of each Hermes bundle.
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const BUNDLE_DIRECTORY = "dist/_expo/static/js";
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks)\//;

function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  if (bundleName === undefined) throw new Error(`directory=${directory}; expected a Hermes bundle`);

  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as { sources: string[] };
  // Without this, a change in the format of the paths would make the check below pass for any bundle.
  if (!sources.includes("/app/App.tsx"))
    throw new Error(`The source map of ${bundlePath} lacks /app/App.tsx`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`${bundlePath} contains ${developmentSources.join(", ")}`);
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, ${sources.length} modules, none from dev/`);
}

["ios", "android"].forEach(checkBundle);
