import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";

export function SettingsScreen(): ReactNode {
  return <ScreenFrame navigationButton="back" title="Settings" />;
}
