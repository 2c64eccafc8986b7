import { useEffect, type ReactNode } from "react";
import { BackHandler, Keyboard } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/ui/controls/Button";
import { useAndroidBackButton } from "@/components/ui/hooks/useAndroidBackButton";
import { InlineNotice } from "@/components/ui/InlineNotice";
import { BrandScreen } from "@/components/ui/screen/BrandScreen";
import { useAppStores } from "@/lib/stores/hooks";

export function LockScreen(): ReactNode {
  const { isAuthenticating, hasAuthenticationFailed, unlockApp } = useStore(useAppStores().appLock);

  useEffect(() => Keyboard.dismiss(), []);

  // The back button must not reach the screens below.
  useAndroidBackButton(() => BackHandler.exitApp());

  return (
    <BrandScreen title="Porchlight is locked" message="Use your face, fingerprint or device PIN.">
      {hasAuthenticationFailed && (
        <InlineNotice isAnnounced tone="error" message="Couldn’t confirm it’s you. Try again." />
      )}
      <Button label="Unlock" icon="lock-open-variant-outline" isBusy={isAuthenticating} onPress={unlockApp} />
    </BrandScreen>
  );
}
