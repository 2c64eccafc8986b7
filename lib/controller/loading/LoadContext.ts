import type { ObjectCache } from "@/lib/controller/cache/ObjectCache";
import type { ControllerLink } from "@/lib/controller/ControllerLink";
import type { SessionState } from "@/lib/controller/sessionState";

/** One connection, and the session data that its tasks and commands write to. */
export interface LoadContext {
  link: ControllerLink;
  cache: ObjectCache;
  store: {
    getState(): SessionState;
    /** Does nothing once the connection has ended, which can happen between a reply and its task's next step. */
    setState(update: Partial<SessionState> | ((state: SessionState) => Partial<SessionState>)): void;
  };
}
