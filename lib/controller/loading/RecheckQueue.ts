import type { ControllerLink } from "@/lib/controller/ControllerLink";
import type { StatusObjectType } from "@/lib/domain/system/controllerObjects";
import type { LoadTask } from "./LoadScheduler";
import { readStatuses } from "./statusTasks";

/** Objects whose status must be read again: after a command, or when a countdown ends. */
export class RecheckQueue {
  private readonly timersByKey = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly dueNumbersByType = new Map<StatusObjectType, Set<number>>();

  constructor(private readonly onDue: () => void) {}

  /** Replaces an earlier schedule for the same object. */
  schedule(objectType: StatusObjectType, number: number, delayMs: number): void {
    const key = `${objectType}:${number}`;
    clearTimeout(this.timersByKey.get(key));
    const timer = setTimeout(() => {
      this.timersByKey.delete(key);
      const dueNumbers = this.dueNumbersByType.get(objectType) ?? new Set();
      this.dueNumbersByType.set(objectType, dueNumbers.add(number));
      this.onDue();
    }, delayMs);
    this.timersByKey.set(key, timer);
  }

  async *readDueStatuses(link: ControllerLink): LoadTask {
    for (const [objectType, dueNumbers] of this.dueNumbersByType) {
      this.dueNumbersByType.delete(objectType);
      const numbers = [...dueNumbers].sort((first, second) => first - second);
      yield* readStatuses(link, objectType, numbers);
    }
  }

  clear(): void {
    this.timersByKey.forEach(clearTimeout);
  }
}
