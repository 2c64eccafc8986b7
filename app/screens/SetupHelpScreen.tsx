import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";

export function SetupHelpScreen(): ReactNode {
  return <ScreenFrame navigationButton="back" title="Setup help" />;
}
