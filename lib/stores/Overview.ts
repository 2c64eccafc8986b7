import { pickBy } from "es-toolkit/object/pickBy";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { createStore, type StoreApi } from "zustand/vanilla";
import { getConnectionTarget, type ConnectionTarget } from "@/lib/controller/connectionTarget";
import { ControllerError, isPermanentError } from "@/lib/controller/ControllerError";
import { checkProperty } from "@/lib/controller/overview/checkProperty";
import { createLoginLimiter } from "@/lib/controller/overview/createLoginLimiter";
import {
  getResultAgeMs,
  getSessionStatus,
  type OverviewResult,
} from "@/lib/controller/overview/overviewResult";
import type { SessionState } from "@/lib/controller/sessionState";
import type { ControllerProfile } from "@/lib/domain/profile/profile";
import type { SystemInformation } from "@/lib/domain/system/system";
import type { Services } from "@/services/Services";
import type { ActivityState } from "./activityStore";
import type { ProfileState } from "./profileStore";
import { recordConnectionResult } from "./recordConnectionResult";
import type { SessionRegistryState } from "./SessionRegistry";

// Android has 32 threads for all connects (patches/), and these 22 leave enough for the open property.
// Addresses that are likely to be silent have their own queues, so that their timeouts delay no other check.
const MAIN_LOGIN_CONCURRENCY = 12;
const RETRY_LOGIN_CONCURRENCY = 6;
const HOME_LOGIN_CONCURRENCY = 4;

const TARGET_FIELDS = ["id", "host", "port", "keyHex", "homeAddress"] as const;

export interface OverviewEntry {
  target: ConnectionTarget;
  result: OverviewResult | null;
  /** "live" while the open property's session keeps `result` current. */
  state: "idle" | "checking" | "live";
}

export interface OverviewState {
  entriesByProfileId: Partial<Record<string, OverviewEntry>>;
}

/** False for the update that each check makes to its profile. */
function haveTargetsChanged(profiles: ControllerProfile[], previousProfiles: ControllerProfile[]): boolean {
  return (
    profiles.length !== previousProfiles.length ||
    profiles.some((profile, index) =>
      TARGET_FIELDS.some((field) => profile[field] !== previousProfiles[index]?.[field]),
    )
  );
}

/** The last known status of each property, from a short check or from its session. It is never stored. */
export class Overview {
  readonly store = createStore<OverviewState>(() => ({ entriesByProfileId: {} }));
  private readonly checksByProfileId = new Map<string, AbortController>();
  private readonly mainLimiter = createLoginLimiter(MAIN_LOGIN_CONCURRENCY);
  private readonly retryLimiter = createLoginLimiter(RETRY_LOGIN_CONCURRENCY);
  private readonly homeLimiter = createLoginLimiter(HOME_LOGIN_CONCURRENCY);
  private unsubscribeFromSession: (() => void) | undefined;

  constructor(
    private readonly services: Pick<Services, "createControllerLink" | "crashReporter">,
    private readonly profiles: StoreApi<ProfileState>,
    private readonly activity: StoreApi<ActivityState>,
    private readonly sessions: StoreApi<SessionRegistryState>,
  ) {
    profiles.subscribe((state, previous) => {
      if (haveTargetsChanged(state.profiles, previous.profiles)) this.removeInvalidEntries();
    });
    sessions.subscribe(() => this.subscribeToOpenSession());
    activity.subscribe(({ isActive }) => {
      if (!isActive) [...this.checksByProfileId.keys()].forEach((profileId) => this.cancelCheck(profileId));
    });
  }

  /** Checks each controller that has connected before, unless its result is complete and under `maxAgeMs` old. */
  refresh(maxAgeMs = 0): void {
    if (!this.activity.getState().isActive) return;
    const { profiles } = this.profiles.getState();
    for (const profile of profiles) {
      const target = getConnectionTarget(profile, profiles);
      if (target !== null && this.needsCheck(profile, maxAgeMs)) void this.runCheck(profile, target);
    }
  }

  private needsCheck({ id, lastConnectedAt }: ControllerProfile, maxAgeMs: number): boolean {
    const isOpen = this.sessions.getState().openProfileId === id;
    if (lastConnectedAt === null || isOpen || this.checksByProfileId.has(id)) return false;

    const result = this.getEntry(id)?.result;
    if (!result) return true;
    if (isPermanentError(result.errorCode)) return false;
    return result.status?.troubles === null || getResultAgeMs(result, Date.now()) >= maxAgeMs;
  }

