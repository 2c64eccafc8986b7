import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type GlyphName } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";

const NODES: { icon: GlyphName; label: string }[] = [
  { icon: "cellphone", label: "Phone" },
  { icon: "router-wireless", label: "Router" },
  { icon: "shield-home", label: "Controller" },
];

export function ConnectionDiagram(): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label="Your phone connects to the router, which passes the connection to the controller"
      className="flex-row items-start rounded-2xl bg-surfaceVariant px-2 py-3"
    >
      {NODES.map(({ icon, label }, index) => (
        <Fragment key={label}>
          {index > 0 && (
            <View className="h-11 justify-center">
              <Icon name="arrow-right" size={20} />
            </View>
          )}
          <View className="flex-1 items-center gap-1">
            <IconBadge icon={icon} />
            <AppText variant="caption" weight="medium" maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}
