import { getFirmwareSupport } from "@/lib/domain/firmware";
import type { ControllerAddress } from "@/lib/domain/profile";
import type { SystemInformation } from "@/lib/domain/system";

import { ControllerError } from "./ControllerError";
import type { ControllerLink, ControllerLinkFactory, ControllerLinkListener } from "./ControllerLink";

export interface ConnectionTarget {
  address: ControllerAddress;
  /** Tried at the same time as `address`. */
  homeAddress: ControllerAddress | null;
  keyHex: string;
}

export interface OpenedLink {
  link: ControllerLink;
  systemInformation: SystemInformation;
}

/**
 * Logs in at whichever address first returns system information under the key, and checks the firmware.
 * Aborting `signal` closes the link, before or after the login.
 */
export async function openLink(
  createLink: ControllerLinkFactory,
  { address, homeAddress, keyHex }: ConnectionTarget,
  listener: ControllerLinkListener,
  signal: AbortSignal,
): Promise<OpenedLink> {
  const addresses = homeAddress ? [address, homeAddress] : [address];
  const links = addresses.map(({ host, port }) => createLink({ host, port, keyHex, listener }));
  const closeLinks = (exceptLink?: ControllerLink): void =>
    links.filter((link) => link !== exceptLink).forEach((link) => link.close());
  signal.addEventListener("abort", () => closeLinks());

  const logins = links.map(async (link) => ({ link, systemInformation: await link.login() }));
  // On another network the home address may be a stranger's device, so only the main address's error counts.
  const opened = await Promise.any(logins).catch((error: AggregateError) => {
    closeLinks();
    throw error.errors[0];
  });

  const { firmware } = opened.systemInformation;
  if (getFirmwareSupport(firmware) === "unsupported") {
    closeLinks();
    throw new ControllerError("firmwareUnsupported", `firmware=${firmware.version}; expected 3.2 or later`);
  }
  closeLinks(opened.link);
  return opened;
}
