import type { ControllerAddress } from "./profile";

export function formatAddress({ host, port }: ControllerAddress): string {
  return `${host}:${port}`;
}
