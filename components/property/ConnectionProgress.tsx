import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useAppNavigation } from "@/components/navigation/routes";
import { Button } from "@/components/ui/controls/Button";
import { MessageTile } from "@/components/ui/MessageTile";
import { ScreenFrame } from "@/components/ui/screen/ScreenFrame";
import { ScreenScrollView } from "@/components/ui/screen/ScreenScrollView";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import { formatAddress } from "@/lib/domain/profile/formatAddress";
import { useCameras } from "@/lib/stores/hooks";
import { useSession, useSessionState } from "@/lib/stores/sessionHooks";
import { getConnectionErrorText, isUnreachableError } from "./connectionErrorText";
import { ConnectionSubtitle } from "./ConnectionSubtitle";
import { useCurrentProfile } from "./PropertyProvider";
import { RetryCountdown } from "./RetryCountdown";

/** Stands in for the tabs until the first login succeeds. */
export function ConnectionProgress({ onViewCameras }: { onViewCameras(): void }): ReactNode {
  const navigation = useAppNavigation();
  const colors = useThemeColors();
  const session = useSession();
  const profile = useCurrentProfile();
  const hasCameras = useCameras(profile.id).length > 0;
  const connection = useSessionState((state) => state.connection);
  const { errorCode } = connection;
  const errorText = errorCode === null ? null : getConnectionErrorText(errorCode);
  const offersCameras = hasCameras || (errorCode !== null && isUnreachableError(errorCode));
  const isKeyRejected = errorCode === "keyRejected";
  const editButton = (
    <Button
      label="Edit controller"
      variant={isKeyRejected ? "primary" : "text"}
      onPress={() => navigation.navigate("ControllerForm", { profileId: profile.id })}
    />
  );
  const camerasButton = offersCameras && (
    <Button label="View cameras" icon="cctv" variant="tonal" onPress={onViewCameras} />
  );

  return (
    <ScreenFrame navigationButton="menu" title={profile.name} subtitle={<ConnectionSubtitle />}>
      <ScreenScrollView>
        {errorText === null ? (
          <MessageTile
            icon="lan-pending"
            title="Connecting to your controller"
            message={formatAddress(profile)}
          >
            <ActivityIndicator aria-hidden color={colors.accent} />
            {camerasButton}
            <Button label="Cancel" variant="text" onPress={() => navigation.navigate("ControllerList")} />
          </MessageTile>
        ) : (
          <MessageTile
            icon={isKeyRejected ? "key-alert-outline" : "lan-disconnect"}
            tone="warning"
            title={errorText.title}
            message={errorText.hint ?? undefined}
          >
            <RetryCountdown connection={connection} className="text-center" />
            {isKeyRejected && editButton}
            <Button
              label="Reconnect"
              variant={isKeyRejected ? "tonal" : "primary"}
              isBusy={connection.status === "connecting"}
              onPress={() => session.connect()}
            />
            {camerasButton}
            {!isKeyRejected && editButton}
          </MessageTile>
        )}
      </ScreenScrollView>
    </ScreenFrame>
  );
}
