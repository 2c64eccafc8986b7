import type { ReactNode } from "react";
import { HeaderSubtitle } from "@/components/ui/screen/ScreenHeader";
import { getLoadPercent, isFullyLoaded } from "@/lib/controller/loadProgress";
import type { SessionState } from "@/lib/controller/sessionState";
import { useSessionState, useIsConnected } from "@/lib/stores/sessionHooks";

function getStatusText({ connection, collections }: SessionState, propertyName: string | undefined): string {
  if (connection.status === "connected") {
    const label = propertyName ?? "Connected";
    return isFullyLoaded(collections) ? label : `${label} · loading ${getLoadPercent(collections)}%`;
  }
  const label =
    connection.status === "connecting" && connection.errorCode === null ? "Connecting…" : "Offline";
  return propertyName === undefined ? label : `${label} · ${propertyName}`;
}

/** The connection indicator. A header whose title is not the property's name passes `propertyName`. */
export function ConnectionSubtitle({ propertyName }: { propertyName?: string }): ReactNode {
  const text = useSessionState((state) => getStatusText(state, propertyName));
  const isConnected = useIsConnected();
  return <HeaderSubtitle text={text} indicator={isConnected ? "online" : "offline"} />;
}
