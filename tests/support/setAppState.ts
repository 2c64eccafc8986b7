import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

/** Delivers `status` to the listeners that React Native's Jest mock has recorded and that were not removed. */
export async function setAppState(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    calls.forEach(([type, listener], index) => {
      const isRemoved = results[index].value.remove.mock.calls.length > 0;
      if (type === "change" && !isRemoved) listener(status);
    });
  });
}
