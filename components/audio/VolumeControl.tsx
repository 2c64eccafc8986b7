import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSendCommand } from "@/components/property/useSendCommand";
import { AppText } from "@/components/ui/AppText";
import { IconSwitch } from "@/components/ui/controls/IconSwitch";
import { PercentSlider } from "@/components/ui/controls/PercentSlider";
import type { AudioZone } from "@/lib/domain/audio/audioZone";
import { usePendingCommand } from "@/lib/stores/sessionHooks";

export function VolumeControl({ zone, isDisabled }: { zone: AudioZone; isDisabled: boolean }): ReactNode {
  const { number, name, volume, mute } = zone;
  const sendCommand = useSendCommand();
  const pendingMute = usePendingCommand("setAudioMute", number)?.value;
  const pendingVolume = usePendingCommand("setAudioVolume", number)?.value;
  const [dragVolume, setDragVolume] = useState<number | null>(null);
  const requestedVolume = dragVolume ?? pendingVolume;
  const storedText = mute ? "Muted" : volume;
  return (
    <View className="flex-row items-center gap-3">
      <IconSwitch
        label={`Mute ${name}`}
        icon={mute ? "volume-off" : "volume-high"}
        tone={mute ? "warning" : "neutral"}
        isOn={pendingMute ?? mute}
        isPending={pendingMute !== undefined}
        isDisabled={isDisabled}
        onChange={(value) => void sendCommand({ type: "setAudioMute", number, value }, name)}
      />
      <PercentSlider
        label={`${name} volume`}
        value={pendingVolume ?? volume}
        color={mute ? "outline" : "accent"}
        isPending={pendingVolume !== undefined}
        isDisabled={isDisabled}
        onDrag={setDragVolume}
        onCommit={(value) => void sendCommand({ type: "setAudioVolume", number, value }, name)}
        className="flex-1"
      />
      <AppText
        variant="label"
        color={requestedVolume === undefined ? "muted" : "accent"}
        maxFontSizeMultiplier={1.1}
        className="w-[52px] text-right"
      >
        {dragVolume ?? (pendingVolume === undefined ? storedText : `${pendingVolume}…`)}
      </AppText>
    </View>
  );
}
