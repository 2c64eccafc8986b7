import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/screen/ScreenFrame";
import type { HeaderAction } from "@/components/ui/screen/ScreenHeader";
import { ConnectionBanner } from "./ConnectionBanner";
import { ConnectionSubtitle } from "./ConnectionSubtitle";
import { useCurrentProfile } from "./PropertyProvider";

interface PropertyFrameProps {
  /** Defaults to the property's name. */
  title?: string;
  action?: HeaderAction;
  /** False for a tab that works without the controller. */
  needsController?: boolean;
  children?: ReactNode;
}

/** The frame of every tab: header, connection indicator and offline banner. */
export function PropertyFrame({
  title,
  action,
  needsController = true,
  children,
}: PropertyFrameProps): ReactNode {
  const { name } = useCurrentProfile();
  return (
    <ScreenFrame
      navigationButton="menu"
      title={title ?? name}
      subtitle={<ConnectionSubtitle propertyName={title === undefined ? undefined : name} />}
      action={action}
    >
      {needsController && <ConnectionBanner />}
      {children}
    </ScreenFrame>
  );
}
