import { throttle } from "es-toolkit/function/throttle";
import type { StatusUpdate } from "@/lib/controller/ControllerLink";
import type { Collections } from "@/lib/controller/sessionState";
import type { ObjectType } from "@/lib/domain/system/controllerObjects";
import type { StatusOf } from "./entityRules";
import { ObjectTable } from "./ObjectTable";

// The first change is published at once; a burst then causes at most 20 renders a second.
const PUBLISH_INTERVAL_MS = 50;

export type ObjectTables = { [Type in ObjectType]: ObjectTable<Type> };

/** The names and statuses of one controller. It outlives each connection and is never stored. */
export class ObjectCache {
  readonly tables: ObjectTables;
  private readonly statusListeners = new Set<(update: StatusUpdate) => void>();
  private readonly schedulePublish = throttle(() => this.publish(), PUBLISH_INTERVAL_MS);
  private isConnected = false;

  constructor(private readonly onPublish: (collections: Collections) => void) {
    const createTable = <Type extends ObjectType>(objectType: Type): ObjectTable<Type> =>
      new ObjectTable(objectType, this.schedulePublish);

    this.tables = {
      area: createTable("area"),
      zone: createTable("zone"),
      unit: createTable("unit"),
      thermostat: createTable("thermostat"),
      sensor: createTable("sensor"),
      accessPoint: createTable("accessPoint"),
      audioZone: createTable("audioZone"),
      audioSource: createTable("audioSource"),
      scene: createTable("scene"),
      user: createTable("user"),
      message: createTable("message"),
    };
  }

  applyStatusUpdate(update: StatusUpdate): void {
    this.storeStatuses(update.objectType, update.statuses, update.isUnsolicited);
    this.statusListeners.forEach((listener) => listener(update));
  }

  /** `listener` runs after the update is stored. Returns the unsubscribe function. */
  subscribeToStatus(listener: (update: StatusUpdate) => void): () => void {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  }

  /** A table that shows statuses from an earlier connection becomes current only after its refresh. */
  markConnected(): void {
    this.isConnected = true;
    Object.values(this.tables).forEach((table) => table.setFlags({ isCurrent: !table.hasVisibleStatus }));
    this.publish();
  }

  /** Does nothing once the connection has ended, which can happen between a reply and its task's next step. */
  markCurrent(objectType: ObjectType): void {
    if (this.isConnected) this.tables[objectType].setFlags({ isCurrent: true });
  }

  markDisconnected(lastContactAt: number | null): void {
    this.isConnected = false;
    Object.values(this.tables).forEach((table) => table.markOutdated(lastContactAt));
    this.schedulePublish.cancel();
    this.publish();
  }

  /** Publishes the changes so far without waiting for the interval. */
  publish(): void {
    this.onPublish(this.getCollections());
  }

  getCollections(): Collections {
    const { tables } = this;
    return {
      area: tables.area.getSnapshot(),
      zone: tables.zone.getSnapshot(),
      unit: tables.unit.getSnapshot(),
      thermostat: tables.thermostat.getSnapshot(),
      sensor: tables.sensor.getSnapshot(),
      accessPoint: tables.accessPoint.getSnapshot(),
      audioZone: tables.audioZone.getSnapshot(),
      audioSource: tables.audioSource.getSnapshot(),
      scene: tables.scene.getSnapshot(),
    };
  }

  private storeStatuses<Type extends ObjectType>(
    objectType: Type,
    statuses: StatusOf<Type>[],
    isUnsolicited: boolean,
  ): void {
    const table: ObjectTable<Type> = this.tables[objectType];
    statuses.forEach((status) => table.setStatus(status, isUnsolicited));
  }
}
