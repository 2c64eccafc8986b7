import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";

export function HomeScreen(): ReactNode {
  return <ScreenFrame navigationButton="menu" title="Home" />;
}
