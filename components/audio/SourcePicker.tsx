import { useState, type ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { useSendCommand } from "@/components/property/useSendCommand";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { OptionSheet } from "@/components/ui/sheet/OptionSheet";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import { getSourceName, listSourceNumbers } from "@/lib/domain/audio/audioSources";
import type { AudioZone } from "@/lib/domain/audio/audioZone";
import { useCollection, usePendingCommand } from "@/lib/stores/sessionHooks";

export function SourcePicker({ zone, isDisabled }: { zone: AudioZone; isDisabled: boolean }): ReactNode {
  const { number, name } = zone;
  const colors = useThemeColors();
  const sendCommand = useSendCommand();
  const sources = useCollection("audioSource");
  const pendingSource = usePendingCommand("setAudioSource", number)?.value;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedSource = pendingSource ?? zone.source;
  const sourceName = getSourceName(selectedSource, sources.byNumber);
  const isBusy = pendingSource !== undefined || (sources.loadState === "loading" && !isDisabled);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${name} source, ${sourceName}`}
        aria-busy={isBusy}
        disabled={isDisabled || sources.loadState === "loading"}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 flex-row items-center gap-1.5 rounded-2xl bg-surfaceVariant px-3.5 py-2 active:opacity-60"
      >
        <AppText variant="caption" color="muted">
          Source
        </AppText>
        <AppText variant="label" className="flex-1 text-right">
          {sourceName}
        </AppText>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name="chevron-down" size={20} color="foreground" />
        )}
      </Pressable>
      <OptionSheet
        isOpen={isSheetOpen}
        title="Source"
        subtitle={name}
        options={listSourceNumbers(sources.numbers, zone.source).map((value) => ({
          label: getSourceName(value, sources.byNumber),
          icon: "music-note",
          isSelected: value === selectedSource,
          isDisabled,
          onPress: () => void sendCommand({ type: "setAudioSource", number, value }, name),
        }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
