import type { ReactNode } from "react";
import { View } from "react-native";
import { StatusChip } from "@/components/ui/StatusChip";
import type { Thermostat } from "@/lib/domain/climate/thermostat";
import { CAPABILITIES_BY_TYPE, THERMOSTAT_MODE_LABELS } from "@/lib/domain/climate/thermostatRules";

const CHIP_BY_ACTIVITY = {
  heating: { label: "Heating", tone: "warning", icon: "fire" },
  cooling: { label: "Cooling", tone: "accent", icon: "snowflake" },
  humidifying: { label: "Humidifying", tone: "accent", icon: "water-plus" },
  dehumidifying: { label: "Dehumidifying", tone: "accent", icon: "water-minus" },
} as const;

/** The reported states that no control of the card shows. */
export function ThermostatStateChips({ thermostat }: { thermostat: Thermostat }): ReactNode {
  const { mode, fan } = thermostat;
  const { modes, hasFan } = CAPABILITIES_BY_TYPE[thermostat.type];
  const isModeUnlisted = modes.length > 0 && !modes.some((value) => value === mode);
  const isFanUnlisted = hasFan && (fan === "cycle" || fan === "unknown");
  if (!isModeUnlisted && !isFanUnlisted) return null;
  return (
    <View className="flex-row flex-wrap justify-center gap-1.5">
      {isModeUnlisted && (
        <StatusChip label={THERMOSTAT_MODE_LABELS[mode]} tone="warning" icon="alert-outline" />
      )}
      {isFanUnlisted && <StatusChip label={fan === "cycle" ? "Fan cycle" : "Fan unknown"} icon="fan" />}
    </View>
  );
}

export function ThermostatActivityChips({ thermostat }: { thermostat: Thermostat }): ReactNode {
  return thermostat.activities.map((activity) => (
    <StatusChip key={activity} {...CHIP_BY_ACTIVITY[activity]} />
  ));
}
