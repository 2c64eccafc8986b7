import type { Camera } from "@/lib/domain/camera";

export const CAMERA_LOGIN = { username: "viewer", password: "porch2468" };

interface SampleCamera extends Partial<Pick<Camera, "username" | "password" | "refreshSec">> {
  name: string;
  path: string;
}

const SAMPLE_CAMERAS_BY_PROPERTY: Partial<Record<string, SampleCamera[]>> = {
  "Maple Street": [
    { name: "Driveway", path: "/driveway/video.mjpg?auth=digestSha256", ...CAMERA_LOGIN },
    { name: "Front Door", path: "/porch/video.mjpg?auth=basic", ...CAMERA_LOGIN },
    { name: "Back Yard", path: "/pool/snapshot.jpg?auth=digestMd5", refreshSec: 5, ...CAMERA_LOGIN },
  ],
  "Lake Cabin": [
    { name: "Porch", path: "/porch/snapshot.jpg" },
    { name: "Garage", path: "/driveway/video.mjpg?fault=stall" },
    { name: "Side Gate", path: "/pool/video.mjpg?auth=digestMd5", username: "viewer", password: "outdated" },
  ],
  // Cameras stay usable although this property's controller is unreachable.
  "Elm Duplex": [{ name: "Driveway", path: "/driveway/video.mjpg" }],
};

/** The cameras of a sample property. `serverUrl` is the origin of the camera server. */
export function createSampleCameras(profile: { id: string; name: string }, serverUrl: string): Camera[] {
  return (SAMPLE_CAMERAS_BY_PROPERTY[profile.name] ?? []).map(({ path, ...fields }, index) => ({
    id: `${profile.id}-camera-${index + 1}`,
    controllerId: profile.id,
    streamUrl: serverUrl + path,
    mode: path.includes(".mjpg") ? "mjpeg" : "snapshot",
    username: null,
    password: null,
    loginParameterNames: null,
    refreshSec: 2,
    ...fields,
  }));
}
