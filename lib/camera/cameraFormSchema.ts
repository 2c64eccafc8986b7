import { z } from "zod";
import type { CameraMode, LoginParameterNames } from "@/lib/domain/camera";
import { findCameraBrand } from "./cameraBrands";
import {
  type CameraFormValues,
  MAX_REFRESH_SEC,
  MIN_REFRESH_SEC,
  moveLoginToFields,
} from "./cameraFormValues";
import type { CameraSource } from "./CameraSource";
import { parsePastedUrl } from "./pastedUrl";
import { encodePercentEscapes } from "./percentEncoding";

const MAX_NAME_LENGTH = 40;
/** Long enough for a token. */
const MAX_LOGIN_LENGTH = 512;

interface FieldProblem {
  field: keyof CameraFormValues;
  problem: string;
}

interface CameraLocation {
  streamUrl: string;
  loginParameterNames: LoginParameterNames | null;
  /** Null for a pasted URL, whose mode only a response can tell. */
  mode: CameraMode | null;
}

export type ResolvedCameraSource = CameraSource & CameraLocation;

/** Builds the source that the form describes, or names the field that prevents it. */
export function resolveCameraSource(formValues: CameraFormValues): ResolvedCameraSource | FieldProblem {
  const values = moveLoginToFields(formValues);
  const location = values.entryMethod === "url" ? resolvePastedUrl(values) : resolveBrandUrl(values);
  if ("problem" in location) return location;

  for (const field of ["username", "password"] as const) {
    if (values[field].length > MAX_LOGIN_LENGTH) {
      return { field, problem: `Use at most ${MAX_LOGIN_LENGTH} characters.` };
    }
  }
  const { username, password, refreshSec } = values;
  return { ...location, username: username.trim() || null, password: password || null, refreshSec };
}

function resolvePastedUrl({ url: text, queryLogin }: CameraFormValues): CameraLocation | FieldProblem {
  const pasted = parsePastedUrl(text);
  if ("problem" in pasted) return { field: "url", problem: pasted.problem };

  // With both another host and another path, the URL belongs to a different camera.
  const loginUrl = queryLogin && new URL(queryLogin.url);
  const isSameCamera = loginUrl?.host === pasted.url.host || loginUrl?.pathname === pasted.url.pathname;
  const loginParameterNames = queryLogin !== null && isSameCamera ? queryLogin.names : null;
  return { streamUrl: pasted.url.href, loginParameterNames, mode: null };
}

function resolveBrandUrl(values: CameraFormValues): CameraLocation | FieldProblem {
  const brand = findCameraBrand(values.brandName);
  const pathTemplate = brand?.paths[values.brandMode];
  if (brand === undefined || pathTemplate === undefined) {
    return { field: "brandName", problem: "Choose the camera’s brand." };
  }
  const pasted = parsePastedUrl(values.address);
  if ("problem" in pasted) return { field: "address", problem: pasted.problem };

  const channel = values.channel.trim();
  if (brand.channelKind === "number" && !/^[1-9]\d{0,2}$/.test(channel)) {
    return { field: "channel", problem: "Enter a channel from 1 to 999." };
  }
  if (brand.channelKind === "shortName" && (channel === "" || channel.length > MAX_NAME_LENGTH)) {
    return { field: "channel", problem: "Enter the camera’s short name from Blue Iris." };
  }

  const path = pathTemplate
    .replace("{channel}", encodePercentEscapes(channel))
    .replace("{channelIndex}", String(Number(channel) - 1));
  const url = new URL(path, pasted.url.origin);
  const usesDefaultPort = !pasted.hasExplicitPort && url.protocol === "http:";
  if (usesDefaultPort && brand.defaultPort !== undefined) url.port = String(brand.defaultPort);
  return {
    streamUrl: url.href,
    loginParameterNames: brand.loginParameterNames ?? null,
    mode: values.brandMode,
  };
}

const REFRESH_PROBLEM = `Choose from ${MIN_REFRESH_SEC} to ${MAX_REFRESH_SEC} seconds.`;

const independentFieldsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "Enter a name.")
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  refreshSec: z
    .int(REFRESH_PROBLEM)
    .min(MIN_REFRESH_SEC, REFRESH_PROBLEM)
    .max(MAX_REFRESH_SEC, REFRESH_PROBLEM),
});

export const cameraFormSchema = z.custom<CameraFormValues>().transform((values, context) => {
  const fields = independentFieldsSchema.safeParse(values);
  for (const { path, message } of fields.error?.issues ?? [])
    context.addIssue({ code: "custom", path, message });

  const source = resolveCameraSource(values);
  if ("problem" in source)
    context.addIssue({ code: "custom", path: [source.field], message: source.problem });
  return !fields.success || "problem" in source ? z.NEVER : { ...source, name: fields.data.name };
});

export type CameraFormOutput = z.output<typeof cameraFormSchema>;
