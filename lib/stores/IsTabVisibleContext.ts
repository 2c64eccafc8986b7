import { createContext } from "react";

/** False inside a tab that is not selected. Its subscriptions and timers rest, so it does not render. */
export const IsTabVisibleContext = createContext(true);
