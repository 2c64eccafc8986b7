import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";

export function ClimateScreen(): ReactNode {
  return <ScreenFrame navigationButton="menu" title="Climate" />;
}
