import type { ReactNode } from "react";
import { DashboardList } from "@/components/dashboard/DashboardList";
import { PropertyFrame } from "@/components/property/PropertyFrame";
import { useVisibleScreen } from "@/components/property/useVisibleScreen";

export function HomeScreen(): ReactNode {
  useVisibleScreen("dashboard");
  return (
    <PropertyFrame>
      <DashboardList />
    </PropertyFrame>
  );
}
