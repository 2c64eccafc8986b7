import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/controls/Button";
import { InlineNotice } from "@/components/ui/InlineNotice";
import { USER_CODE_LENGTH } from "@/lib/domain/security/userCode";
import { useIsAppActive } from "@/lib/stores/hooks";
import { useIsConnected } from "@/lib/stores/sessionHooks";
import { CodeField } from "./CodeField";
import type { AttemptResult, CodeAttempt } from "./useCodeAttempt";

interface CodeFormProps {
  attempt: CodeAttempt;
  prompt?: string;
  /** Without a button, the last digit submits the code. */
  button?: { label: string; isDisabled?: boolean };
  onSubmit(userCode: string): Promise<AttemptResult>;
}

/** The only holder of a typed user code. Leaving the foreground discards it. */
export function CodeForm(props: CodeFormProps): ReactNode {
  return useIsAppActive() ? <ActiveCodeForm {...props} /> : null;
}

function ActiveCodeForm({
  attempt,
  prompt = "Enter your 4-digit code",
  button,
  onSubmit,
}: CodeFormProps): ReactNode {
  const [userCode, setUserCode] = useState("");
  const isConnected = useIsConnected();

  const submitCode = (completeCode: string): void => {
    setUserCode("");
    void attempt.run(() => onSubmit(completeCode));
  };
  const handleChange = (typedCode: string): void => {
    if (attempt.isBusy) return;
    if (button === undefined && typedCode.length === USER_CODE_LENGTH) submitCode(typedCode);
    else setUserCode(typedCode);
  };

  return (
    <>
      {attempt.failure !== null && <InlineNotice tone="error" {...attempt.failure} />}
      {!isConnected && attempt.failure === null && (
        <InlineNotice tone="warning" icon="lan-disconnect" title="The controller is offline" />
      )}
      <CodeField prompt={prompt} userCode={userCode} isBusy={attempt.isBusy} onChange={handleChange} />
      {button && (
        <Button
          label={button.label}
          isBusy={attempt.isBusy}
          isDisabled={
            !attempt.isBusy && (button.isDisabled || !isConnected || userCode.length < USER_CODE_LENGTH)
          }
          onPress={() => submitCode(userCode)}
        />
      )}
    </>
  );
}
