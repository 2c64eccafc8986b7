import { isEqual } from "es-toolkit/predicate/isEqual";
import type { StoreApi } from "zustand/vanilla";
import { hasErrorCode } from "@/lib/controller/ControllerError";
import type { EventCursor } from "@/lib/controller/ControllerLink";
import type { LoadContext } from "@/lib/controller/loading/LoadContext";
import type { LoadTask } from "@/lib/controller/loading/LoadScheduler";
import type { EventLog, SessionState } from "@/lib/controller/sessionState";
import type { EventRecord } from "@/lib/domain/events/eventRecord";
import type { LogEvent } from "@/lib/domain/events/logEvent";
import { getControllerNow, getPhoneTime, inferYear } from "@/lib/domain/system/controllerTime";
import type { ControllerTime } from "@/lib/domain/system/system";
import { describeRecord } from "./describeRecord";
import { readClock } from "./readClock";

const PAGE_SIZE = 20;

/** Reads the event log on request, one record per round trip, and publishes each record as it arrives. */
export class EventLogReader {
  private newestRecord: EventRecord | null = null;
  private isRefreshRequested = false;
  private olderRecordCount = 0;

  constructor(private readonly store: StoreApi<SessionState>) {}

  private get log(): EventLog {
    return this.store.getState().eventLog;
  }

  /** On an empty list, this reads the first page. */
  requestNewRecords(): void {
    this.isRefreshRequested = true;
    this.update({ isLoading: true, isRefused: false });
  }

  requestOlderRecords(recordCount = PAGE_SIZE): void {
    this.olderRecordCount = Math.max(this.olderRecordCount, recordCount);
    this.update({ isLoading: true, isRefused: false });
  }

  cancelRequests(): void {
    this.isRefreshRequested = false;
    this.olderRecordCount = 0;
    this.update({ isLoading: false });
  }

  async *readRequestedRecords(context: LoadContext): LoadTask {
    try {
      if (this.store.getState().clock === null) yield* readClock(context);
      while (this.isRefreshRequested || (this.olderRecordCount > 0 && !this.log.isComplete)) {
        const needsRefresh = this.isRefreshRequested && this.newestRecord !== null;
        if (this.isRefreshRequested && !needsRefresh) this.restartLog();
        this.isRefreshRequested = false;
        yield* needsRefresh ? this.readNewRecords(context) : this.readOlderRecord(context);
      }
    } catch (error) {
      if (!hasErrorCode(error, "requestRefused")) throw error;
      this.update({ isRefused: true });
    }
    this.cancelRequests();
  }

  private restartLog(): void {
    this.olderRecordCount = Math.max(this.olderRecordCount, PAGE_SIZE);
    if (this.log.events.length === 0) this.update({ isComplete: false });
  }

  private async *readOlderRecord(context: LoadContext): LoadTask {
    const { events } = this.log;
    yield;
    const record = await context.link.requestEventRecord(getOlderCursor(events));
    if (record === null || events.some(({ number }) => number === record.number)) {
      return this.update({ isComplete: true });
    }

    const event = yield* this.createEvent(context, record, events);
    if (events.length === 0) this.newestRecord = record;
    this.olderRecordCount -= 1;
    this.update({ events: [...events, event] });
  }

  /**
   * Reads back from the newest record to the newest one already listed. Reading forward
   * from that one instead would find nothing once the controller has overwritten it.
   */
  private async *readNewRecords(context: LoadContext): LoadTask {
    const newEvents: LogEvent[] = [];
    let newestRecord: EventRecord | null = null;
    while (newEvents.length < PAGE_SIZE) {
      yield;
      const record = await context.link.requestEventRecord(getOlderCursor(newEvents));
      newestRecord ??= record;
      if (record === null) break;
      if (isEqual(record, this.newestRecord)) {
        this.newestRecord = newestRecord;
        return newEvents.length > 0 ? this.update({ events: [...newEvents, ...this.log.events] }) : undefined;
      }
      newEvents.push(yield* this.createEvent(context, record, newEvents));
    }

    // The listed records do not follow the new ones, and a list with a gap would be wrong.
    this.newestRecord = newestRecord;
    this.update({ events: newEvents, isComplete: newEvents.length < PAGE_SIZE });
  }

  private async *createEvent(
    context: LoadContext,
    record: EventRecord,
    newerEvents: LogEvent[],
  ): LoadTask<LogEvent> {
    const description = yield* describeRecord(context, record.details);
    return { number: record.number, timestamp: this.getTimestamp(record, newerEvents), ...description };
  }

  private getTimestamp({ time }: EventRecord, newerEvents: LogEvent[]): ControllerTime | null {
    if (time === null) return null;
    const newerTimestamp = newerEvents.findLast((event) => event.timestamp !== null)?.timestamp;
    const controllerNow = getControllerNow(this.store.getState().clock, Date.now());
    return inferYear(time, newerTimestamp ?? controllerNow ?? getPhoneTime(Date.now()));
  }

  private update(fields: Partial<EventLog>): void {
    this.store.setState({ eventLog: { ...this.log, ...fields } });
  }
}

function getOlderCursor(events: LogEvent[]): EventCursor {
  const oldestEvent = events.at(-1);
  return oldestEvent ? { direction: "older", eventNumber: oldestEvent.number } : { direction: "newest" };
}
