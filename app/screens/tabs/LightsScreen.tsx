import { useState, type ReactNode } from "react";
import { ScenesSheet } from "@/components/lights/ScenesSheet";
import { UnitList } from "@/components/lights/UnitList";
import { useLightsAllOff } from "@/components/lights/useLightsAllOff";
import { AllOffSheet } from "@/components/property/AllOffSheet";
import { PropertyFrame } from "@/components/property/PropertyFrame";
import { useVisibleScreen } from "@/components/property/useVisibleScreen";

export function LightsScreen(): ReactNode {
  const [isScenesOpen, setIsScenesOpen] = useState(false);
  const [isAllOffOpen, setIsAllOffOpen] = useState(false);
  const allOffAction = useLightsAllOff();
  useVisibleScreen(isScenesOpen ? "scenes" : "lights");
  return (
    <PropertyFrame
      title="Lights"
      action={{ label: "Scenes", icon: "palette", onPress: () => setIsScenesOpen(true) }}
    >
      <UnitList onAllOff={() => setIsAllOffOpen(true)} />
      <ScenesSheet isOpen={isScenesOpen} onClose={() => setIsScenesOpen(false)} />
      <AllOffSheet action={allOffAction} isOpen={isAllOffOpen} onClose={() => setIsAllOffOpen(false)} />
    </PropertyFrame>
  );
}
