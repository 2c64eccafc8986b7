import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";

export function SnapshotsScreen(): ReactNode {
  return <ScreenFrame navigationButton="back" title="Snapshots" />;
}
