import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import { FONT_FAMILIES, TYPE_SCALE } from "@/components/ui/theme/typography";

export type ThemedTextInputProps = Omit<TextInputProps, "style" | "className"> & { ref?: Ref<TextInput> };

/** The borderless input inside TextField and SearchField, which draw the focus indicator. */
export function ThemedTextInput(props: ThemedTextInputProps): ReactNode {
  const colors = useThemeColors();
  return (
    <TextInput
      autoCorrect={false}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      {...props}
      className="min-w-0 flex-1 self-stretch px-0 py-2"
      // A lineHeight moves the text off center in an iOS input.
      style={{
        fontFamily: props.value ? FONT_FAMILIES.medium : FONT_FAMILIES.regular,
        fontSize: TYPE_SCALE.body.fontSize,
        color: colors.foreground,
        includeFontPadding: false,
        outlineStyle: "solid",
        outlineWidth: 0,
      }}
    />
  );
}
