import { mapValues } from "es-toolkit/object";
import { CAMERA_BRANDS } from "@/lib/camera/cameraBrands";
import { LOGIN_SCHEMES } from "./LoginGuard";
import { CAMERA_LOGIN } from "./sampleCameras";
import { createSceneRenderer } from "./scenes/createSceneRenderer";
import { drivewayScene } from "./scenes/drivewayScene";
import { poolScene } from "./scenes/poolScene";
import { porchScene } from "./scenes/porchScene";
import {
  CAMERA_FAULTS,
  createTextResponse,
  type RequestHandler,
  SimulatedCamera,
  type SimulatedCameraOptions,
} from "./SimulatedCamera";

const RENDERERS_BY_SCENE = mapValues(
  { driveway: drivewayScene, porch: porchScene, pool: poolScene },
  createSceneRenderer,
);
const SCENE_PATH_PATTERN = /^\/(driveway|porch|pool)\/(video\.mjpg|snapshot\.jpg)$/;

function findSceneOptions({ pathname, searchParams }: URL): SimulatedCameraOptions | undefined {
  const [, sceneName, fileName] = SCENE_PATH_PATTERN.exec(pathname) ?? [];
  if (sceneName === undefined) return undefined;
  const scheme = LOGIN_SCHEMES.find((name) => name === searchParams.get("auth"));
  return {
    mode: fileName === "video.mjpg" ? "mjpeg" : "snapshot",
    renderFrame: RENDERERS_BY_SCENE[sceneName as keyof typeof RENDERERS_BY_SCENE],
    login: scheme && { scheme, ...CAMERA_LOGIN },
    fault: CAMERA_FAULTS.find((name) => name === searchParams.get("fault")),
  };
}

/** Serves channel 1 of each brand preset, so that the brand list can be tried. */
function findBrandOptions(requestPath: string): SimulatedCameraOptions | undefined {
  for (const { paths, loginParameterNames } of CAMERA_BRANDS) {
    const mode = (["mjpeg", "snapshot"] as const).find(
      (name) => paths[name]?.replace("{channel}", "1").replace("{channelIndex}", "0") === requestPath,
    );
    const scheme = loginParameterNames === undefined ? "digestMd5" : "query";
    if (mode !== undefined)
      return { mode, renderFrame: RENDERERS_BY_SCENE.porch, login: { scheme, ...CAMERA_LOGIN } };
  }
  return undefined;
}

/**
 * Answers /<scene>/video.mjpg and /<scene>/snapshot.jpg, with the optional parameters `auth` and `fault`,
 * and the paths of the brand presets. Each URL is a camera of its own.
 */
export function createSampleCameraRouter(): RequestHandler {
  const camerasByPath = new Map<string, SimulatedCamera>();
  return async (request) => {
    const path = request.url.pathname + request.url.search.replace(/[?&](user|usr|password|pwd)=[^&]*/g, "");
    const options = findSceneOptions(request.url) ?? findBrandOptions(path);
    if (options === undefined) return createTextResponse(404, "Not found");

    const camera = camerasByPath.get(path) ?? new SimulatedCamera(options);
    camerasByPath.set(path, camera);
    return camera.handleRequest(request);
  };
}

/** Renders the backgrounds, which takes seconds and would otherwise delay a camera's first frame. */
export async function prepareScenes(): Promise<void> {
  await Promise.all(Object.values(RENDERERS_BY_SCENE).map((renderFrame) => renderFrame()));
}
