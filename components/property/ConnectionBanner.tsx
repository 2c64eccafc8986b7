import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useAppNavigation } from "@/components/navigation/routes";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/controls/Button";
import { IconButton } from "@/components/ui/controls/IconButton";
import { FadeInView } from "@/components/ui/FadeInView";
import { useAnnouncement } from "@/components/ui/hooks/useAnnouncement";
import { useIsCompactLayout } from "@/components/ui/hooks/useIsCompactLayout";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { ScreenToolbar } from "@/components/ui/screen/ScreenToolbar";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { MAX_FIXED_FONT_SCALE } from "@/components/ui/theme/typography";
import { TileSurface } from "@/components/ui/TileSurface";
import type { ControllerErrorCode } from "@/lib/controller/ControllerError";
import type { Connection } from "@/lib/controller/sessionState";
import { useCameras } from "@/lib/stores/hooks";
import { useSession, useSessionState } from "@/lib/stores/sessionHooks";
import { getConnectionErrorText, isUnreachableError } from "./connectionErrorText";
import { useCurrentProfile } from "./PropertyProvider";
import { RetryCountdown } from "./RetryCountdown";

interface BannerProps {
  connection: Connection;
  errorCode: ControllerErrorCode;
}

/** Says why the controller is offline, and offers Reconnect. */
export function ConnectionBanner(): ReactNode {
  const connection = useSessionState((state) => state.connection);
  const Banner = useIsCompactLayout() ? CompactBanner : RegularBanner;
  useAnnouncement(connection.errorCode && getConnectionErrorText(connection.errorCode).title);
  if (connection.errorCode === null) return null;
  return (
    <ScreenToolbar>
      <FadeInView>
        <Banner connection={connection} errorCode={connection.errorCode} />
      </FadeInView>
    </ScreenToolbar>
  );
}

function RegularBanner({ connection, errorCode }: BannerProps): ReactNode {
  const session = useSession();
  return (
    <TileSurface padding="compact" className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconBadge icon="lan-disconnect" tone="warning" />
        <View className="flex-1">
          <AppText role="alert" weight="semibold">
            {getConnectionErrorText(errorCode).title}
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
      <ConnectionAdvice errorCode={errorCode} />
    </TileSurface>
  );
}

/** The banner does not scroll, so this form keeps to one row and moves the advice to a sheet. */
function CompactBanner({ connection, errorCode }: BannerProps): ReactNode {
  const session = useSession();
  const { name } = useCurrentProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, hint } = getConnectionErrorText(errorCode);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <TileSurface padding="none" className="flex-row items-center gap-2 py-2 pl-4 pr-2">
      <Pressable
        role="button"
        aria-label={title}
        accessibilityHint={hint ?? undefined}
        disabled={hint === null}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 flex-1 flex-row items-center gap-1 active:opacity-60"
      >
        <View className="flex-1">
          <AppText role="alert" variant="label" color="warning" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {title}
          </AppText>
          <RetryCountdown connection={connection} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} />
        </View>
        {hint !== null && <Icon name="help-circle-outline" color="accent" />}
      </Pressable>
      <IconButton
        icon="refresh"
        label="Reconnect"
        color="onFill"
        backgroundColor="fill"
        isDisabled={connection.status === "connecting"}
        onPress={() => session.connect()}
      />
      <Sheet isOpen={isSheetOpen} title={title} subtitle={name} onClose={closeSheet}>
        <ConnectionAdvice errorCode={errorCode} />
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
    </TileSurface>
  );
}

function ConnectionAdvice({ errorCode }: Pick<BannerProps, "errorCode">): ReactNode {
  const navigation = useAppNavigation();
  const profileId = useCurrentProfile().id;
  const hasCameras = useCameras(profileId).length > 0;
  const { hint } = getConnectionErrorText(errorCode);
  return (
    <>
      {hint !== null && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
      {isUnreachableError(errorCode) && hasCameras && (
        <Button
          label="View cameras"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate("Cameras")}
        />
      )}
      {errorCode === "keyRejected" && (
        <Button
          label="Edit controller"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate("ControllerForm", { profileId })}
        />
      )}
    </>
  );
}
