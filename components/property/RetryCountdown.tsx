import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useCurrentTime } from "@/components/ui/hooks/useCurrentTime";
import type { Connection } from "@/lib/controller/sessionState";

function getRetryText({ status, nextRetryAt }: Connection, nowMs: number): string | null {
  if (status === "connecting") return "Trying again…";
  if (nextRetryAt === null) return null;
  return `Next try in ${Math.max(1, Math.round((nextRetryAt - nowMs) / 1_000))} s`;
}

export function RetryCountdown({
  connection,
  ...textProps
}: TextProps & { connection: Connection }): ReactNode {
  const text = getRetryText(connection, useCurrentTime(250));
  if (text === null) return null;
  return (
    <AppText variant="caption" color="muted" {...textProps}>
      {text}
    </AppText>
  );
}
