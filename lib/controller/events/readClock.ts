import { hasErrorCode } from "@/lib/controller/ControllerError";
import type { LoadContext } from "@/lib/controller/loading/LoadContext";
import type { LoadTask } from "@/lib/controller/loading/LoadScheduler";

export async function* readClock({ link, store }: LoadContext): LoadTask {
  yield;
  try {
    const time = await link.requestClock();
    store.setState({ clock: { time, readAt: Date.now(), isRefused: false } });
  } catch (error) {
    if (!hasErrorCode(error, "requestRefused")) throw error;
    store.setState({ clock: { time: null, readAt: Date.now(), isRefused: true } });
  }
}
