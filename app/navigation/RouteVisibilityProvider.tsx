import { useNavigationState } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { IsVisibleContext } from "@/lib/stores/IsVisibleContext";

export function RouteVisibilityProvider({
  routeKey,
  children,
}: PropsWithChildren<{ routeKey: string }>): ReactNode {
  // Not the focus: a route under another stack screen shows during the back gesture, and must be current then.
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return <IsVisibleContext value={isSelected}>{children}</IsVisibleContext>;
}
