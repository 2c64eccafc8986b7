import type { PropsWithChildren, ReactNode } from "react";
import { Pressable } from "react-native";
import { playHaptic } from "@/components/ui/haptics";

export interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  /** `isOn` is a requested position that has not been confirmed. */
  isPending?: boolean;
  isDisabled?: boolean;
}

/** The behavior of a switch. `children` draws it. */
export function SwitchPressable({
  label,
  isOn,
  onChange,
  isPending = false,
  isDisabled,
  className,
  children,
}: PropsWithChildren<SwitchProps & { className: string }>): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={() => {
        playHaptic("impact");
        onChange(!isOn);
      }}
      className={className}
    >
      {children}
    </Pressable>
  );
}
