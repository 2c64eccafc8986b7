import type { Camera, CameraMode, LoginParameterNames } from "@/lib/domain/camera";
import { parsePastedUrl } from "./pastedUrl";

export const MIN_REFRESH_SEC = 1;
export const MAX_REFRESH_SEC = 30;
const DEFAULT_REFRESH_SEC = 2;

export interface CameraFormValues {
  name: string;
  entryMethod: "url" | "brand";
  url: string;
  /** The URL that a query login was taken from, with the names of its parameters. */
  queryLogin: { url: string; names: LoginParameterNames } | null;
  brandName: string;
  brandMode: CameraMode;
  address: string;
  channel: string;
  username: string;
  password: string;
  refreshSec: number;
}

export function createCameraFormValues(camera?: Camera): CameraFormValues {
  const names = camera?.loginParameterNames;
  return {
    name: camera?.name ?? "",
    entryMethod: "url",
    url: camera?.streamUrl ?? "",
    queryLogin: names ? { url: camera.streamUrl, names } : null,
    brandName: "",
    brandMode: "mjpeg",
    address: "",
    channel: "1",
    username: camera?.username ?? "",
    password: camera?.password ?? "",
    refreshSec: camera?.refreshSec ?? DEFAULT_REFRESH_SEC,
  };
}

/** Moves a login from the URL or address field to the login fields. Returns `values` if there is none. */
export function moveLoginToFields(values: CameraFormValues): CameraFormValues {
  const field = values.entryMethod === "url" ? "url" : "address";
  const pasted = parsePastedUrl(values[field]);
  if ("problem" in pasted || pasted.login === null) return values;

  const { url, login, loginParameterNames: names } = pasted;
  return {
    ...values,
    [field]: field === "url" ? url.href : formatUrlAddress(url, pasted.hasExplicitPort),
    queryLogin: names === null ? null : { url: url.href, names },
    username: login.username || values.username,
    password: login.password || values.password,
  };
}

/** Keeps an explicit port 80, which `URL` drops and a brand's default port would replace. */
function formatUrlAddress({ protocol, origin, host, port }: URL, hasExplicitPort: boolean): string {
  if (protocol === "https:") return origin;
  return hasExplicitPort && port === "" ? `${host}:80` : host;
}
