import { z } from "zod";
import { parsePastedAddress, parsePort, removeInvisibleCharacters } from "./pastedAddress";
import type { ControllerAddress, ControllerProfile } from "./profile";

export const DEFAULT_PORT = 4369;
const MAX_NAME_LENGTH = 60;
const KEY_LENGTH = 32;

export type ProfileFormValues = Record<"name" | "host" | "port" | "keyHex" | "homeHost" | "homePort", string>;

export interface ConnectionDetails extends ControllerAddress {
  keyHex: string;
  homeAddress: ControllerAddress | null;
}

export type ProfileFormOutput = ConnectionDetails & { name: string };

function normalizeName(name: string): string {
  return name.normalize().replace(/\s+/g, " ").trim();
}

function getNameComparisonKey(name: string): string {
  return removeInvisibleCharacters(name).normalize().replace(/\s/g, "").toLowerCase();
}

/** Removes the labels and separators with which keypads and installers write a key. */
export function normalizeKey(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(/(encryption\s*)?key\s*(part\s*)?#?[12]?\s*:/gi, "")
    .replace(/[\s:.,/\u2010-\u2015-]/g, "")
    .toLowerCase();
}

function findKeyProblem(keyHex: string): string | null {
  if (keyHex === "") return "Enter the encryption key.";
  const [invalidCharacter] = /[^\da-f]/u.exec(keyHex) ?? [];
  if (invalidCharacter === "o") return "A key has no letter O. Use the digit 0.";
  if (invalidCharacter !== undefined)
    return `A key has no “${invalidCharacter.toUpperCase()}”, only 0 to 9 and A to F.`;
  if (keyHex.length === KEY_LENGTH) return null;
  return `The key needs ${KEY_LENGTH} characters. This one has ${keyHex.length}.`;
}

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: "custom", message });
  return z.NEVER;
}

const hostSchema = z.string().transform((text, context) => {
  const address = parsePastedAddress(text);
  return "problem" in address ? rejectInput(context, address.problem) : address;
});

const portSchema = z
  .string()
  .trim()
  .transform((text, context) =>
    text === "" ? DEFAULT_PORT : (parsePort(text) ?? rejectInput(context, "Use 1 to 65535.")),
  );

const connectionFieldsSchema = z.object({
  host: hostSchema,
  port: portSchema,
  keyHex: z.string().transform((text, context) => {
    const keyHex = normalizeKey(text);
    const problem = findKeyProblem(keyHex);
    return problem === null ? keyHex : rejectInput(context, problem);
  }),
  homeHost: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(hostSchema.nullable()),
  homePort: portSchema,
});

/** A port that is part of a pasted address replaces the port field. */
function buildConnectionDetails(fields: z.output<typeof connectionFieldsSchema>): ConnectionDetails {
  const { host: address, homeHost: homeAddress } = fields;
  return {
    host: address.host,
    port: address.port ?? fields.port,
    keyHex: fields.keyHex,
    homeAddress: homeAddress && { host: homeAddress.host, port: homeAddress.port ?? fields.homePort },
  };
}

/** The fields that a connection test needs. */
export const connectionSchema = connectionFieldsSchema.transform(buildConnectionDetails);
export const CONNECTION_FIELD_NAMES = connectionFieldsSchema.keyof().options;

export function createProfileFormSchema(
  otherNames: string[],
): z.ZodType<ProfileFormOutput, ProfileFormValues> {
  const usedKeys = new Set(otherNames.map(getNameComparisonKey));
  const nameSchema = z
    .string()
    .overwrite(normalizeName)
    .refine((name) => getNameComparisonKey(name) !== "", "Enter a name.")
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`)
    .refine((name) => !usedKeys.has(getNameComparisonKey(name)), "Another controller has this name.");
  return connectionFieldsSchema
    .extend({ name: nameSchema })
    .transform((fields) => ({ name: fields.name, ...buildConnectionDetails(fields) }));
}

export function getProfileFormValues(profile: ControllerProfile | undefined): ProfileFormValues {
  return {
    name: profile?.name ?? "",
    host: profile?.host ?? "",
    port: String(profile?.port ?? DEFAULT_PORT),
    keyHex: profile?.keyHex ?? "",
    homeHost: profile?.homeAddress?.host ?? "",
    homePort: String(profile?.homeAddress?.port ?? DEFAULT_PORT),
  };
}

/** With another address or key, the profile's connection history may be that of another controller. */
export function getProfileChanges(
  profile: ControllerProfile,
  output: ProfileFormOutput,
): Partial<ControllerProfile> {
  const isSameController =
    profile.host === output.host && profile.port === output.port && profile.keyHex === output.keyHex;
  return isSameController
    ? output
    : { ...output, lastState: "never", lastConnectedAt: null, firmwareVersion: null };
}
