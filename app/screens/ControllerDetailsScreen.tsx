import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";

export function ControllerDetailsScreen(): ReactNode {
  return <ScreenFrame navigationButton="back" title="Controller details" />;
}
