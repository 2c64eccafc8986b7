import type { StatusUpdate } from "@/lib/controller/ControllerLink";
import type { EventLogReader } from "@/lib/controller/events/EventLogReader";
import { readClock } from "@/lib/controller/events/readClock";
import type { EntityType, ObjectReference, StatusObjectType } from "@/lib/domain/system/controllerObjects";
import type { LoadContext } from "./LoadContext";
import { LoadScheduler, runToCompletion, type LoadTask } from "./LoadScheduler";
import { readNowPlaying } from "./nowPlayingTask";
import { identifyObject, identifyReportedObjects } from "./propertiesTasks";
import { RecheckQueue } from "./RecheckQueue";
import { checkZones, loadNames, loadSummary, recheckAreas, refreshObjects } from "./refreshTasks";
import {
  getTaskOrder,
  LOAD_TASKS,
  REFRESH_TASKS,
  type ObjectTaskName,
  type SummaryObjectType,
  type TaskName,
  type VisibleScreen,
} from "./taskOrder";

// Notifications can be lost. This leaves 15 s for the refresh itself within the 60 s limit.
const REFRESH_INTERVAL_MS = 45_000;
const REFUSAL_RETRY_DELAY_MS = 5_000;

const PERIODIC_TASKS: readonly TaskName[] = ["troubles", ...REFRESH_TASKS, ...LOAD_TASKS];

export interface LoaderOptions {
  visibleScreen: VisibleScreen;
  getFavorites(): readonly ObjectReference[];
  eventLogReader: EventLogReader;
  onUnexpectedError(error: unknown): void;
}

/** Loads the controller's objects over one connection, and keeps their statuses current. */
export class Loader {
  private readonly scheduler: LoadScheduler<TaskName>;
  private readonly recheckQueue = new RecheckQueue(() => this.scheduler.add(["recheckObjects"]));
  private readonly refusedTaskNames = new Set<TaskName>();
  private readonly refreshTimer = setInterval(() => this.refreshAll(), REFRESH_INTERVAL_MS);
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private taskOrder: TaskName[] = [];
  private visibleScreen: VisibleScreen;

  constructor(
    private readonly context: LoadContext,
    private readonly options: LoaderOptions,
  ) {
    this.visibleScreen = options.visibleScreen;
    this.scheduler = new LoadScheduler<TaskName>({
      createTask: (name) => this.createTask(name),
      getTaskOrder: () => this.taskOrder,
      onTaskRefused: (name) => this.handleRefusal(name),
      onIdle: () => this.sendHeartbeat(),
      onUnexpectedError: options.onUnexpectedError,
    });
  }

  start(): void {
    this.scheduler.add(["notifications", "recheckAreas", "favorites", ...PERIODIC_TASKS]);
    this.setVisibleScreen(this.visibleScreen);
  }

  stop(): void {
    this.scheduler.stop();
    this.recheckQueue.clear();
    clearInterval(this.refreshTimer);
    clearTimeout(this.retryTimer);
  }

  setVisibleScreen(visibleScreen: VisibleScreen): void {
    this.visibleScreen = visibleScreen;
    this.taskOrder = getTaskOrder(visibleScreen);
    if (visibleScreen === "audio") {
      this.context.store.setState({ nowPlayingBySourceNumber: {} });
      this.addTask("nowPlaying");
    }
    if (visibleScreen === "details") this.addTask("clock");
    if (visibleScreen === "events") {
      this.options.eventLogReader.requestNewRecords();
      this.addTask("events");
    }
    this.scheduler.resume();
  }

  addTask(name: TaskName): void {
    this.scheduler.add([name]);
  }

  /** Reads the zones ahead of all background requests. */
  refreshZones(): Promise<void> {
    return runToCompletion(checkZones(this.context)).finally(this.pause());
  }

  /** Starts no background request until the returned function is called. */
  pause(): () => void {
    return this.scheduler.pause();
  }

  scheduleRecheck(objectType: StatusObjectType, number: number, delayMs: number): void {
    this.recheckQueue.schedule(objectType, number, delayMs);
  }

  /** Follows up on statuses that the cache has just stored. */
  handleStatusUpdate({ objectType, statuses, isUnsolicited }: StatusUpdate): void {
    const table = this.context.cache.tables[objectType];
    for (const { number } of statuses) {
      // The result of a countdown is read, never assumed.
      const countdownEndsAt = table.getEntity(number) ? table.getCountdownEnd(number) : null;
      if (countdownEndsAt !== null) this.scheduleRecheck(objectType, number, countdownEndsAt - Date.now());
      if (isUnsolicited && table.needsIdentification(number)) this.addTask(`identify:${objectType}`);
    }
    if (isUnsolicited && objectType === "audioZone" && this.visibleScreen === "audio")
      this.addTask("nowPlaying");
  }

  private refreshAll(): void {
    this.scheduler.add(PERIODIC_TASKS.filter((name) => !this.scheduler.has(name)));
  }

  private sendHeartbeat(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    const retriedTaskNames = [...this.refusedTaskNames];
    this.refusedTaskNames.clear();
    this.scheduler.add(["recheckAreas", ...retriedTaskNames]);
    if (this.visibleScreen === "audio") this.addTask("nowPlaying");
  }

  private handleRefusal(name: TaskName): void {
    const { cache, store } = this.context;
    // `objectType` is read only for the actions that have one.
    const [action, objectType] = name.split(":") as [string, EntityType];
    // A controller without a feature refuses its names every time, so they wait for the periodic refresh.
    if (action === "names") return cache.tables[objectType].setFlags({ loadState: "refused" });

    if (action === "refresh") cache.tables[objectType].markOutdated(null);
    if (name === "troubles") store.setState({ troubles: null });
    // A refused recheck has left the queue, and a refresh covers its objects.
    const retriedTaskNames = name === "recheckObjects" ? [name, ...REFRESH_TASKS] : [name];
    retriedTaskNames.forEach((retriedName) => this.refusedTaskNames.add(retriedName));
    this.retryTimer ??= setTimeout(() => this.sendHeartbeat(), REFUSAL_RETRY_DELAY_MS);
  }

  private async *createTask(name: TaskName): LoadTask {
    const { context } = this;
    switch (name) {
      case "notifications":
        return await context.link.enableNotifications();
      case "recheckAreas":
        return yield* recheckAreas(context);
      case "recheckObjects":
        return yield* this.recheckQueue.readDueStatuses(context.link);
      case "troubles":
        return context.store.setState({ troubles: await context.link.requestTroubles() });
      case "favorites":
        for (const { objectType, number } of this.options.getFavorites()) {
          yield* identifyObject(context, objectType, number);
        }
        return;
      case "clock":
        return yield* readClock(context);
      case "events":
        return yield* this.options.eventLogReader.readRequestedRecords(context);
      case "nowPlaying":
        return yield* readNowPlaying(context);
      default:
        return yield* createObjectTask(context, name);
    }
  }
}

function createObjectTask(context: LoadContext, name: ObjectTaskName): LoadTask {
  // `split` loses the pairing of action and object type that ObjectTaskName guarantees.
  const [action, objectType] = name.split(":");
  if (action === "names") return loadNames(context, objectType as EntityType);
  if (action === "summary") return loadSummary(context, objectType as SummaryObjectType);
  if (action === "refresh") return refreshObjects(context, objectType as StatusObjectType);
  return identifyReportedObjects(context, objectType as StatusObjectType);
}
