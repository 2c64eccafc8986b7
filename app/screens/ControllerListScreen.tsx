import type { ReactNode } from "react";
import { UnreadableDataNotice } from "@/components/recovery/UnreadableDataNotice";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";

export function ControllerListScreen(): ReactNode {
  return (
    <ScreenFrame navigationButton="menu" title="Controllers">
      <ScreenScrollView>
        <UnreadableDataNotice />
      </ScreenScrollView>
    </ScreenFrame>
  );
}
