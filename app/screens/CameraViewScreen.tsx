import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";

export function CameraViewScreen(): ReactNode {
  return <ScreenFrame navigationButton="back" title="Camera" />;
}
