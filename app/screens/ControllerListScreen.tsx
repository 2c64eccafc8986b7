import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { ControllerList } from "@/components/controllers/ControllerList";
import { ControllerOptions } from "@/components/controllers/ControllerOptions";
import { FirstStart } from "@/components/controllers/FirstStart";
import { useAppNavigation } from "@/components/navigation/routes";
import { ScreenFrame } from "@/components/ui/screen/ScreenFrame";
import { useAppStores, useIsAppActive, useProfileIds } from "@/lib/stores/hooks";
import { useIsCheckingProperties, useUrgentProfileIds } from "@/lib/stores/overviewHooks";

// A return to the list does not repeat a check that has just finished.
const MAX_REUSED_RESULT_AGE_MS = 10_000;

function getSubtitle(profileCount: number, urgentCount: number, isChecking: boolean): string {
  if (urgentCount > 0)
    return `${urgentCount} of ${profileCount} ${urgentCount === 1 ? "needs" : "need"} attention`;
  if (isChecking) return "Checking…";
  return profileCount === 1 ? "1 property" : `${profileCount} properties`;
}

export function ControllerListScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { overview } = useAppStores();
  const isAppActive = useIsAppActive();
  const profileCount = useProfileIds().length;
  const urgentCount = useUrgentProfileIds().length;
  const isChecking = useIsCheckingProperties();
  const [optionsProfileId, setOptionsProfileId] = useState<string>();

  useFocusEffect(
    useCallback(() => {
      if (isAppActive && profileCount > 0) overview.refresh(MAX_REUSED_RESULT_AGE_MS);
    }, [overview, isAppActive, profileCount]),
  );

  if (profileCount === 0) {
    return (
      <ScreenFrame navigationButton="menu">
        <FirstStart />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      navigationButton="menu"
      title="Controllers"
      subtitle={getSubtitle(profileCount, urgentCount, isChecking)}
      action={{ label: "Add", icon: "plus", onPress: () => navigation.navigate("ControllerForm", {}) }}
    >
      <ControllerList onShowOptions={setOptionsProfileId} />
      <ControllerOptions profileId={optionsProfileId} onClose={() => setOptionsProfileId(undefined)} />
    </ScreenFrame>
  );
}
