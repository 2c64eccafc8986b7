import type { ReactNode } from "react";
import { ToggleSwitch } from "@/components/ui/controls/ToggleSwitch";
import type { GroupPosition } from "@/components/ui/groupPosition";
import type { GlyphName } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";

interface SwitchItemProps {
  icon: GlyphName;
  title: string;
  subtitle: string;
  position: GroupPosition;
  isOn: boolean;
  isDisabled: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchItem({ isOn, isDisabled, onChange, ...itemProps }: SwitchItemProps): ReactNode {
  return (
    <ListItem
      {...itemProps}
      trailing={
        <ToggleSwitch label={itemProps.title} isOn={isOn} isDisabled={isDisabled} onChange={onChange} />
      }
    />
  );
}
