import { useState, type ReactNode } from "react";
import { useAppNavigation } from "@/components/navigation/routes";
import { ConfirmationSheet } from "@/components/ui/sheet/ConfirmationSheet";
import { OptionSheet } from "@/components/ui/sheet/OptionSheet";
import { formatAddress } from "@/lib/domain/profile/formatAddress";
import type { ControllerProfile } from "@/lib/domain/profile/profile";
import { useAppStores, useProfile, useShowToast } from "@/lib/stores/hooks";

interface ControllerOptionsProps {
  /** Undefined closes the sheet. */
  profileId: string | undefined;
  onClose(): void;
}

/** Offers Edit and Delete, and confirms a deletion. */
export function ControllerOptions({ profileId, onClose }: ControllerOptionsProps): ReactNode {
  const navigation = useAppNavigation();
  const { profiles } = useAppStores();
  const showToast = useShowToast();
  const profile = useProfile(profileId);
  const [profileToDelete, setProfileToDelete] = useState<ControllerProfile>();

  function deleteProfile({ id, name }: ControllerProfile): void {
    profiles
      .getState()
      .deleteProfile(id)
      .catch(() => showToast("error", `Couldn’t delete ${name}. Try again.`));
  }

  return (
    <>
      {profile && (
        <OptionSheet
          isOpen
          title={profile.name}
          subtitle={formatAddress(profile)}
          onClose={onClose}
          options={[
            {
              label: "Edit",
              icon: "pencil-outline",
              onPress: () => navigation.navigate("ControllerForm", { profileId: profile.id }),
            },
            {
              label: "Delete",
              icon: "trash-can-outline",
              isDestructive: true,
              onPress: () => setProfileToDelete(profile),
            },
          ]}
        />
      )}
      {profileToDelete && (
        <ConfirmationSheet
          isOpen
          title={`Delete ${profileToDelete.name}?`}
          message="Its key, cameras, saved logins and snapshots are deleted from this phone too. Nothing changes at the property."
          confirmLabel="Delete controller"
          isDestructive
          onConfirm={() => deleteProfile(profileToDelete)}
          onClose={() => setProfileToDelete(undefined)}
        />
      )}
    </>
  );
}
