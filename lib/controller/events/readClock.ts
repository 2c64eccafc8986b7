import type { LoadContext } from "../loading/LoadContext";
import type { LoadTask } from "../loading/LoadScheduler";

export async function* readClock({ link, store }: LoadContext): LoadTask {
  yield;
  const time = await link.requestClock();
  store.setState({ clock: { time, readAt: Date.now() } });
}
