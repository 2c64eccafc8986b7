import type { ReactNode } from "react";
import { ControllerCondition } from "@/components/details/ControllerCondition";
import { ControllerIdentity } from "@/components/details/ControllerIdentity";
import type { RootScreenProps } from "@/components/navigation/routes";
import { ConnectionSubtitle } from "@/components/property/ConnectionSubtitle";
import { PropertyProvider, useCurrentProfile } from "@/components/property/PropertyProvider";
import { useVisibleScreen } from "@/components/property/useVisibleScreen";
import { MessageTile } from "@/components/ui/MessageTile";
import { ScreenFrame } from "@/components/ui/screen/ScreenFrame";
import { ScreenScrollView } from "@/components/ui/screen/ScreenScrollView";

const TITLE = "Controller details";

export function ControllerDetailsScreen({ route }: RootScreenProps<"ControllerDetails">): ReactNode {
  return (
    <PropertyProvider profileId={route.params.profileId} fallback={<MissingDetails />}>
      <ControllerDetails />
    </PropertyProvider>
  );
}

function ControllerDetails(): ReactNode {
  useVisibleScreen("details");
  const { name } = useCurrentProfile();
  return (
    <ScreenFrame navigationButton="back" title={TITLE} subtitle={<ConnectionSubtitle propertyName={name} />}>
      <ScreenScrollView>
        <ControllerIdentity />
        <ControllerCondition />
      </ScreenScrollView>
    </ScreenFrame>
  );
}

function MissingDetails(): ReactNode {
  return (
    <ScreenFrame navigationButton="back" title={TITLE}>
      <ScreenScrollView>
        <MessageTile
          icon="lan-disconnect"
          tone="neutral"
          title="Not connected"
          message="Connect to this controller to see its details."
        />
      </ScreenScrollView>
    </ScreenFrame>
  );
}
