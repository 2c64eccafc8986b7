import type { StoreApi } from "zustand/vanilla";

import type { ObjectCache } from "../cache/ObjectCache";
import type { ControllerLink } from "../ControllerLink";
import type { SessionState } from "../sessionState";

/** One connection, and the session data that its tasks and commands write to. */
export interface LoadContext {
  link: ControllerLink;
  cache: ObjectCache;
  store: StoreApi<SessionState>;
}
