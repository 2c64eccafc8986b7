import { useSendCommand } from "@/components/property/useSendCommand";
import type { AudioZone } from "@/lib/domain/audio/audioZone";
import { useIsCurrent, usePendingCommand } from "@/lib/stores/sessionHooks";

interface AudioPower {
  /** The position of a switch: the requested one while `isPending`, otherwise the stored one. */
  isOn: boolean;
  isPending: boolean;
  isCurrent: boolean;
  setPower(isOn: boolean): void;
}

export function useAudioPower({ number, name, on }: AudioZone): AudioPower {
  const sendCommand = useSendCommand();
  const isCurrent = useIsCurrent("audioZone");
  const pendingPower = usePendingCommand("setAudioPower", number)?.value;
  return {
    isOn: pendingPower ?? on,
    isPending: pendingPower !== undefined,
    isCurrent,
    setPower: (value) => void sendCommand({ type: "setAudioPower", number, value }, name),
  };
}
