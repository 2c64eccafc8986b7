import type { LoginParameterNames } from "@/lib/domain/camera";
import type { CameraLogin } from "./CameraSource";
import { decodePercentEscapes, encodePercentEscapes } from "./percentEncoding";

const PASSWORD_NAME = "(user|login|admin|cam)?(pw|pwd|psw|pswd|pas|pass|passwd|passwor[dt])";
/** A token grants access as a password does, and Hikvision's "auth" is the login in Base64. */
const TOKEN_NAME = "(auth|\\w*token|api_?key|_sid)";
const USERNAME_PARAMETER_PATTERN =
  /^([\w.-]*[_.-])?(u|usr|user|user_?name|user_?id|uid|login|loginuse|account)=/i;
const PASSWORD_PARAMETER_PATTERN = new RegExp(`^([\\w.-]*[_.-])?${PASSWORD_NAME}=`, "i");
const TOKEN_PARAMETER_PATTERN = new RegExp(`^${TOKEN_NAME}=`, "i");
const EMBEDDED_SECRET_PATTERN = new RegExp(`[^a-z]${PASSWORD_NAME}=|[?&]${TOKEN_NAME}=`, "i");

interface QueryWithoutLogin {
  query: string;
  login: CameraLogin;
  names: LoginParameterNames;
}

/** Takes the login out of `query` (without "?"). Returns null if there is no password or token parameter. */
export function extractQueryLogin(query: string): QueryWithoutLogin | null {
  // Foscam's documentation escapes the whole query.
  const plainQuery = query.includes("=") ? query : decodePercentEscapes(query);
  // An "&" that neither "name=" nor the end follows is an unescaped part of a value.
  const parameters = plainQuery.split(/&\s*(?=[\w.-]+=|$)/);
  const findParameter = (pattern: RegExp): string | undefined =>
    parameters.find((parameter) => pattern.test(parameter));
  const usernameParameter = findParameter(USERNAME_PARAMETER_PATTERN);
  const passwordParameter =
    findParameter(PASSWORD_PARAMETER_PATTERN) ??
    findParameter(TOKEN_PARAMETER_PATTERN) ??
    (usernameParameter && findParameter(/^p=/i));
  if (passwordParameter === undefined) return null;

  const [usernameName, username] = splitParameter(usernameParameter ?? "user=");
  const [passwordName, password] = splitParameter(passwordParameter);
  const names = { username: usernameName, password: passwordName };
  return { query: omitLogin(parameters, names).join("&"), login: { username, password }, names };
}

/** Whether the path or query of `url` still holds a password or a token. */
export function hasEmbeddedSecret({ pathname, search }: URL): boolean {
  return EMBEDDED_SECRET_PATTERN.test(decodePercentEscapes(pathname + search));
}

/** Other parameters keep their order and spelling, which `URLSearchParams` would change. */
export function addQueryLogin(url: URL, names: LoginParameterNames, login: CameraLogin): URL {
  const parameters = omitLogin(url.search.slice(1).split("&"), names);
  if (login.username !== "") parameters.push(`${names.username}=${encodePercentEscapes(login.username)}`);
  parameters.push(`${names.password}=${encodePercentEscapes(login.password)}`);
  return new URL(`?${parameters.join("&")}`, url.href);
}

function omitLogin(parameters: string[], names: LoginParameterNames): string[] {
  const omittedNames = ["", names.username, names.password];
  return parameters.filter((parameter) => !omittedNames.includes(splitParameter(parameter)[0]));
}

function splitParameter(parameter: string): [name: string, value: string] {
  const [name = "", ...valueParts] = parameter.split("=");
  return [name, decodePercentEscapes(valueParts.join("="))];
}
