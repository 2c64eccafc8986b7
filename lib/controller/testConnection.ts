import { noop } from "es-toolkit/function/noop";
import { isEqual } from "es-toolkit/predicate/isEqual";
import type { SystemInformation } from "@/lib/domain/system/system";
import type { ConnectionTarget } from "./connectionTarget";
import { ControllerError, type ControllerErrorCode } from "./ControllerError";
import type { ControllerLinkFactory } from "./ControllerLink";
import { openLink } from "./openLink";

export type ConnectionTestResult =
  | { errorCode: null; systemInformation: SystemInformation; isMainAddress: boolean }
  | { errorCode: ControllerErrorCode };

/** Logs in and closes the session at once. */
export async function testConnection(
  createLink: ControllerLinkFactory,
  target: ConnectionTarget,
  signal: AbortSignal,
): Promise<ConnectionTestResult> {
  const listener = { onStatus: noop, onTroublesChanged: noop, onDisconnect: noop };
  try {
    const { link, systemInformation, address } = await openLink(createLink, target, listener, signal);
    link.close();
    return { errorCode: null, systemInformation, isMainAddress: isEqual(address, target.address) };
  } catch (error) {
    if (error instanceof ControllerError) return { errorCode: error.code };
    throw error;
  }
}
