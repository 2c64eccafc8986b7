import type { ControllerAddress } from "@/lib/domain/profile/profile";
import { getFirmwareSupport } from "@/lib/domain/system/firmware";
import type { SystemInformation } from "@/lib/domain/system/system";
import type { ConnectionTarget } from "./connectionTarget";
import { ControllerError } from "./ControllerError";
import type { ControllerLink, ControllerLinkFactory, ControllerLinkListener } from "./ControllerLink";

export interface OpenedLink {
  link: ControllerLink;
  systemInformation: SystemInformation;
  /** The target's address at which the login succeeded. */
  address: ControllerAddress;
}

/** Decides when `login` starts. `signal` aborts once the login is no longer needed. */
export type LoginScheduler = (login: () => Promise<OpenedLink>, signal: AbortSignal) => Promise<OpenedLink>;

export type LoginSchedulers = Record<"address" | "homeAddress", LoginScheduler>;

const IMMEDIATE_SCHEDULERS: LoginSchedulers = {
  address: (login) => login(),
  homeAddress: (login) => login(),
};

/**
 * Logs in at whichever address first returns system information under the key, and checks the firmware.
 * Aborting `signal` closes the link, before or after the login.
 */
export async function openLink(
  createLink: ControllerLinkFactory,
  { address, homeAddress, keyHex }: ConnectionTarget,
  listener: ControllerLinkListener,
  signal: AbortSignal,
  schedulers = IMMEDIATE_SCHEDULERS,
): Promise<OpenedLink> {
  const links: ControllerLink[] = [];
  const loginsController = new AbortController();
  const closeLinks = (exceptLink?: ControllerLink): void => {
    loginsController.abort();
    links.filter((link) => link !== exceptLink).forEach((link) => link.close());
  };
  const loginAt = ({ host, port }: ControllerAddress, schedule: LoginScheduler): Promise<OpenedLink> =>
    schedule(async () => {
      const link = createLink({ host, port, keyHex, listener });
      links.push(link);
      return { link, systemInformation: await link.login(), address: { host, port } };
    }, loginsController.signal);
  signal.addEventListener("abort", () => closeLinks());

  // On another network the home address may belong to an unrelated device, so only the main address's error counts.
  const mainLogin = loginAt(address, schedulers.address);
  const opened = await (homeAddress
    ? Promise.any([mainLogin, loginAt(homeAddress, schedulers.homeAddress)]).catch(() => mainLogin)
    : mainLogin);

  const { firmware } = opened.systemInformation;
  if (getFirmwareSupport(firmware) === "unsupported") {
    closeLinks();
    throw new ControllerError("firmwareUnsupported", `firmware=${firmware.version}; expected 3.2 or later`);
  }
  closeLinks(opened.link);
  return opened;
}
