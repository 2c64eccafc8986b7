import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/controls/Button";
import { Sheet } from "./Sheet";

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  children,
  ...sheetProps
}: PropsWithChildren<ConfirmationSheetProps>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      {message !== undefined && (
        <AppText variant="paragraph" color="muted">
          {message}
        </AppText>
      )}
      {children}
      <View className="gap-2.5 pt-2">
        <Button
          label={confirmLabel}
          variant={isDestructive ? "destructive" : "primary"}
          isDisabled={isConfirmDisabled}
          onPress={() => {
            sheetProps.onClose();
            onConfirm();
          }}
        />
        <Button label={cancelLabel} variant="tonal" onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}
