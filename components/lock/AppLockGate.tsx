import { useState, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { BrandMark } from "@/components/ui/BrandMark";
import { GradientBackground } from "@/components/ui/screen/GradientBackground";
import { ToastHost } from "@/components/ui/ToastHost";
import { useAppStores, useSettings } from "@/lib/stores/hooks";
import { LockScreen } from "./LockScreen";

/**
 * Mounts `children` at the first unlock. A later lock hides them without unmounting, which keeps typed input.
 * A native modal would draw above the lock screen, so `children` must present none.
 */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const { isUnlocked, isInForeground } = useStore(useAppStores().activity);
  const isLockEnabled = useSettings((settings) => settings.appLock);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(false);
  if (isUnlocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  // Covering the content in the background keeps it out of the first frame after the return.
  const isCovered = !isUnlocked || (isLockEnabled && !isInForeground);
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={!isUnlocked}
        style={{ flex: 1, opacity: isCovered ? 0 : 1, pointerEvents: isUnlocked ? "auto" : "none" }}
      >
        {hasBeenUnlocked && children}
        {/* A mounted host would announce its toast to screen readers. */}
        {isUnlocked && <ToastHost />}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>{isUnlocked ? <PrivacyCover /> : <LockScreen />}</View>
      )}
    </>
  );
}

function PrivacyCover(): ReactNode {
  return (
    <GradientBackground>
      <View className="flex-1 items-center justify-center">
        <BrandMark size={104} />
      </View>
    </GradientBackground>
  );
}
