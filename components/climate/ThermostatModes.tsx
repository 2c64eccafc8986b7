import type { ReactNode } from "react";
import { View } from "react-native";
import { useSendCommand } from "@/components/property/useSendCommand";
import { AppText } from "@/components/ui/AppText";
import { SegmentedControl } from "@/components/ui/controls/SegmentedControl";
import { ToggleSwitch } from "@/components/ui/controls/ToggleSwitch";
import { InlineNotice } from "@/components/ui/InlineNotice";
import type { Thermostat } from "@/lib/domain/climate/thermostat";
import { CAPABILITIES_BY_TYPE, THERMOSTAT_MODE_LABELS } from "@/lib/domain/climate/thermostatRules";
import { useIsCurrent, usePendingCommand } from "@/lib/stores/sessionHooks";

const FAN_OPTIONS = [
  { value: "auto", label: "Auto" },
  { value: "on", label: "On" },
] as const;

/** Mode, fan and hold. A reported value that cannot be chosen, such as emergency heat, selects no option. */
export function ThermostatModes({ thermostat }: { thermostat: Thermostat }): ReactNode {
  const { number, name, mode, fan, hold } = thermostat;
  const sendCommand = useSendCommand();
  const isDisabled = !useIsCurrent("thermostat");
  const pendingMode = usePendingCommand("setThermostatMode", number)?.value;
  const pendingFan = usePendingCommand("setFanMode", number)?.value;
  const pendingHold = usePendingCommand("setHold", number)?.value;
  const { modes, hasFan } = CAPABILITIES_BY_TYPE[thermostat.type];

  return (
    <>
      {modes.length > 0 && (
        <SegmentedControl
          label={`${name} mode`}
          options={modes.map((value) => ({ value, label: THERMOSTAT_MODE_LABELS[value] }))}
          value={pendingMode ?? modes.find((value) => value === mode) ?? null}
          isPending={pendingMode !== undefined}
          isDisabled={isDisabled}
          onChange={(value) => void sendCommand({ type: "setThermostatMode", number, value }, name)}
        />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2">
        {hasFan && (
          <View className="grow flex-row items-center gap-3">
            <AppText variant="caption" color="muted">
              Fan
            </AppText>
            <SegmentedControl
              label={`${name} fan`}
              options={FAN_OPTIONS}
              value={pendingFan ?? FAN_OPTIONS.find(({ value }) => value === fan)?.value ?? null}
              isPending={pendingFan !== undefined}
              isDisabled={isDisabled}
              onChange={(value) => void sendCommand({ type: "setFanMode", number, value }, name)}
              className="grow"
            />
          </View>
        )}
        <View className="flex-row items-center gap-3">
          <AppText variant="caption" color="muted">
            Hold
          </AppText>
          <ToggleSwitch
            label={`${name} hold`}
            isOn={pendingHold ?? hold !== "off"}
            isPending={pendingHold !== undefined}
            isDisabled={isDisabled}
            onChange={(value) => void sendCommand({ type: "setHold", number, value }, name)}
          />
        </View>
      </View>
      {hold !== "off" && (
        <InlineNotice
          icon="pause-circle-outline"
          title={hold === "vacation" ? "Vacation hold is on" : "Hold is on"}
          message="Schedules are paused, and temperature changes may not apply."
        />
      )}
    </>
  );
}
