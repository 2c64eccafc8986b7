import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";

export function SecurityScreen(): ReactNode {
  return <ScreenFrame navigationButton="menu" title="Security" />;
}
