import type { DrawerScreenProps } from "@react-navigation/drawer";
import { useNavigationState } from "@react-navigation/native";
import type { ReactNode } from "react";
import { PropertyTabs } from "@/app/navigation/PropertyTabs";
import { ProfileIdContext } from "@/components/navigation/ProfileIdContext";
import type { DrawerParamList } from "@/components/navigation/routes";
import { SheetHost } from "@/components/ui/SheetHost";

/** Per-property providers go around SheetHost, so that the sheets of the tabs receive them. */
export function PropertyScreen({ route }: DrawerScreenProps<DrawerParamList, "Property">): ReactNode {
  const { profileId } = route.params;
  // The drawer keeps a visited route mounted, but a property that was left must release its resources.
  const isCurrentDrawerRoute = useNavigationState((state) => state.routes[state.index]?.key === route.key);
  if (!isCurrentDrawerRoute) return null;

  return (
    <ProfileIdContext key={profileId} value={profileId}>
      <SheetHost>
        <PropertyTabs />
      </SheetHost>
    </ProfileIdContext>
  );
}
