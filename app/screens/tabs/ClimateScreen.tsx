import type { ReactNode } from "react";
import { PropertyFrame } from "@/components/property/PropertyFrame";
import { useVisibleScreen } from "@/components/property/useVisibleScreen";

export function ClimateScreen(): ReactNode {
  useVisibleScreen("climate");
  return <PropertyFrame title="Climate" />;
}
