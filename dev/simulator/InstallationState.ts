import { isEqual } from "es-toolkit/predicate";
import type { ControllerCommand } from "@/lib/controller/ControllerCommand";
import type { EventDetails, EventRecord } from "@/lib/domain/events/eventRecord";
import type { ObjectType } from "@/lib/domain/system/controllerObjects";
import type { ControllerTime, Trouble } from "@/lib/domain/system/system";
import type { ControllerNotification } from "./messages";
import { type Model, MODEL_BY_NAME } from "./models";
import { isStatusObjectType, type SimulatedObjectByType, UNUSED_OBJECT_BY_TYPE } from "./objects";
import { DEFAULT_OPTIONS, type InstallationOptions } from "./options";

export const EVENT_LOG_CAPACITY = 250;
const LAST_EVENT_NUMBER = 65535;

/** An omitted field has its value from `UNUSED_OBJECT_BY_TYPE`. */
export type FixtureObject<Type extends ObjectType> = Partial<SimulatedObjectByType[Type]> & {
  number: number;
};

export interface FixtureEvent {
  /** The actor "unspecified" is the duress code, and the kind "undisclosed" is a duress alarm. */
  details: EventDetails;
  /** Null is a record without a valid time. */
  minutesAgo: number | null;
}

export interface InstallationFixture {
  objects: { [Type in ObjectType]?: FixtureObject<Type>[] };
  /** Oldest first. */
  events: FixtureEvent[];
  firstEventNumber?: number;
  duressCode: string;
  troubles?: Trouble[];
  /** Executed at creation, for a state that needs a running timer. */
  initialCommands?: ControllerCommand[];
  options?: Partial<InstallationOptions>;
}

export function convertToControllerTime(date: Date): ControllerTime {
  return {
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

/** The objects, event log, troubles, clock and timers of one controller. */
export class InstallationState {
  options: InstallationOptions;
  troubles: Trouble[];
  /** Oldest first. */
  events: EventRecord[] = [];
  readonly duressCode: string;

  private nextEventNumber: number;
  private readonly objectsByKey = new Map<string, object>();
  private readonly timersByKey = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    fixture: InstallationFixture,
    options: Partial<InstallationOptions>,
    readonly notify: (notification: ControllerNotification) => void,
  ) {
    this.options = { ...DEFAULT_OPTIONS, ...fixture.options, ...options };
    this.troubles = fixture.troubles ?? [];
    this.duressCode = fixture.duressCode;
    this.nextEventNumber = fixture.firstEventNumber ?? 1;
    for (const objectType of Object.keys(fixture.objects) as ObjectType[]) {
      for (const object of fixture.objects[objectType] ?? []) {
        const key = `${objectType} ${object.number}`;
        this.objectsByKey.set(key, { ...UNUSED_OBJECT_BY_TYPE[objectType], ...object });
      }
    }
    for (const event of fixture.events) this.addEvent(event.details, event.minutesAgo);
  }

  get model(): Model {
    return MODEL_BY_NAME[this.options.model];
  }

  hasObject(objectType: ObjectType, number: number): boolean {
    return number >= 1 && number <= this.model.capacities[objectType];
  }

  getObject<Type extends ObjectType>(objectType: Type, number: number): SimulatedObjectByType[Type] {
    const object = this.objectsByKey.get(`${objectType} ${number}`) as
      SimulatedObjectByType[Type] | undefined;
    return object ?? { ...UNUSED_OBJECT_BY_TYPE[objectType], number };
  }

  /** Every number up to the model's capacity, configured or not. */
  getObjects<Type extends ObjectType>(objectType: Type): SimulatedObjectByType[Type][] {
    const length = this.model.capacities[objectType];
    return Array.from({ length }, (_, index) => this.getObject(objectType, index + 1));
  }

  /** Notifies only if a value changed. */
  updateObject<Type extends ObjectType>(
    objectType: Type,
    number: number,
    changes: Partial<SimulatedObjectByType[Type]>,
  ): void {
    const previous = this.getObject(objectType, number);
    const next = { ...previous, ...changes };
    if (isEqual(previous, next)) return;
    this.objectsByKey.set(`${objectType} ${number}`, next);
    if (isStatusObjectType(objectType)) this.notify({ type: "statusChanged", objectType, number });
  }

  /** The local fields of the returned date are the controller's wall-clock time. */
  getClock(): Date | null {
    const { clockOffsetMs } = this.options;
    return clockOffsetMs === null ? null : new Date(Date.now() + clockOffsetMs);
  }

  addEvent(details: EventDetails, minutesAgo: number | null = 0): void {
    const clock = this.getClock();
    let time: EventRecord["time"] = null;
    if (clock !== null && minutesAgo !== null) {
      const date = new Date(clock.getTime() - minutesAgo * 60_000);
      const { month, day, hour, minute } = convertToControllerTime(date);
      time = { month, day, hour, minute };
    }
    this.events = [...this.events, { number: this.nextEventNumber, time, details }].slice(
      -EVENT_LOG_CAPACITY,
    );
    this.nextEventNumber = (this.nextEventNumber % LAST_EVENT_NUMBER) + 1;
  }

  /**
   * Replaces the timer of an object and returns its end in epoch milliseconds. A `durationSeconds`
   * of 0 only cancels the previous timer, and returns null.
   */
  restartTimer(
    objectType: ObjectType,
    number: number,
    durationSeconds: number,
    onExpiry: () => void,
  ): number | null {
    const key = `${objectType} ${number}`;
    clearTimeout(this.timersByKey.get(key));
    if (durationSeconds === 0) return null;
    this.timersByKey.set(key, setTimeout(onExpiry, durationSeconds * 1000));
    return Date.now() + durationSeconds * 1000;
  }

  clearTimers(): void {
    this.timersByKey.forEach((timer) => clearTimeout(timer));
  }
}
