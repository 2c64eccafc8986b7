import type { ReactNode } from "react";
import { View } from "react-native";

import { useAppNavigation } from "@/components/navigation/routes";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconBadge } from "@/components/ui/IconBadge";
import { Tile } from "@/components/ui/Tile";
import { useCameras } from "@/lib/stores/hooks";
import { useSession, useSessionState } from "@/lib/stores/sessionHooks";

import { getConnectionErrorText, isUnreachableError } from "./connectionErrorText";
import { useCurrentProfile } from "./PropertyProvider";
import { RetryCountdown } from "./RetryCountdown";

/** Says why the controller is offline, and offers Reconnect. */
export function ConnectionBanner(): ReactNode {
  const navigation = useAppNavigation();
  const session = useSession();
  const profile = useCurrentProfile();
  const hasCameras = useCameras(profile.id).length > 0;
  const connection = useSessionState((state) => state.connection);
  if (connection.errorCode === null) return null;

  const { title, hint } = getConnectionErrorText(connection.errorCode);
  return (
    <View className="w-full max-w-content self-center px-4 pb-2.5">
      <Tile padding="compact" className="gap-2">
        <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2">
          <IconBadge icon="lan-disconnect" tone="warning" />
          <View className="grow basis-28">
            <AppText role="alert" weight="semibold">
              {title}
            </AppText>
            <RetryCountdown connection={connection} />
          </View>
          <Button
            label="Reconnect"
            isCompact
            isDisabled={connection.status === "connecting"}
            onPress={() => session.connect()}
          />
        </View>
        {hint !== null && (
          <AppText variant="caption" color="muted" className="px-1">
            {hint}
          </AppText>
        )}
        {isUnreachableError(connection.errorCode) && hasCameras && (
          <Button
            label="View cameras"
            variant="tonal"
            isCompact
            onPress={() => navigation.navigate("Cameras")}
          />
        )}
        {connection.errorCode === "keyRejected" && (
          <Button
            label="Edit controller"
            variant="tonal"
            isCompact
            onPress={() => navigation.navigate("ControllerForm", { profileId: profile.id })}
          />
        )}
      </Tile>
    </View>
  );
}
