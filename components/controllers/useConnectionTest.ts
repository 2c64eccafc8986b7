import { useEffect, useRef, useState } from "react";
import type { ConnectionTarget } from "@/lib/controller/connectionTarget";
import { testConnection, type ConnectionTestResult } from "@/lib/controller/testConnection";
import { useAppStores, useServices } from "@/lib/stores/hooks";

interface ConnectionTest {
  isRunning: boolean;
  result: ConnectionTestResult | null;
  start(target: ConnectionTarget): Promise<void>;
  /** Cancels a running test and clears the result. */
  reset(): void;
}

/** Leaving the screen or the foreground cancels a running test. */
export function useConnectionTest(): ConnectionTest {
  const { createControllerLink, crashReporter } = useServices();
  const { activity } = useAppStores();
  const abortControllerRef = useRef<AbortController>(null);
  const [state, setState] = useState<ConnectionTestResult | "running" | null>(null);

  useEffect(() => {
    const unsubscribe = activity.subscribe(({ isActive }) => {
      if (isActive) return;
      abortControllerRef.current?.abort();
      setState((current) => (current === "running" ? null : current));
    });
    return () => {
      unsubscribe();
      abortControllerRef.current?.abort();
    };
  }, [activity]);

  async function start(target: ConnectionTarget): Promise<void> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setState("running");
    const result = await testConnection(createControllerLink, target, signal).catch((error: unknown) => {
      crashReporter.reportError(error);
      return { errorCode: "connectionLost" } as const;
    });
    if (!signal.aborted) setState(result);
  }

  function reset(): void {
    abortControllerRef.current?.abort();
    setState(null);
  }

  return { isRunning: state === "running", result: state === "running" ? null : state, start, reset };
}