  private async runCheck({ id, lastState }: ControllerProfile, target: ConnectionTarget): Promise<void> {
    const check = new AbortController();
    this.checksByProfileId.set(id, check);
    this.updateEntry(id, target, { state: "checking" });

    const finishCheck = (result: OverviewResult, systemInformation: SystemInformation | null): void => {
      if (check.signal.aborted) return;
      this.checksByProfileId.delete(id);
      this.updateEntry(id, target, { state: "idle", result });
      void recordConnectionResult(this.profiles, id, systemInformation);
    };
    try {
      const { status, systemInformation } = await checkProperty(
        this.services.createControllerLink,
        target,
        check.signal,
        {
          address: lastState === "failed" ? this.retryLimiter : this.mainLimiter,
          homeAddress: this.homeLimiter,
        },
      );
      finishCheck({ checkedAt: Date.now(), status, errorCode: null }, systemInformation);
    } catch (error) {
      const isExpected = error instanceof ControllerError;
      if (!isExpected) this.services.crashReporter.reportError(error);
      const errorCode = isExpected ? error.code : "connectionLost";
      finishCheck({ checkedAt: Date.now(), status: null, errorCode }, null);
    }
  }

  private cancelCheck(profileId: string): void {
    const check = this.checksByProfileId.get(profileId);
    const entry = this.getEntry(profileId);
    if (!check || !entry) return;
    check.abort();
    this.checksByProfileId.delete(profileId);
    this.updateEntry(profileId, entry.target, { state: "idle" });
  }

  /** Runs before the session connects, because a controller may allow only one session. */
  private subscribeToOpenSession(): void {
    this.unsubscribeFromSession?.();
    const { openProfileId, entriesByProfileId } = this.sessions.getState();
    if (openProfileId === null) return;

    this.cancelCheck(openProfileId);
    this.removeInvalidEntries();
    const entry = entriesByProfileId[openProfileId];
    this.unsubscribeFromSession = entry?.session.store.subscribe((state) =>
      this.applySessionState(openProfileId, entry.target, state),
    );
  }

  private applySessionState(profileId: string, target: ConnectionTarget, sessionState: SessionState): void {
    const { connection, collections } = sessionState;
    const status = getSessionStatus(sessionState);
    const { result = null, state } = this.getEntry(profileId) ?? {};

    if (status !== null) {
      if (state === "live" && isEqual(status, result?.status)) return;
      const liveResult = { checkedAt: Date.now(), status, errorCode: null };
      this.updateEntry(profileId, target, { state: "live", result: liveResult });
    } else if (connection.status === "failed" && connection.errorCode !== null) {
      const failure = { checkedAt: Date.now(), status, errorCode: connection.errorCode };
      this.updateEntry(profileId, target, { state: "idle", result: failure });
    } else if (connection.status === "closed" || state === "live") {
      const checkedAt = state === "live" ? collections.area.lastCurrentAt : null;
      const finalResult = result && { ...result, checkedAt: checkedAt ?? result.checkedAt };
      this.updateEntry(profileId, target, { state: "idle", result: finalResult });
    } else if (connection.status === "connecting") {
      this.updateEntry(profileId, target, { state: "checking" });
    }
  }

  /** After a change of address or key, a result may be that of another controller. */
  private removeInvalidEntries(): void {
    const { profiles } = this.profiles.getState();
    const validIds = new Set<string>();
    for (const profile of profiles) {
      const entry = this.getEntry(profile.id);
      if (entry && isEqual(entry.target, getConnectionTarget(profile, profiles))) validIds.add(profile.id);
    }

    const invalidIds = Object.keys(this.store.getState().entriesByProfileId).filter(
      (id) => !validIds.has(id),
    );
    if (invalidIds.length === 0) return;
    invalidIds.forEach((profileId) => this.cancelCheck(profileId));
    this.store.setState(({ entriesByProfileId }) => ({
      entriesByProfileId: pickBy(entriesByProfileId, (_, profileId) => validIds.has(profileId)),
    }));
  }

  private getEntry(profileId: string): OverviewEntry | undefined {
    return this.store.getState().entriesByProfileId[profileId];
  }

  private updateEntry(
    profileId: string,
    target: ConnectionTarget,
    changes: Pick<OverviewEntry, "state"> & Partial<OverviewEntry>,
  ): void {
    const entry = { result: null, ...this.getEntry(profileId), target, ...changes };
    this.store.setState(({ entriesByProfileId }) => ({
      entriesByProfileId: { ...entriesByProfileId, [profileId]: entry },
    }));
  }
}
