import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useAllOffCount, type AllOffAction } from "./allOffAction";
import { AllOffSheet } from "./AllOffSheet";
import { PropertyFrame } from "./PropertyFrame";

/** A PropertyFrame whose header action is "All off". */
export function AllOffFrame({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action: AllOffAction }>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDisabled = useAllOffCount(action) === 0;
  return (
    <PropertyFrame
      title={title}
      action={{ label: "All off", icon: "power", isDisabled, onPress: () => setIsSheetOpen(true) }}
    >
      {children}
      <AllOffSheet action={action} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </PropertyFrame>
  );
}
