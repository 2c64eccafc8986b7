import type { LoadContext } from "@/lib/controller/loading/LoadContext";
import type { Loader } from "@/lib/controller/loading/Loader";
import type { AreaMode, AreaStatus } from "@/lib/domain/security/area";
import { COMMAND_TIMEOUT_MS, type CommandOutcome } from "./commandOutcome";
import type { CommandRunner } from "./CommandRunner";

export type SecurityOutcome = CommandOutcome | "codeNotAccepted";

export interface AreaModeRequest {
  areaNumber: number;
  mode: AreaMode;
  userCode: string;
  /** Zones to bypass before the mode is set. */
  bypassZoneNumbers: number[];
}

export interface AreaModeResult {
  outcome: SecurityOutcome;
  /** The zone whose bypass failed. The mode command was not sent. */
  failedBypassZoneNumber?: number;
  /** Zones that this failed attempt may have left bypassed. */
  unrestoredZoneNumbers: number[];
}

export interface ZoneBypassRequest {
  zoneNumber: number;
  isBypassed: boolean;
  userCode: string;
}

/** The only source of security commands. Each one follows the controller's validation of the user's code. */
export class SecurityActions {
  constructor(
    private readonly context: LoadContext,
    private readonly runner: CommandRunner,
    private readonly loader: Loader,
  ) {}

  setAreaMode(request: AreaModeRequest): Promise<AreaModeResult> {
    return this.validateAndSetAreaMode(request).finally(this.loader.pause());
  }

  setZoneBypass(request: ZoneBypassRequest): Promise<SecurityOutcome> {
    return this.validateAndSetZoneBypass(request).finally(this.loader.pause());
  }

  private async validateAndSetZoneBypass({
    zoneNumber,
    isBypassed,
    userCode,
  }: ZoneBypassRequest): Promise<SecurityOutcome> {
    const zone = this.context.cache.tables.zone.getEntity(zoneNumber);
    if (zone === undefined) throw new RangeError(`zoneNumber=${zoneNumber}; expected a listed zone`);

    const deadlineAt = Date.now() + COMMAND_TIMEOUT_MS;
    const codeNumber = await this.runner.validateUserCode(zone.areaNumber, userCode, deadlineAt);
    if (typeof codeNumber !== "number") return codeNumber ?? "codeNotAccepted";
    return this.runner.send(
      { type: "setZoneBypass", number: zoneNumber, value: isBypassed, codeNumber },
      { deadlineAt },
    );
  }

  private async validateAndSetAreaMode(request: AreaModeRequest): Promise<AreaModeResult> {
    const { areaNumber, mode, userCode } = request;
    const deadlineAt = Date.now() + COMMAND_TIMEOUT_MS;
    const codeNumber = await this.runner.validateUserCode(areaNumber, userCode, deadlineAt);
    if (typeof codeNumber !== "number") {
      return { outcome: codeNumber ?? "codeNotAccepted", unrestoredZoneNumbers: [] };
    }

    // Restoring an open zone can set off the alarm once someone else has armed the area.
    const initialMode = this.getAreaMode(areaNumber);
    const canRestore = (): boolean => this.getAreaMode(areaNumber) === initialMode;

    // A zone that someone else has bypassed is not this attempt's to restore.
    const zoneNumbers = request.bypassZoneNumbers.filter((number) => !this.isZoneBypassed(number));
    for (const [index, number] of zoneNumbers.entries()) {
      const outcome = await this.runner.send({ type: "setZoneBypass", number, value: true, codeNumber });
      if (outcome !== "confirmed") {
        const unrestoredZoneNumbers = await this.restoreZones(
          zoneNumbers.slice(0, index + 1),
          codeNumber,
          canRestore,
        );
        return { outcome, failedBypassZoneNumber: number, unrestoredZoneNumbers };
      }
    }

    // Like a batch, each bypass has had its own time limit, and so does the command after them.
    const outcome = await this.runner.send(
      { type: "setAreaMode", number: areaNumber, value: mode, codeNumber },
      zoneNumbers.length === 0 ? { deadlineAt } : {},
    );
    if (outcome === "refused" || outcome === "notApplied") {
      return { outcome, unrestoredZoneNumbers: await this.restoreZones(zoneNumbers, codeNumber, canRestore) };
    }
    // After any other failure the area may be armed, and restoring an open zone would set off the alarm.
    return { outcome, unrestoredZoneNumbers: outcome === "confirmed" ? [] : zoneNumbers };
  }

  /** Resolves with the zones that could not be restored. */
  private async restoreZones(
    zoneNumbers: number[],
    codeNumber: number,
    canRestore: () => boolean,
  ): Promise<number[]> {
    const unrestoredZoneNumbers: number[] = [];
    for (const [index, number] of zoneNumbers.entries()) {
      if (!canRestore()) return [...unrestoredZoneNumbers, ...zoneNumbers.slice(index)];
      const outcome = await this.runner.send({ type: "setZoneBypass", number, value: false, codeNumber });
      const isRestored = outcome === "confirmed" || (outcome === "refused" && !this.isZoneBypassed(number));
      if (!isRestored) unrestoredZoneNumbers.push(number);
    }
    return unrestoredZoneNumbers;
  }

  private getAreaMode(number: number): AreaStatus["mode"] | undefined {
    return this.context.cache.tables.area.getStatus(number)?.mode;
  }

  private isZoneBypassed(number: number): boolean {
    return this.context.cache.tables.zone.getStatus(number)?.status === "bypassed";
  }
}
