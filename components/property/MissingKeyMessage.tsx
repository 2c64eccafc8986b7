import type { ReactNode } from "react";
import { useAppNavigation } from "@/components/navigation/routes";
import { Button } from "@/components/ui/controls/Button";
import { MessageTile } from "@/components/ui/MessageTile";
import { ScreenFrame } from "@/components/ui/screen/ScreenFrame";
import { ScreenScrollView } from "@/components/ui/screen/ScreenScrollView";
import { useProfile } from "@/lib/stores/hooks";

export function MissingKeyMessage({ profileId }: { profileId: string }): ReactNode {
  const navigation = useAppNavigation();
  const profile = useProfile(profileId);
  return (
    <ScreenFrame navigationButton="menu" title={profile?.name}>
      {profile?.keyHex === null && (
        <ScreenScrollView>
          <MessageTile
            icon="key-alert-outline"
            tone="warning"
            title="Enter the key again"
            message="Encryption keys stay out of backups, so this phone does not have the key for this controller."
          >
            <Button label="Enter key" onPress={() => navigation.navigate("ControllerForm", { profileId })} />
          </MessageTile>
        </ScreenScrollView>
      )}
    </ScreenFrame>
  );
}
