import { isEqual } from "es-toolkit/predicate/isEqual";
import { useRef } from "react";

/** Like zustand's `useShallow`, for a selector that builds nested plain data. */
export function useDeepEqual<State, Selection>(
  selector: (state: State) => Selection,
): (state: State) => Selection {
  const previousRef = useRef<Selection>(undefined);
  return (state) => {
    const selection = selector(state);
    if (previousRef.current === undefined || !isEqual(previousRef.current, selection)) {
      previousRef.current = selection;
    }
    return previousRef.current;
  };
}
