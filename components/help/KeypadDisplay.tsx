import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";

/** Imitates the keypad's two-line display. */
export function KeypadDisplay({ heading, value }: { heading: string; value: string }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`Example of the keypad display: ${heading} ${value}`}
      className="rounded-xl bg-successContainer px-3.5 py-2.5"
    >
      <AppText variant="chip" color="success" style={{ letterSpacing: 1 }}>
        {heading}
      </AppText>
      <AppText variant="label" weight="medium">
        {value}
      </AppText>
    </View>
  );
}
