import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";

export function ControllerFormScreen(): ReactNode {
  return <ScreenFrame navigationButton="back" title="Add controller" />;
}
