import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";

export function AudioScreen(): ReactNode {
  return <ScreenFrame navigationButton="menu" title="Audio" />;
}
