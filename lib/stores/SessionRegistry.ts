import { isEqual } from "es-toolkit/predicate/isEqual";
import { createStore, type StoreApi } from "zustand/vanilla";
import { getConnectionTarget, type ConnectionTarget } from "@/lib/controller/connectionTarget";
import { isPermanentError } from "@/lib/controller/ControllerError";
import { ControllerSession } from "@/lib/controller/ControllerSession";
import type { ControllerProfile } from "@/lib/domain/profile/profile";
import type { Services } from "@/services/Services";
import type { ActivityState } from "./activityStore";
import type { ProfileState } from "./profileStore";
import { recordConnectionResult } from "./recordConnectionResult";

interface SessionEntry {
  session: ControllerSession;
  target: ConnectionTarget;
}

export interface SessionRegistryState {
  /** The property on screen. Only its session connects, and only while the app is active. */
  openProfileId: string | null;
  /** The sessions of the properties opened since launch. A profile without a key has none. */
  entriesByProfileId: Partial<Record<string, SessionEntry>>;
}

export class SessionRegistry {
  readonly store = createStore<SessionRegistryState>(() => ({ openProfileId: null, entriesByProfileId: {} }));

  constructor(
    private readonly services: Pick<Services, "createControllerLink" | "crashReporter">,
    private readonly profiles: StoreApi<ProfileState>,
    private readonly activity: StoreApi<ActivityState>,
  ) {
    profiles.subscribe(() => this.handleProfilesChange());
    activity.subscribe((state, previous) => {
      if (state.isActive !== previous.isActive) this.handleActivityChange();
    });
  }

  private get openSession(): ControllerSession | undefined {
    const { openProfileId, entriesByProfileId } = this.store.getState();
    return openProfileId === null ? undefined : entriesByProfileId[openProfileId]?.session;
  }

  openProperty(profileId: string): void {
    this.openSession?.disconnect();
    this.store.setState({ openProfileId: profileId });
    this.updateOpenSession();
    if (this.activity.getState().isActive) this.openSession?.connect();
  }

  closeProperty(profileId: string): void {
    if (this.store.getState().openProfileId !== profileId) return;
    this.openSession?.disconnect();
    this.store.setState({ openProfileId: null });
  }

  private handleActivityChange(): void {
    const session = this.openSession;
    if (!this.activity.getState().isActive) return session?.disconnect();
    if (session && !isPermanentError(session.store.getState().connection.errorCode)) session.connect();
  }

  /** After a change of address or key, the names in memory may be those of another controller. */
  private handleProfilesChange(): void {
    const previousSession = this.openSession;
    const entries = Object.entries(this.store.getState().entriesByProfileId);
    const validEntries = entries.filter(([profileId, entry]) =>
      isEqual(entry?.target, this.getTarget(profileId)),
    );
    if (validEntries.length < entries.length) {
      this.store.setState({ entriesByProfileId: Object.fromEntries(validEntries) });
    }

    this.updateOpenSession();
    if (this.openSession === previousSession) return;
    previousSession?.disconnect();
    this.handleActivityChange();
  }

  private updateOpenSession(): void {
    const { openProfileId, entriesByProfileId } = this.store.getState();
    const profile = this.getProfile(openProfileId);
    const target = profile && this.getTarget(profile.id);
    if (!profile || !target) return;

    if (this.openSession === undefined) {
      const entry = { session: this.createSession(profile.id, target), target };
      this.store.setState({ entriesByProfileId: { ...entriesByProfileId, [profile.id]: entry } });
    }
    this.openSession?.setFavorites(profile.favorites.filter((favorite) => favorite.objectType !== "camera"));
  }

  private createSession(profileId: string, target: ConnectionTarget): ControllerSession {
    const session = new ControllerSession({
      createLink: this.services.createControllerLink,
      target,
      reportError: (error) => this.services.crashReporter.reportError(error),
    });
    session.store.subscribe(({ connection, systemInformation }, previous) => {
      if (previous.connection.status !== "connecting") return;
      if (connection.status === "connected")
        void recordConnectionResult(this.profiles, profileId, systemInformation);
      if (connection.status === "failed") void recordConnectionResult(this.profiles, profileId, null);
    });
    return session;
  }

  private getProfile(profileId: string | null): ControllerProfile | undefined {
    return this.profiles.getState().profiles.find(({ id }) => id === profileId);
  }

  private getTarget(profileId: string): ConnectionTarget | null {
    const profile = this.getProfile(profileId);
    return profile ? getConnectionTarget(profile, this.profiles.getState().profiles) : null;
  }
}
