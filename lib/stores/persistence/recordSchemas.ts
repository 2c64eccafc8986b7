import { z } from "zod";

// Format version 1. Phones hold these records: a change needs a new version and a migration from this one.
export const FORMAT_VERSION = 1;

const addressShape = { host: z.string().min(1), port: z.int().min(1).max(65535) };

const favoriteSchema = z.union([
  z.object({ objectType: z.enum(["unit", "scene", "accessPoint", "audioZone"]), number: z.int() }),
  z.object({ objectType: z.literal("camera"), cameraId: z.string() }),
]);

export const profileSchema = z.object({
  id: z.string(),
  name: z.string(),
  ...addressShape,
  homeAddress: z.object(addressShape).nullable(),
  firmwareVersion: z.string().nullable(),
  lastConnectedAt: z.string().nullable(),
  lastState: z.enum(["never", "ok", "failed"]),
  favorites: z.array(favoriteSchema),
  hiddenUnitNumbers: z.array(z.int()),
  unitKindOverrides: z.record(z.string(), z.enum(["dimmer", "switch", "load"]).optional()),
});

export const cameraSchema = z.object({
  id: z.string(),
  controllerId: z.string(),
  name: z.string(),
  streamUrl: z.string(),
  mode: z.enum(["mjpeg", "snapshot"]),
  username: z.string().nullable(),
  loginParameterNames: z.object({ username: z.string(), password: z.string() }).nullable(),
  refreshSec: z.int().min(1).max(30),
});

export const settingsSchema = z.object({
  tempUnit: z.enum(["F", "C"]),
  keepAwake: z.boolean(),
  appLock: z.boolean(),
  crashReports: z.boolean(),
});

export const versionSchema = z.object({ version: z.int().min(1) });

export const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  /** Ascends in order of creation. */
  sortIndex: z.int(),
  /** The record's entry in the secure store. */
  secretKey: z.string().nullable(),
  data: z.unknown(),
});
