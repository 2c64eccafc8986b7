import type { LoginParameterNames } from "@/lib/domain/camera";

import type { CameraLogin } from "./CameraSource";
import { decodePercentEscapes, encodePercentEscapes } from "./percentEncoding";

const USERNAME_PARAMETER_PATTERN = /^-?(u|usr|user|user_?name|login|loginuse|account)=/i;
const PASSWORD_PARAMETER_PATTERN = /^-?(pw|pwd|pass|passwd|password|loginpas|loginpass)=/i;

interface QueryWithoutLogin {
  query: string;
  login: CameraLogin;
  names: LoginParameterNames;
}

/** Takes the login out of `query` (without "?"). Returns null if there is no password parameter. */
export function extractQueryLogin(query: string): QueryWithoutLogin | null {
  // Foscam's documentation escapes the whole query.
  const plainQuery = query.includes("=") ? query : decodePercentEscapes(query);
  // An "&" that no "name=" follows is an unescaped part of a value.
  const parameters = plainQuery.split(/&(?=[\w.-]+=)/);
  const usernameParameter = parameters.find((parameter) => USERNAME_PARAMETER_PATTERN.test(parameter));
  const hasShortNames = usernameParameter?.startsWith("u=") ?? false;
  const passwordParameter = parameters.find(
    (parameter) =>
      PASSWORD_PARAMETER_PATTERN.test(parameter) || (hasShortNames && parameter.startsWith("p=")),
  );
  if (passwordParameter === undefined) return null;

  const [usernameName, username] = splitParameter(usernameParameter ?? "user=");
  const [passwordName, password] = splitParameter(passwordParameter);
  const names = { username: usernameName, password: passwordName };
  return { query: omitLogin(parameters, names).join("&"), login: { username, password }, names };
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
