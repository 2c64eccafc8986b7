import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";

export function CamerasScreen(): ReactNode {
  return <ScreenFrame navigationButton="menu" title="Cameras" />;
}
