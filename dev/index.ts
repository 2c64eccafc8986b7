import { registerApp } from "@/app/registerApp";
import { readDevConfig } from "./DevConfig";
import { withSeededStorage } from "./withSeededStorage";
import { createPreviewServices } from "./preview/createPreviewServices";

const config = readDevConfig();

registerApp(withSeededStorage(createPreviewServices(config), config.seed));
