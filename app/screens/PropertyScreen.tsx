import type { DrawerScreenProps } from "@react-navigation/drawer";
import { useLayoutEffect, useState, type ReactNode, use } from "react";
import { PropertyTabs } from "@/app/navigation/PropertyTabs";
import type { DrawerParamList } from "@/components/navigation/routes";
import { ConnectionProgress } from "@/components/property/ConnectionProgress";
import { MissingKeyMessage } from "@/components/property/MissingKeyMessage";
import { PropertyProvider } from "@/components/property/PropertyProvider";
import { useAlarmAnnouncement } from "@/components/security/useAlarmAnnouncement";
import { SheetHost } from "@/components/ui/sheet/SheetHost";
import { useAppStores } from "@/lib/stores/hooks";
import { IsVisibleContext } from "@/lib/stores/IsVisibleContext";
import { useSessionState } from "@/lib/stores/sessionHooks";

export function PropertyScreen({ route }: DrawerScreenProps<DrawerParamList, "Property">): ReactNode {
  const { profileId } = route.params;
  const { sessions } = useAppStores();
  // The drawer keeps a visited route mounted, but a property that was left must release its resources.
  const isCurrentDrawerRoute = use(IsVisibleContext);

  useLayoutEffect(() => {
    if (!isCurrentDrawerRoute) return;
    sessions.openProperty(profileId);
    return () => sessions.closeProperty(profileId);
  }, [sessions, profileId, isCurrentDrawerRoute]);

  if (!isCurrentDrawerRoute) return null;
  return (
    <PropertyProvider profileId={profileId} fallback={<MissingKeyMessage profileId={profileId} />}>
      <SheetHost>
        <PropertyContent />
      </SheetHost>
    </PropertyProvider>
  );
}

function PropertyContent(): ReactNode {
  useAlarmAnnouncement();
  const hasLoggedIn = useSessionState((state) => state.systemInformation !== null);
  const [isViewingCameras, setIsViewingCameras] = useState(false);
  if (!hasLoggedIn && !isViewingCameras)
    return <ConnectionProgress onViewCameras={() => setIsViewingCameras(true)} />;
  return <PropertyTabs initialRouteName={isViewingCameras ? "Cameras" : "Home"} />;
}
