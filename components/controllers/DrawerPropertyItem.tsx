import { clsx } from "clsx";
import { compact } from "es-toolkit/array/compact";
import { pick } from "es-toolkit/object/pick";
import { lowerFirst } from "es-toolkit/string/lowerFirst";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useHasRoomForIcon } from "@/components/ui/hooks/useIsCompactLayout";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import type { ControllerProfile } from "@/lib/domain/profile/profile";
import { useProfile } from "@/lib/stores/hooks";
import { usePropertyDescription } from "./usePropertyDescription";

interface DrawerPropertyItemProps {
  profileId: string;
  isOpen: boolean;
  onOpen(profileId: string): void;
}

export const DrawerPropertyItem = memo(function DrawerPropertyItem({
  profileId,
  ...props
}: DrawerPropertyItemProps): ReactNode {
  const profile = useProfile(profileId);
  return profile && <DrawerPropertyItemContent profile={profile} {...props} />;
});

function DrawerPropertyItemContent({
  profile,
  isOpen,
  onOpen,
}: Omit<DrawerPropertyItemProps, "profileId"> & { profile: ControllerProfile }): ReactNode {
  const { label, icon, tone, trouble, ageText, isOutdated } = usePropertyDescription(profile, (description) =>
    pick(description, ["label", "icon", "tone", "trouble", "ageText", "isOutdated"]),
  );
  const hasRoomForIcon = useHasRoomForIcon();
  const isAlarm = tone === "error";
  return (
    <Pressable
      role="button"
      aria-label={[profile.name, label, trouble?.label, ageText, isOpen && "open"].filter(Boolean).join(", ")}
      onPress={() => onOpen(profile.id)}
      className={clsx(
        "min-h-[60px] flex-row items-center gap-3 rounded-2xl px-2.5 py-2 active:opacity-60",
        isOpen ? "bg-accentContainer" : "bg-surface",
      )}
    >
      {hasRoomForIcon && <IconBadge icon={icon} tone={isOutdated ? "neutral" : tone} size="small" />}
      <View className="flex-1">
        <AppText>{profile.name}</AppText>
        <AppText variant="caption" color={isAlarm && !isOutdated ? "error" : "muted"}>
          {compact([label, !isAlarm && trouble?.label, ageText && lowerFirst(ageText)]).join(" · ")}
        </AppText>
      </View>
      {isOpen && <Icon name="check" color="accent" />}
    </Pressable>
  );
}
