import type { ControllerLinkFactory } from "@/lib/controller/ControllerLink";
import { OmniLink } from "./OmniLink";
import type { Transport } from "./transport";

export function createOmniLinkFactory(transport: Transport): ControllerLinkFactory {
  return (options) => new OmniLink(transport, options);
}
