import type { ReactNode } from "react";
import { PropertyFrame } from "@/components/property/PropertyFrame";
import { useVisibleScreen } from "@/components/property/useVisibleScreen";

export function AudioScreen(): ReactNode {
  useVisibleScreen("audio");
  return <PropertyFrame title="Audio" />;
}
