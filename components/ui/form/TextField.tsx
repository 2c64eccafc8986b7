import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/controls/IconButton";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { ThemedTextInput, type ThemedTextInputProps } from "./ThemedTextInput";

export interface TextFieldProps extends ThemedTextInputProps, FieldFrameProps {
  /** Masks the text and adds a button that reveals it. */
  isSecure?: boolean;
}

export function TextField({
  label,
  errorMessage,
  hint,
  isSecure = false,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderClassName = isFocused ? "border-accent" : "border-outline";
  return (
    <FieldFrame label={label} errorMessage={errorMessage} hint={hint} className={className}>
      <View
        className={clsx(
          "min-h-control flex-row items-center rounded-full border-2 pl-[18px]",
          isSecure ? "pr-1.5" : "pr-[18px]",
          errorMessage ? "border-error" : validBorderClassName,
        )}
      >
        <ThemedTextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          autoCapitalize={isSecure ? "none" : undefined}
          secureTextEntry={isSecure && !isRevealed}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {isSecure && (
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={`${isRevealed ? "Hide" : "Show"} ${label.toLowerCase()}`}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
