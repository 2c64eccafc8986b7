import type { ReactNode } from "react";
import { PropertyFrame } from "@/components/property/PropertyFrame";
import { useVisibleScreen } from "@/components/property/useVisibleScreen";

export function EventsScreen(): ReactNode {
  useVisibleScreen("events");
  return <PropertyFrame title="Events" />;
}
