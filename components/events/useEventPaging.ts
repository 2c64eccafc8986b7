import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSession, useSessionState } from "@/lib/stores/sessionHooks";

const MIN_ROW_HEIGHT = 60;

/**
 * Reads older records until `matchCount` rows fill the screen or the log ends.
 * The returned function asks for one more screen of rows.
 */
export function useEventPaging(matchCount: number): () => void {
  const session = useSession();
  const rowsPerScreen = Math.ceil(useWindowDimensions().height / MIN_ROW_HEIGHT);
  const [requestedRowCount, setRequestedRowCount] = useState(rowsPerScreen);
  const recordCount = useSessionState((state) => state.eventLog.events.length);
  const canLoadOlder = useSessionState(
    ({ connection, eventLog }) =>
      connection.status === "connected" && !eventLog.isLoading && !eventLog.isComplete && !eventLog.isRefused,
  );
  const needsRows = matchCount < requestedRowCount;

  // A whole page can arrive between two renders, and then only `recordCount` changes.
  useEffect(() => {
    if (canLoadOlder && needsRows) session.loadOlderEvents();
  }, [session, canLoadOlder, needsRows, recordCount]);

  return () => setRequestedRowCount(matchCount + rowsPerScreen);
}
