import type { ReactNode } from "react";
import { PropertyFrame } from "@/components/property/PropertyFrame";
import { useVisibleScreen } from "@/components/property/useVisibleScreen";

export function HomeScreen(): ReactNode {
  useVisibleScreen("dashboard");
  return <PropertyFrame />;
}
