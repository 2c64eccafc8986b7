import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";

interface HelpStepProps {
  number: number;
  title: string;
  text: string;
}

/** `children` holds an illustration. */
export function HelpStep({ number, title, text, children }: PropsWithChildren<HelpStepProps>): ReactNode {
  return (
    <View className="flex-row gap-3">
      <View className="h-7 w-7 items-center justify-center rounded-full bg-accentContainer">
        <AppText variant="label" color="accent" maxFontSizeMultiplier={1.3}>
          {number}
        </AppText>
      </View>
      <View className="flex-1 gap-2.5 pt-[3px]">
        <View accessible className="gap-0.5">
          <AppText>{title}</AppText>
          <AppText variant="label" weight="regular" color="muted">
            {text}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}
