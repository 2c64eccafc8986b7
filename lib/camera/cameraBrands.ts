import type { CameraMode, LoginParameterNames } from "@/lib/domain/camera";

export interface CameraBrand {
  name: string;
  /** "{channel}" stands for the channel as typed, and "{channelIndex}" for the channel counted from 0. */
  paths: Partial<Record<CameraMode, string>>;
  /** The mode that works without changing a setting on the camera. */
  defaultMode: CameraMode;
  defaultPort?: number;
  channelKind?: "number" | "shortName";
  loginParameterNames?: LoginParameterNames;
  /** Text for the user, by mode. */
  hints?: Partial<Record<CameraMode, string>>;
}

const SUBSTREAM_HINTS = { mjpeg: "In the camera’s settings, set the substream to MJPEG." };

const DAHUA_PRESET: Omit<CameraBrand, "name"> = {
  paths: {
    mjpeg: "/cgi-bin/mjpg/video.cgi?channel={channel}&subtype=1",
    snapshot: "/cgi-bin/snapshot.cgi?channel={channel}",
  },
  defaultMode: "snapshot",
  channelKind: "number",
  hints: SUBSTREAM_HINTS,
};

export const CAMERA_BRANDS: CameraBrand[] = [
  { name: "Amcrest", ...DAHUA_PRESET },
  {
    name: "Axis",
    paths: { mjpeg: "/axis-cgi/mjpg/video.cgi", snapshot: "/axis-cgi/jpg/image.cgi" },
    defaultMode: "mjpeg",
  },
  {
    name: "Blue Iris",
    paths: { mjpeg: "/mjpg/{channel}/video.mjpeg" },
    defaultMode: "mjpeg",
    channelKind: "shortName",
  },
  { name: "D-Link", paths: { mjpeg: "/video/mjpg.cgi", snapshot: "/image.jpg" }, defaultMode: "mjpeg" },
  { name: "Dahua", ...DAHUA_PRESET },
  {
    name: "DoorBird",
    paths: { mjpeg: "/bha-api/video.cgi", snapshot: "/bha-api/image.cgi" },
    defaultMode: "mjpeg",
  },
  { name: "ESP32 (Arduino)", paths: { mjpeg: "/stream" }, defaultMode: "mjpeg", defaultPort: 81 },
  {
    name: "ESPHome",
    paths: { mjpeg: "/", snapshot: "/" },
    defaultMode: "mjpeg",
    hints: {
      mjpeg: "Add the stream port to the address.",
      snapshot: "Add the snapshot port to the address.",
    },
  },
  {
    name: "Foscam HD",
    paths: {
      mjpeg: "/cgi-bin/CGIStream.cgi?cmd=GetMJStream",
      snapshot: "/cgi-bin/CGIProxy.fcgi?cmd=snapPicture2",
    },
    defaultMode: "snapshot",
    defaultPort: 88,
    loginParameterNames: { username: "usr", password: "pwd" },
    hints: { mjpeg: "Some models send still pictures only." },
  },
  {
    name: "Foscam (older models)",
    paths: { mjpeg: "/videostream.cgi", snapshot: "/snapshot.cgi" },
    defaultMode: "mjpeg",
  },
  {
    name: "Hikvision",
    paths: {
      mjpeg: "/ISAPI/Streaming/channels/{channel}02/httppreview",
      snapshot: "/ISAPI/Streaming/channels/{channel}01/picture",
    },
    defaultMode: "snapshot",
    channelKind: "number",
    hints: { mjpeg: "In the camera’s settings, set the substream to MJPEG and turn on CGI." },
  },
  {
    name: "Instar",
    paths: { mjpeg: "/mjpegstream.cgi?-chn=12", snapshot: "/tmpfs/snap.jpg" },
    defaultMode: "snapshot",
    hints: SUBSTREAM_HINTS,
  },
  {
    name: "mjpg-streamer",
    paths: { mjpeg: "/?action=stream", snapshot: "/?action=snapshot" },
    defaultMode: "mjpeg",
    defaultPort: 8080,
  },
  {
    name: "Mobotix",
    paths: { mjpeg: "/control/faststream.jpg?stream=full", snapshot: "/record/current.jpg" },
    defaultMode: "mjpeg",
  },
  {
    name: "Panasonic",
    paths: {
      mjpeg: "/nphMotionJpeg?Resolution=640x480&Quality=Clarity",
      snapshot: "/SnapshotJPEG?mode=Refresh",
    },
    defaultMode: "mjpeg",
  },
  {
    name: "Reolink",
    paths: { snapshot: "/cgi-bin/api.cgi?cmd=Snap&channel={channelIndex}&rs=porchlight" },
    defaultMode: "snapshot",
    channelKind: "number",
    loginParameterNames: { username: "user", password: "password" },
    hints: { snapshot: "In the camera’s settings, turn on HTTP." },
  },
  {
    name: "Vivotek",
    paths: { mjpeg: "/video.mjpg", snapshot: "/cgi-bin/viewer/video.jpg" },
    defaultMode: "mjpeg",
  },
];

export function findCameraBrand(name: string): CameraBrand | undefined {
  return CAMERA_BRANDS.find((brand) => brand.name === name);
}
