import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { playHaptic } from "@/components/ui/haptics";
import { Icon, type GlyphName } from "@/components/ui/Icon";
import type { ArmedMode, HouseMode } from "@/lib/domain/security/area";
import { AREA_MODE_LABELS } from "@/lib/domain/security/securityLabels";
import type { SystemInformation } from "@/lib/domain/system/system";

export type SelectableMode = ArmedMode | HouseMode;

// Fits "Vacation" at the default text size, and four options on the narrowest phone.
const MIN_OPTION_WIDTH = 64;

const MAIN_ARMED_MODES: ArmedMode[] = ["day", "night", "away", "vacation"];
const FURTHER_ARMED_MODES: ArmedMode[] = ["dayInstant", "nightDelayed"];
const HOUSE_MODE_ROWS: HouseMode[][] = [
  ["home", "sleep", "away"],
  ["vacation", "party", "special"],
];

const ICON_BY_MODE: Record<SelectableMode, GlyphName> = {
  day: "white-balance-sunny",
  night: "weather-night",
  away: "exit-run",
  vacation: "airplane",
  dayInstant: "sun-wireless-outline",
  nightDelayed: "bed-clock",
  home: "home-outline",
  sleep: "weather-night",
  party: "party-popper",
  special: "star-outline",
};

const DESCRIPTION_BY_ARMED_MODE: Partial<Record<SelectableMode, string>> = {
  day: "Doors and windows only",
  night: "For sleeping; no entry delay",
  away: "Doors, windows and motion",
  vacation: "Like Away, for longer trips",
  dayInstant: "Like Day, with no entry delay",
  nightDelayed: "Like Night, with an entry delay",
};

interface ModePickerProps {
  family: SystemInformation["family"];
  mode: SelectableMode | null;
  isDisabled: boolean;
  onChange(mode: SelectableMode): void;
}

export function ModePicker({ family, mode, isDisabled, onChange }: ModePickerProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const armedModeRows = isExpanded ? [MAIN_ARMED_MODES, FURTHER_ARMED_MODES] : [MAIN_ARMED_MODES];
  const rows: SelectableMode[][] = family === "lumina" ? HOUSE_MODE_ROWS : armedModeRows;
  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Mode" className="gap-2">
        {rows.map((row) => (
          <View key={row.join()} className="flex-row flex-wrap gap-1.5">
            {row.map((option) => (
              <ModeOption
                key={option}
                mode={option}
                isSelected={option === mode}
                isDisabled={isDisabled}
                onPress={() => onChange(option)}
              />
            ))}
          </View>
        ))}
      </View>
      {family === "omni" && (
        <View className="flex-row flex-wrap items-center gap-3 px-1">
          <AppText variant="caption" color="muted" className="shrink grow">
            {mode === null ? "Choose a mode" : DESCRIPTION_BY_ARMED_MODE[mode]}
          </AppText>
          {!isExpanded && (
            <Pressable
              role="button"
              onPress={() => setIsExpanded(true)}
              className="-mb-3.5 -mt-2 min-h-11 justify-center pb-1.5 active:opacity-60"
            >
              <AppText variant="caption" weight="semibold" color="accent">
                More modes
              </AppText>
            </Pressable>
          )}
        </View>
      )}
    </View>
  );
}

interface ModeOptionProps {
  mode: SelectableMode;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function ModeOption({ mode, isSelected, isDisabled, onPress }: ModeOptionProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const color = isSelected ? "onFill" : "muted";
  return (
    <Pressable
      role="radio"
      aria-label={AREA_MODE_LABELS[mode]}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      className={clsx(
        "min-h-16 grow items-center justify-center gap-0.5 rounded-2xl px-0.5 py-2 active:opacity-70",
        isSelected ? "bg-fill" : "bg-surfaceVariant",
      )}
      style={{ flexBasis: MIN_OPTION_WIDTH * Math.min(fontScale, 2) }}
    >
      <Icon name={ICON_BY_MODE[mode]} size={24} color={color} />
      <AppText variant="caption" weight="semibold" color={color} className="text-center">
        {AREA_MODE_LABELS[mode]}
      </AppText>
    </Pressable>
  );
}
