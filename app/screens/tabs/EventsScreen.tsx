import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";

export function EventsScreen(): ReactNode {
  return <ScreenFrame navigationButton="menu" title="Events" />;
}
