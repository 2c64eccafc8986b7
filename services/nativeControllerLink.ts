import type { ControllerLinkFactory } from "@/lib/controller/ControllerLink";
import { createOmniLinkFactory } from "@/lib/omnilink/createOmniLinkFactory";
import { createNativeCipher } from "./nativeCipher";
import { connectNativeSocket } from "./nativeSocket";

export const createNativeControllerLink: ControllerLinkFactory = createOmniLinkFactory({
  connectSocket: connectNativeSocket,
  createCipher: createNativeCipher,
});
