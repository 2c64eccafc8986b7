import { clsx } from "clsx";
import { range } from "es-toolkit/math/range";
import type { ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import { extractUserCode, USER_CODE_LENGTH } from "@/lib/domain/security/userCode";

// iOS gives neither touches nor screen reader focus to a view whose opacity is below 0.01.
const INPUT_OPACITY = 0.02;

interface CodeFieldProps {
  prompt: string;
  userCode: string;
  /** Fills every dot while the submitted code is being checked. */
  isBusy: boolean;
  onChange(userCode: string): void;
}

/** One dot for each digit, below an invisible input that opens the phone's number pad. */
export function CodeField({ prompt, userCode, isBusy, onChange }: CodeFieldProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View className="items-center gap-2.5 py-1">
      <AppText variant="caption" color="muted" className="text-center">
        {prompt}
      </AppText>
      <View className={clsx("flex-row gap-4", isBusy && "opacity-50")}>
        {range(USER_CODE_LENGTH).map((index) => (
          <View
            key={index}
            className="size-4 rounded-full border-2 border-accent"
            style={{
              backgroundColor: isBusy || index < userCode.length ? colors.accent : colors.transparent,
            }}
          />
        ))}
      </View>
      <TextInput
        aria-label="User code"
        accessibilityHint={prompt}
        value={userCode}
        onChangeText={(text) => onChange(extractUserCode(text))}
        autoFocus
        secureTextEntry
        inputMode="numeric"
        autoComplete="off"
        textContentType="none"
        importantForAutofill="no"
        autoCorrect={false}
        spellCheck={false}
        contextMenuHidden
        caretHidden
        style={[
          StyleSheet.absoluteFill,
          { opacity: INPUT_OPACITY, color: colors.transparent, outlineStyle: "solid", outlineWidth: 0 },
        ]}
      />
    </View>
  );
}
