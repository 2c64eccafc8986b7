import { ControllerError, hasErrorCode } from "@/lib/controller/ControllerError";

const HEARTBEAT_INTERVAL_MS = 5_000;

/**
 * A sequence of requests. It yields before each one, and the scheduler resumes
 * the most urgent task, so any task can be interrupted between two requests.
 */
export type LoadTask<Result = void> = AsyncGenerator<void, Result, void>;

interface LoadSchedulerOptions<TaskName> {
  createTask(name: TaskName): LoadTask;
  /** Most urgent first. A task that is not listed waits. */
  getTaskOrder(): readonly TaskName[];
  onTaskRefused(name: TaskName): void;
  /** Called after `HEARTBEAT_INTERVAL_MS` without a request; it must add a task. */
  onIdle(): void;
  /** Called when a task throws anything but a `ControllerError`. The scheduler has stopped. */
  onUnexpectedError(error: unknown): void;
}

/** Runs the background requests of one connection, one at a time, so that a command waits for at most one. */
export class LoadScheduler<TaskName extends string> {
  private readonly tasksByName = new Map<TaskName, LoadTask>();
  private readonly namesToRepeat = new Set<TaskName>();
  private pauseCount = 0;
  private isRunning = false;
  private isStopped = false;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: LoadSchedulerOptions<TaskName>) {}

  /** A task that is already added runs once more after it ends, since it may have passed the new work. */
  add(names: readonly TaskName[]): void {
    for (const name of names) {
      if (this.tasksByName.has(name)) this.namesToRepeat.add(name);
      else this.tasksByName.set(name, this.options.createTask(name));
    }
    this.resume();
  }

  has(name: TaskName): boolean {
    return this.tasksByName.has(name);
  }

  /** Starts no background request until the returned function is called. */
  pause(): () => void {
    this.pauseCount += 1;
    this.clearIdleTimer();
    return () => {
      this.pauseCount -= 1;
      this.resume();
    };
  }

  resume(): void {
    if (this.isRunning) return;
    this.runTasks().catch((error: unknown) => {
      this.stop();
      // Any other ControllerError means that the link has ended, which its listener reports.
      if (!(error instanceof ControllerError)) this.options.onUnexpectedError(error);
    });
  }

  stop(): void {
    this.isStopped = true;
    this.clearIdleTimer();
  }

  private async runTasks(): Promise<void> {
    this.isRunning = true;
    while (!this.isStopped && this.pauseCount === 0) {
      const name = this.options.getTaskOrder().find((candidate) => this.tasksByName.has(candidate));
      if (name === undefined) {
        this.idleTimer ??= setTimeout(() => this.handleIdle(), HEARTBEAT_INTERVAL_MS);
        break;
      }
      this.clearIdleTimer();
      await this.runStep(name);
    }
    this.isRunning = false;
  }

  private async runStep(name: TaskName): Promise<void> {
    try {
      const step = await this.tasksByName.get(name)?.next();
      if (!step?.done) return;
    } catch (error) {
      if (!hasErrorCode(error, "requestRefused")) throw error;
      if (!this.isStopped) this.options.onTaskRefused(name);
    }
    this.tasksByName.delete(name);
    if (this.namesToRepeat.delete(name)) this.add([name]);
  }

  private handleIdle(): void {
    this.clearIdleTimer();
    this.options.onIdle();
  }

  private clearIdleTimer(): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = undefined;
  }
}

/** Runs `task` to its end outside the scheduler. */
export async function runToCompletion(task: LoadTask): Promise<void> {
  let step = await task.next();
  while (!step.done) step = await task.next();
}
