import { createContext } from "react";

/** False inside a tab or drawer route that is not selected. Its subscriptions and timers pause, so it does not render. */
export const IsVisibleContext = createContext(true);
