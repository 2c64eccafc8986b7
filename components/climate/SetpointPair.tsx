import type { ReactNode } from "react";
import { View } from "react-native";
import { useSendCommand } from "@/components/property/useSendCommand";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/controls/Button";
import { Stepper } from "@/components/ui/controls/Stepper";
import { playHaptic } from "@/components/ui/haptics";
import {
  describeBlockedStep,
  describeSetpointGap,
  getInitialSetpoint,
  getLimitingValue,
  getSetpointRange,
  type SetpointScale,
  type SetpointSide,
} from "@/lib/domain/climate/setpoints";
import type { Thermostat } from "@/lib/domain/climate/thermostat";
import { useShowToast } from "@/lib/stores/hooks";
import { useIsCurrent, usePendingCommand } from "@/lib/stores/sessionHooks";

const CONTROL_BY_FIELD = {
  heatSetpoint: { commandType: "setHeatSetpoint", labelColor: "heating", emptyText: "not set" },
  coolSetpoint: { commandType: "setCoolSetpoint", labelColor: "cooling", emptyText: "not set" },
  humidifySetpoint: { commandType: "setHumidifySetpoint", labelColor: "muted", emptyText: "off" },
  dehumidifySetpoint: { commandType: "setDehumidifySetpoint", labelColor: "muted", emptyText: "off" },
} as const;

type SetpointField = keyof typeof CONTROL_BY_FIELD;

// Two steppers share a line when both fit.
const CONTROL_CLASS_NAME = "min-w-[150px] grow basis-0";

interface SetpointState {
  field: SetpointField;
  /** In display units: the requested value while `isPending`, otherwise the stored one. */
  value: number | null;
  /** In display units. */
  storedValue: number | null;
  isPending: boolean;
}

function useSetpointState(thermostat: Thermostat, field: SetpointField, scale: SetpointScale): SetpointState {
  const pendingCommand = usePendingCommand(CONTROL_BY_FIELD[field].commandType, thermostat.number);
  const convertValue = (value: number | null): number | null =>
    value === null ? null : scale.convertFromStored(value);
  return {
    field,
    value: convertValue(pendingCommand?.value ?? thermostat[field]),
    storedValue: convertValue(thermostat[field]),
    isPending: pendingCommand !== undefined,
  };
}

interface SetpointPairProps {
  thermostat: Thermostat;
  scale: SetpointScale;
  lowerField: SetpointField;
  upperField: SetpointField;
  hasLower?: boolean;
  hasUpper?: boolean;
}

/** Heat and cool, or humidify and dehumidify. Each limits the other. */
export function SetpointPair({
  lowerField,
  upperField,
  hasLower = true,
  hasUpper = true,
  ...sharedProps
}: SetpointPairProps): ReactNode {
  const lower = useSetpointState(sharedProps.thermostat, lowerField, sharedProps.scale);
  const upper = useSetpointState(sharedProps.thermostat, upperField, sharedProps.scale);
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {hasLower && (
        <SetpointControl {...sharedProps} {...lower} side="lower" other={hasUpper ? upper : null} />
      )}
      {hasUpper && (
        <SetpointControl {...sharedProps} {...upper} side="upper" other={hasLower ? lower : null} />
      )}
    </View>
  );
}

interface SetpointControlProps extends SetpointState {
  thermostat: Thermostat;
  scale: SetpointScale;
  side: SetpointSide;
  other: SetpointState | null;
}

function SetpointControl({
  thermostat,
  field,
  value,
  isPending,
  scale,
  side,
  other,
}: SetpointControlProps): ReactNode {
  const sendCommand = useSendCommand();
  const showToast = useShowToast();
  const isCurrent = useIsCurrent("thermostat");
  // The other setpoint's command can still fail, so the gap must hold for its stored value too.
  const otherValue = other && getLimitingValue(side, [other.value, other.storedValue]);
  const setpoint = { scale, side, otherValue, isOtherChanging: other !== null && otherValue !== other.value };
  const { commandType, labelColor, emptyText } = CONTROL_BY_FIELD[field];
  const name = scale.names[side];
  const accessibilityLabel = `${thermostat.name} ${name.toLowerCase()} setpoint`;

  function sendValue(newValue: number): void {
    const command = { type: commandType, number: thermostat.number, value: scale.convertToStored(newValue) };
    void sendCommand(command, thermostat.name, { isDebounced: true });
  }

  function showLimit(message: string): void {
    playHaptic("warning");
    showToast("info", message);
  }

  if (value === null) {
    const initialValue = getInitialSetpoint(setpoint);
    return (
      <View className={`gap-1 ${CONTROL_CLASS_NAME}`}>
        <AppText variant="caption" weight="semibold" color={labelColor} className="text-center">
          {name} is {emptyText}
        </AppText>
        <Button
          label="Turn on"
          accessibilityLabel={`Turn on ${accessibilityLabel}`}
          variant="tonal"
          isCompact
          isDisabled={!isCurrent}
          onPress={() =>
            initialValue === null ? showLimit(describeSetpointGap(setpoint)) : sendValue(initialValue)
          }
          className="grow"
        />
      </View>
    );
  }

  return (
    <Stepper
      {...(getSetpointRange(setpoint) ?? { minimum: value, maximum: value })}
      label={`${name} to`}
      labelColor={labelColor}
      accessibilityLabel={accessibilityLabel}
      value={value}
      valueText={`${value}${scale.symbol}`}
      step={scale.step}
      isPending={isPending}
      isDisabled={!isCurrent}
      onChange={sendValue}
      onBlocked={(direction) => showLimit(describeBlockedStep(setpoint, value, direction))}
      className={CONTROL_CLASS_NAME}
    />
  );
}
