import { Platform } from "react-native";
import { registerApp } from "@/app/registerApp";
import type { Services } from "@/services/Services";
import { readDevConfig } from "./DevConfig";
import { createPreviewServices } from "./preview/createPreviewServices";
import { emulateFontScale } from "./preview/emulateFontScale";
import "./preview/preview.css";
import { withSeededStorage } from "./withSeededStorage";

const config = readDevConfig();

function createServices(): Services {
  if (Platform.OS === "web") {
    if (config.fontScale !== undefined) emulateFontScale(config.fontScale);
    return createPreviewServices(config);
  } else {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Importing a native module throws in a browser.
    return (require("@/services/nativeServices") as typeof import("@/services/nativeServices"))
      .nativeServices;
  }
}

registerApp(withSeededStorage(createServices(), config.seed));
