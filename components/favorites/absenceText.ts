import type { SessionState } from "@/lib/controller/sessionState";
import type { ControllerFavorite } from "@/lib/domain/profile/favorites";

/** Why the session has no object for a favorite of `objectType`. Null while it may still load. */
export function getAbsenceText(
  { collections, connection }: SessionState,
  objectType: ControllerFavorite["objectType"],
): string | null {
  const { loadState } = collections[objectType];
  if (loadState === "complete") return "No longer on the controller";
  if (loadState === "refused") return "Unavailable";
  return connection.errorCode === null ? null : "Offline";
}
