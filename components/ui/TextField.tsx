import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { ThemedTextInput, type ThemedTextInputProps } from "./ThemedTextInput";

export interface TextFieldProps extends ThemedTextInputProps {
  label: string;
  errorMessage?: string;
  /** Shown below the input while there is no `errorMessage`. */
  hint?: string;
  /** Masks the text and adds a button that reveals it. */
  isSecure?: boolean;
  className?: string;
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
    <View className={clsx("gap-1", className)}>
      <AppText variant="caption" weight="semibold" color="muted" className="px-5">
        {label}
      </AppText>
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
      {errorMessage ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          weight="medium"
          color="error"
          className="px-5"
        >
          {errorMessage}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="muted" className="px-5">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}
