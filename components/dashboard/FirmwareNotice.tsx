import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/controls/IconButton";
import { ListItem } from "@/components/ui/ListItem";
import { getFirmwareSupport } from "@/lib/domain/system/firmware";
import { useSessionState } from "@/lib/stores/sessionHooks";

/** Once dismissed, it stays away until the property is opened again. */
export function FirmwareNotice(): ReactNode {
  const firmware = useSessionState((state) => state.systemInformation?.firmware);
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || firmware === undefined || getFirmwareSupport(firmware) !== "upgradeRecommended")
    return null;
  return (
    <ListItem
      icon="update"
      title="Firmware 3.4 recommended"
      subtitle={`This controller has ${firmware.version}. Your installer can update it.`}
      trailing={
        <View className="-mx-3">
          <IconButton icon="close" label="Dismiss firmware notice" onPress={() => setIsDismissed(true)} />
        </View>
      }
    />
  );
}
