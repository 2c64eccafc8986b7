import type { ReactNode } from "react";
import { View } from "react-native";
import { useAllOffCount } from "@/components/property/allOffAction";
import { ListItem } from "@/components/ui/ListItem";
import { SectionTitle } from "@/components/ui/SectionTitle";
import type { UnitSection } from "@/lib/domain/lights/unitList";
import { useIsCurrent } from "@/lib/stores/sessionHooks";
import { useLightCounts } from "./useLightCounts";
import { useLightsAllOff } from "./useLightsAllOff";

const EMPTY_ITEM_BY_SECTION = {
  lights: {
    icon: "lightbulb-outline",
    title: "No lights",
    subtitle: "To list a load here, tap its name and choose Dimmer or Switch.",
  },
  loads: {
    icon: "power-plug-outline",
    title: "No energy loads",
    subtitle: "If a water heater or pump is listed as a light, tap its name and choose Load.",
  },
} as const;

interface UnitSectionTitleProps {
  section: UnitSection;
  hasRows: boolean;
  isLoading: boolean;
  isSearching: boolean;
  onAllOff(): void;
  onToggleHidden(): void;
}

export function UnitSectionTitle(props: UnitSectionTitleProps): ReactNode {
  const { section, hasRows, isLoading } = props;
  const isEmpty = !hasRows && !isLoading && (section === "lights" || section === "loads");
  return (
    <View className="pt-2">
      <View className="pb-2">{renderTitle(props)}</View>
      {isEmpty && <ListItem tone="neutral" {...EMPTY_ITEM_BY_SECTION[section]} />}
    </View>
  );
}

function renderTitle({
  section,
  hasRows,
  isSearching,
  onAllOff,
  onToggleHidden,
}: UnitSectionTitleProps): ReactNode {
  switch (section) {
    case "lights":
      // Above search results, "All off" would seem to apply to those results only.
      return isSearching ? (
        <SectionTitle title="Lights" icon="lightbulb" />
      ) : (
        <LightsTitle onAllOff={onAllOff} />
      );
    case "loads":
      return <SectionTitle title="Energy loads" icon="flash" />;
    case "rooms":
      return <SectionTitle title="Rooms" icon="lightbulb-group" caption="Groups of lights" />;
    case "flags":
      return <SectionTitle title="Flags" icon="flag" caption="Set by the controller" />;
    case "hidden": {
      const label = hasRows ? "Collapse" : "Expand";
      const action = { label, accessibilityLabel: `${label} hidden`, onPress: onToggleHidden };
      return <SectionTitle title="Hidden" icon="eye-off" action={isSearching ? undefined : action} />;
    }
  }
}

function LightsTitle({ onAllOff }: { onAllOff(): void }): ReactNode {
  const { onCount } = useLightCounts();
  const isCurrent = useIsCurrent("unit");
  const targetCount = useAllOffCount(useLightsAllOff());
  return (
    <SectionTitle
      title="Lights"
      icon="lightbulb"
      caption={onCount !== null && isCurrent ? `${onCount} on` : undefined}
      action={{ label: "All off", onPress: onAllOff, isDisabled: targetCount === 0 }}
    />
  );
}
