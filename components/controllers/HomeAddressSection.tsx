import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Pressable, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { InlineNotice } from "@/components/ui/InlineNotice";
import { findProfileWithSameKey } from "@/lib/controller/connectionTarget";
import type { ControllerProfile } from "@/lib/domain/profile/profile";
import { normalizeKey } from "@/lib/domain/profile/profileForm";
import { AddressFields, type ProfileForm } from "./AddressFields";

interface HomeAddressSectionProps {
  form: ProfileForm;
  otherProfiles: ControllerProfile[];
  onChange(): void;
}

export function HomeAddressSection({ form, otherProfiles, onChange }: HomeAddressSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(() => form.getValues("homeHost") !== "");
  const keyHex = normalizeKey(useWatch({ control: form.control, name: "keyHex" }));
  const profileWithSameKey = findProfileWithSameKey({ id: undefined, keyHex }, otherProfiles);

  if (!isExpanded) {
    return (
      <Pressable
        role="button"
        onPress={() => setIsExpanded(true)}
        className="min-h-11 flex-row items-center justify-between gap-3 px-1.5 active:opacity-60"
      >
        <AppText variant="label" color="accent" className="shrink">
          Add a home Wi-Fi address
        </AppText>
        <Icon name="chevron-down" color="accent" />
      </Pressable>
    );
  }

  return (
    <View className="gap-2">
      <AddressFields form={form} kind="home" onChange={onChange} />
      {profileWithSameKey ? (
        <InlineNotice
          tone="warning"
          title="This home address won’t be used"
          message={`${profileWithSameKey.name} has the same key, so Porchlight can’t tell the two apart on Wi-Fi. Give each controller its own key.`}
        />
      ) : (
        <AppText variant="caption" color="muted" className="px-5">
          Optional. For routers that don’t answer the address above while you are on their Wi-Fi.
        </AppText>
      )}
    </View>
  );
}
