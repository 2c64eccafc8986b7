import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { useSessionState } from "@/lib/stores/sessionHooks";
import { selectUrgentAreaText } from "./securitySelectors";

/** Marks the Security tab during an alarm or an entry delay, so that every other tab shows it too. */
export function UrgentAreaBadge(): ReactNode {
  const text = useSessionState(selectUrgentAreaText);
  if (text === "") return null;
  return (
    <View
      accessible
      role="img"
      aria-label={text}
      className="absolute -top-1 right-0 size-5 items-center justify-center rounded-full border-2 border-surface bg-alarm"
    >
      <Icon name="exclamation-thick" size={12} color="onFill" />
    </View>
  );
}
