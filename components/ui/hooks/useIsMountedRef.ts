import { useLayoutEffect, useRef, type RefObject } from "react";

/** For work that outlives its component and reports its result differently after the unmount. */
export function useIsMountedRef(): RefObject<boolean> {
  const isMountedRef = useRef(false);
  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return isMountedRef;
}
