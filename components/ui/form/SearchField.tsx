import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/controls/IconButton";
import { Icon } from "@/components/ui/Icon";
import { MAX_FIXED_FONT_SCALE } from "@/components/ui/theme/typography";
import { ThemedTextInput } from "./ThemedTextInput";

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-2.5 rounded-full bg-surface pl-3.5 pr-1">
      <Icon name="magnify" />
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        autoCapitalize="none"
        returnKeyType="search"
      />
      {value !== "" && (
        <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText("")} />
      )}
    </View>
  );
}
