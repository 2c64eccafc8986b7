import type { ControllerErrorCode } from "@/lib/controller/ControllerError";

interface ConnectionErrorText {
  title: string;
  /** What the user can do about it. */
  hint: string | null;
}

const UNREACHABLE_HINT = "Check the address and port, and that the router’s port forwarding is set up.";

export function getConnectionErrorText(errorCode: ControllerErrorCode): ConnectionErrorText {
  switch (errorCode) {
    case "unreachable":
      return { title: "Controller unreachable", hint: UNREACHABLE_HINT };
    case "localNetworkDenied":
      return {
        title: "Controller unreachable",
        hint: `Allow Porchlight to use the local network in your phone’s settings. ${UNREACHABLE_HINT}`,
      };
    case "keyRejected":
      return { title: "Encryption key rejected", hint: "Compare both parts of the key with the keypad." };
    case "controllerBusy":
      return {
        title: "Controller is busy",
        hint: "It has no free connection. Close other apps or touchscreens that use it.",
      };
    case "firmwareUnsupported":
      return {
        title: "Controller firmware 3.2 or later required",
        hint: "Ask your installer to update the controller.",
      };
    case "protocolViolation":
    case "requestRefused":
      return {
        title: "Unexpected answer",
        hint: "Check that the address and port belong to your controller.",
      };
    case "connectionLost":
    case "replyTimeout":
    case "requestAborted":
      return { title: "Connection lost", hint: null };
  }
}

export function isUnreachableError(errorCode: ControllerErrorCode): boolean {
  return errorCode === "unreachable" || errorCode === "localNetworkDenied";
}
