import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";

export function CameraFormScreen(): ReactNode {
  return <ScreenFrame navigationButton="back" title="Add camera" />;
}
