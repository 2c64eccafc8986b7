import type { AreaModeRequest } from "@/lib/controller/commands/SecurityActions";
import type { ControllerSession } from "@/lib/controller/ControllerSession";
import { getAreaLabel } from "@/lib/domain/security/areaSummary";
import { describeAreaFailure, isDeclined } from "./securityFailureText";
import { selectFamily } from "./securitySelectors";
import type { AttemptResult } from "./useCodeAttempt";

/** Sets the area's mode and describes the result. A declined arming is explained from a fresh read of the zones. */
export async function requestAreaMode(
  session: ControllerSession,
  request: AreaModeRequest,
): Promise<AttemptResult> {
  const { areaNumber, mode, bypassZoneNumbers } = request;
  const { outcome, ...result } = await session.setAreaMode(request);
  if (outcome === "superseded") return null;
  if (outcome === "confirmed") {
    const area = session.store.getState().collections.area.byNumber[areaNumber];
    return area === undefined ? null : { successMessage: `${area.name}: ${getAreaLabel(area)}` };
  }

  const isArming = mode !== "off" && selectFamily(session.store.getState()) === "omni";
  const areZonesFresh = isArming && isDeclined(outcome) && (await session.refreshZones());
  const failure = { ...result, outcome, areaNumber, mode, bypassZoneNumbers, areZonesFresh };
  return { failure: describeAreaFailure(failure, session.store.getState()) };
}
