import { useSendCommand } from "@/components/property/useSendCommand";
import { playHaptic } from "@/components/ui/haptics";
import { useIsCurrent, usePendingCommand } from "@/lib/stores/sessionHooks";

interface SceneControl {
  isCurrent: boolean;
  isPending: boolean;
  /** Resolves with whether the controller confirmed it. A failure's toast names `sceneName`. */
  runScene(sceneName: string): Promise<boolean>;
}

export function useSceneControl(sceneNumber: number): SceneControl {
  const sendCommand = useSendCommand();
  return {
    isCurrent: useIsCurrent("scene"),
    isPending: usePendingCommand("runScene", sceneNumber) !== undefined,
    runScene: async (sceneName) => {
      playHaptic("impact");
      const outcome = await sendCommand({ type: "runScene", number: sceneNumber, value: null }, sceneName);
      return outcome === "confirmed";
    },
  };
}
