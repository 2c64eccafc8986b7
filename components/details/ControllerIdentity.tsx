import type { ReactNode } from "react";
import { View } from "react-native";
import { useCurrentProfile } from "@/components/property/PropertyProvider";
import { ListItem } from "@/components/ui/ListItem";
import { formatAddress } from "@/lib/domain/profile/formatAddress";
import { getFirmwareSupport } from "@/lib/domain/system/firmware";
import { useSessionState } from "@/lib/stores/sessionHooks";

const UNKNOWN_TEXT = "Known once connected";

export function ControllerIdentity(): ReactNode {
  const { host, port, homeAddress } = useCurrentProfile();
  const information = useSessionState((state) => state.systemInformation);
  const version = information?.firmware.version ?? UNKNOWN_TEXT;
  const isUpgradeRecommended =
    information !== null && getFirmwareSupport(information.firmware) === "upgradeRecommended";
  return (
    <View>
      <ListItem
        position="first"
        icon="chip"
        title="Model"
        subtitle={information?.modelName ?? UNKNOWN_TEXT}
      />
      <ListItem
        position="middle"
        icon={isUpgradeRecommended ? "update" : "tag-outline"}
        tone={isUpgradeRecommended ? "warning" : "accent"}
        title="Firmware"
        subtitle={isUpgradeRecommended ? `${version} (3.4 or later is recommended)` : version}
      />
      <ListItem
        position={homeAddress ? "middle" : "last"}
        icon="web"
        title="Address"
        subtitle={formatAddress({ host, port })}
      />
      {homeAddress && (
        <ListItem
          position="last"
          icon="wifi"
          title="Home Wi-Fi address"
          subtitle={formatAddress(homeAddress)}
        />
      )}
    </View>
  );
}
