import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";

export function LightsScreen(): ReactNode {
  return <ScreenFrame navigationButton="menu" title="Lights" />;
}
