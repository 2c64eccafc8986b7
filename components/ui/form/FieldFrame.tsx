import { clsx } from "clsx";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";

export interface FieldFrameProps {
  label: string;
  errorMessage?: string;
  /** Shown below the input while there is no `errorMessage`. */
  hint?: string;
  className?: string;
}

/** The label above a form's input, and the error or hint below it. */
export function FieldFrame({
  label,
  errorMessage,
  hint,
  className,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  return (
    <View className={clsx("gap-1", className)}>
      <AppText variant="caption" weight="semibold" color="muted" className="px-5">
        {label}
      </AppText>
      {children}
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
