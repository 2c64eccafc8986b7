import type { ReactNode } from "react";
import { TroubleTiles } from "@/components/security/TroubleTiles";
import { ListItem } from "@/components/ui/ListItem";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useSessionState, useIsConnected } from "@/lib/stores/sessionHooks";
import { ControllerClockItem } from "./ControllerClockItem";

/** The details that are true only while the controller is connected. */
export function ControllerCondition(): ReactNode {
  const isConnected = useIsConnected();
  const troubleCount = useSessionState((state) => state.troubles?.length);
  const offlineItem = <ListItem palette="greyed" icon="lan-disconnect" title="Unknown while offline" />;
  return (
    <>
      <SectionTitle title="Clock" />
      {isConnected ? <ControllerClockItem /> : offlineItem}
      <SectionTitle title="Troubles" />
      {!isConnected && offlineItem}
      {isConnected && troubleCount === undefined && (
        <ListItem icon="help-circle-outline" tone="neutral" title="Not reported yet" />
      )}
      {troubleCount === 0 && <ListItem icon="check-circle-outline" tone="success" title="No troubles" />}
      <TroubleTiles />
    </>
  );
}
