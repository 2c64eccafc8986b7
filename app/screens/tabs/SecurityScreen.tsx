import type { ReactNode } from "react";
import { PropertyFrame } from "@/components/property/PropertyFrame";
import { useVisibleScreen } from "@/components/property/useVisibleScreen";

export function SecurityScreen(): ReactNode {
  useVisibleScreen("security");
  return <PropertyFrame title="Security" />;
}
