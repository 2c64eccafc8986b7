import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";

export function ControllerListScreen(): ReactNode {
  return <ScreenFrame navigationButton="menu" title="Controllers" />;
}
