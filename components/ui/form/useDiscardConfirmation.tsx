import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import { ConfirmationSheet } from "@/components/ui/sheet/ConfirmationSheet";

interface DiscardConfirmation {
  /** The form must render this element. */
  discardSheet: ReactNode;
  /** Goes back without asking, for use after a save or a deletion. */
  leaveForm(): void;
}

/** While `hasUnsavedInput` is true, asks before any back navigation removes the screen. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // React Navigation does not block an intercepted action a second time when it is dispatched again.
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    discardSheet: (
      <ConfirmationSheet
        isOpen={blockedAction !== null}
        title="Discard changes?"
        message="What you entered has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
    leaveForm: () => {
      isLeavingRef.current = true;
      navigation.goBack();
    },
  };
}
