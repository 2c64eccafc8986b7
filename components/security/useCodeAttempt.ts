import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useShowPropertyToast } from "@/components/property/useShowPropertyToast";
import { playHaptic } from "@/components/ui/haptics";
import { useIsMountedRef } from "@/components/ui/hooks/useIsMountedRef";
import type { FailureText } from "./securityFailureText";

/** Null when a newer command has replaced the attempt and reports the result itself. */
export type AttemptResult = { successMessage: string } | { failure: FailureText } | null;

export interface CodeAttempt {
  isBusy: boolean;
  failure: FailureText | null;
  run(action: () => Promise<AttemptResult>): Promise<void>;
}

/**
 * Runs the command of a sheet that asks for a user code. The caller must be mounted exactly while its sheet
 * is open: a result closes the sheet or appears in it, and a result after the unmount becomes a toast.
 */
export function useCodeAttempt(onClose: () => void): CodeAttempt {
  const showToast = useShowPropertyToast();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<FailureText | null>(null);
  const isOpenRef = useIsMountedRef();

  const reportSuccess = (message: string): void => {
    playHaptic("success");
    if (!isOpenRef.current) return showToast("success", message);
    AccessibilityInfo.announceForAccessibility(message);
    onClose();
  };

  const reportFailure = (failureText: FailureText): void => {
    const message = `${failureText.title}. ${failureText.message}`;
    if (!isOpenRef.current) return showToast("error", message);
    playHaptic("error");
    AccessibilityInfo.announceForAccessibility(message);
    setFailure(failureText);
  };

  const run: CodeAttempt["run"] = async (action) => {
    setFailure(null);
    setIsBusy(true);
    const result = await action().finally(() => setIsBusy(false));
    if (result === null) return;
    if ("failure" in result) reportFailure(result.failure);
    else reportSuccess(result.successMessage);
  };

  return { isBusy, failure, run };
}
