import { createContext, use } from "react";

export const ProfileIdContext = createContext<string | null>(null);

/** Returns the profile of the property whose tabs contain the caller. */
export function useProfileId(): string {
  const profileId = use(ProfileIdContext);
  if (profileId === null) throw new Error("ProfileIdContext is null; expected a PropertyScreen ancestor");
  return profileId;
}
