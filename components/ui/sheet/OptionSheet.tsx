import type { ReactNode } from "react";
import { View } from "react-native";
import { OptionItem, type OptionItemProps } from "./OptionItem";
import { Sheet } from "./Sheet";

interface OptionSheetProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  /** An option's `onPress` is called after `onClose`. */
  options: readonly OptionItemProps[];
  onClose(): void;
}

export function OptionSheet({ options, ...sheetProps }: OptionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View className="-mx-2.5">
        {options.map((option, index) => (
          <OptionItem
            key={index}
            {...option}
            onPress={() => {
              sheetProps.onClose();
              option.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
