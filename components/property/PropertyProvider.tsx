import { createContext, use, type ReactNode } from "react";
import { useStore } from "zustand";
import type { ControllerProfile } from "@/lib/domain/profile/profile";
import { useAppStores, useProfile } from "@/lib/stores/hooks";
import { SessionContext } from "@/lib/stores/sessionHooks";

const ProfileContext = createContext<ControllerProfile | null>(null);

interface PropertyProviderProps {
  profileId: string;
  /** Shown while the property has no session: before it is opened, or when it has no key. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Gives `children` one property's profile and session. Another `profileId` mounts them anew. */
export function PropertyProvider({ profileId, fallback, children }: PropertyProviderProps): ReactNode {
  const profile = useProfile(profileId);
  const session = useStore(
    useAppStores().sessions.store,
    (state) => state.entriesByProfileId[profileId]?.session,
  );
  if (profile === undefined || session === undefined) return fallback;

  return (
    <ProfileContext key={profileId} value={profile}>
      <SessionContext value={session}>{children}</SessionContext>
    </ProfileContext>
  );
}

export function useCurrentProfile(): ControllerProfile {
  const profile = use(ProfileContext);
  if (profile === null)
    throw new Error("ProfileContext is null; expected a PropertyProvider above this component");
  return profile;
}
