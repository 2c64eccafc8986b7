import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/controls/Button";
import { useHasRoomForIcon } from "@/components/ui/hooks/useIsCompactLayout";
import { IconBadge } from "@/components/ui/IconBadge";
import { ConfirmationSheet } from "@/components/ui/sheet/ConfirmationSheet";
import { TileSurface } from "@/components/ui/TileSurface";
import { useAppStores, useShowToast } from "@/lib/stores/hooks";
import { describeUnreadableRecords } from "./describeUnreadableRecords";

/** Renders nothing when all stored data was read. */
export function UnreadableDataNotice({ className }: { className?: string }): ReactNode {
  const { storedData } = useAppStores();
  const { unreadableRecords, loadStoredData, discardDamagedRecords } = useStore(storedData);
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasRoomForIcon = useHasRoomForIcon();
  if (unreadableRecords.length === 0) return null;

  const unavailable = describeUnreadableRecords(unreadableRecords, "unavailable");
  const newer = describeUnreadableRecords(unreadableRecords, "newerVersion");
  const damaged = describeUnreadableRecords(unreadableRecords, "damaged");
  const messages = [
    unavailable && `This phone didn’t let Porchlight read ${unavailable}. Nothing was deleted.`,
    newer && `Update Porchlight to open ${newer}, saved by a newer version.`,
    damaged && `The saved data of ${damaged} is damaged.`,
  ];

  async function retryLoad(): Promise<void> {
    await loadStoredData();
    if (storedData.getState().unreadableRecords.some(({ failure }) => failure === "unavailable")) {
      showToast("error", "Still can’t read it. Restart your phone and try again.");
    }
  }

  return (
    <TileSurface className={clsx("gap-3", className)}>
      <View accessible role="alert" className="flex-row gap-3">
        {hasRoomForIcon && <IconBadge icon="database-alert-outline" tone="warning" />}
        <View className="flex-1 gap-0.5">
          <AppText weight="semibold">Some saved data didn’t open</AppText>
          <AppText variant="caption" color="muted">
            {messages.filter(Boolean).join(" ")}
          </AppText>
        </View>
      </View>
      {unavailable !== "" && <Button label="Try again" variant="tonal" isCompact onPress={retryLoad} />}
      {damaged !== "" && (
        <Button label="Remove damaged data" variant="tonal" isCompact onPress={() => setIsConfirming(true)} />
      )}
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Remove damaged data?"
        message={`This removes ${damaged}. Removing a controller also removes its cameras and snapshots.`}
        confirmLabel="Remove"
        isDestructive
        onConfirm={() =>
          discardDamagedRecords().catch(() => showToast("error", "Couldn’t remove it. Try again."))
        }
        onClose={() => setIsConfirming(false)}
      />
    </TileSurface>
  );
}
