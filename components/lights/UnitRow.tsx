import { clsx } from "clsx";
import { memo, useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/controls/IconButton";
import { IconSwitch } from "@/components/ui/controls/IconSwitch";
import { PercentSlider } from "@/components/ui/controls/PercentSlider";
import { ToggleSwitch } from "@/components/ui/controls/ToggleSwitch";
import type { GroupPosition } from "@/components/ui/groupPosition";
import { useHasRoomForIcon } from "@/components/ui/hooks/useIsCompactLayout";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItemFrame } from "@/components/ui/ListItem";
import type { Unit } from "@/lib/domain/lights/unit";
import { useEntity } from "@/lib/stores/sessionHooks";
import { getUnitIcon, getUnitTone } from "./unitAppearance";
import { UnitStatusText } from "./UnitStatusText";
import { useUnitControl } from "./useUnitControl";

interface UnitRowProps {
  unitNumber: number;
  position: GroupPosition;
  onOpenSheet(unitNumber: number): void;
}

export const UnitRow = memo(function UnitRow({ unitNumber, ...rowProps }: UnitRowProps): ReactNode {
  const unit = useEntity("unit", unitNumber);
  return unit && <UnitRowContent unit={unit} {...rowProps} />;
});

function UnitRowContent({
  unit,
  position,
  onOpenSheet,
}: Omit<UnitRowProps, "unitNumber"> & { unit: Unit }): ReactNode {
  const control = useUnitControl(unit);
  const [dragLevel, setDragLevel] = useState<number | null>(null);
  const { kind, isPending, isCurrent } = control;
  const hasRoomForIcon = useHasRoomForIcon();
  const isDimmer = kind === "dimmer";
  const openSheet = (): void => onOpenSheet(unit.number);
  const badgeProps = { icon: getUnitIcon(unit, kind), tone: getUnitTone(unit, kind), size: "small" } as const;
  const switchProps = {
    label: unit.name,
    isOn: control.isOn,
    isPending,
    isDisabled: !isCurrent,
    onChange: control.setPower,
  };

  return (
    <ListItemFrame position={position} palette={isCurrent ? "normal" : "greyed"}>
      <View className={clsx("-ml-1 -mr-3.5 flex-row items-center", isDimmer && "pt-2")}>
        {isDimmer && <IconSwitch {...switchProps} {...badgeProps} />}
        {!isDimmer && hasRoomForIcon && (
          <View className="w-11 items-center">
            <IconBadge {...badgeProps} />
          </View>
        )}
        <Pressable
          role="button"
          accessibilityHint="Opens the timer and options"
          onPress={openSheet}
          className={clsx(
            "flex-1 pl-2 active:opacity-60",
            isDimmer
              ? "min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2"
              : "min-h-[60px] justify-center py-2.5 pr-2",
          )}
        >
          <AppText className="shrink">{unit.name}</AppText>
          <AppText variant={isDimmer ? "label" : "caption"} color={dragLevel === null ? "muted" : "accent"}>
            {dragLevel === null ? <UnitStatusText unit={unit} kind={kind} /> : `${dragLevel}%`}
          </AppText>
        </Pressable>
        {!isDimmer && kind !== "flag" && <ToggleSwitch {...switchProps} />}
        <IconButton icon="dots-vertical" label={`Options for ${unit.name}`} onPress={openSheet} />
      </View>
      {isDimmer && (
        <PercentSlider
          label={`${unit.name} level`}
          value={control.level}
          color="lightOn"
          isPending={isPending}
          isDisabled={!isCurrent}
          onDrag={setDragLevel}
          onCommit={control.setLevel}
        />
      )}
    </ListItemFrame>
  );
}
