import type { ReactNode } from "react";
import { ListItem } from "@/components/ui/ListItem";
import { MessageTile } from "@/components/ui/MessageTile";
import { SkeletonTile } from "@/components/ui/Skeleton";
import { useIsConnected } from "@/lib/stores/sessionHooks";
import type { SecurityNotice } from "./securityListItems";

export function SecurityListNotice({ notice }: { notice: SecurityNotice }): ReactNode {
  switch (notice) {
    case "loadingDoors":
      return <LoadingRows pluralNoun="doors" rowCount={1} />;
    case "loadingZones":
      return <LoadingRows pluralNoun="zones" rowCount={4} />;
    case "zonesRefused":
      return (
        <MessageTile
          icon="alert-circle-outline"
          tone="error"
          title="Couldn’t load the zones"
          message="The controller refused to list them. Check the keypad for open doors and windows."
        />
      );
    case "noZones":
      return (
        <MessageTile
          icon="motion-sensor"
          title="No zones"
          message="Zones appear here once your installer names them on the controller."
        />
      );
    case "noMatches":
      return (
        <MessageTile icon="magnify" title="No matches" message="Try a name, a zone number or “not ready”." />
      );
  }
}

function LoadingRows({ pluralNoun, rowCount }: { pluralNoun: string; rowCount: number }): ReactNode {
  const isConnected = useIsConnected();
  if (isConnected) return <SkeletonTile label={`Loading ${pluralNoun}`} rowCount={rowCount} />;
  return (
    <ListItem
      icon="lan-disconnect"
      palette="greyed"
      title={`Not all ${pluralNoun} are loaded`}
      subtitle="They appear when the controller is back online"
    />
  );
}
