import { omit } from "es-toolkit/object/omit";
import type { ControllerCommand } from "@/lib/controller/ControllerCommand";
import type { LoadContext } from "@/lib/controller/loading/LoadContext";
import type { Loader } from "@/lib/controller/loading/Loader";
import { Attempt } from "./Attempt";
import { getControlKey, TARGET_TYPE_BY_COMMAND_TYPE } from "./commandEffects";
import { COMMAND_TIMEOUT_MS, type CommandFailure, type CommandOutcome } from "./commandOutcome";
import { executeCommand } from "./executeCommand";

const DEBOUNCE_MS = 600;

// An acknowledgement does not prove that the device acted, and a timeout does not prove that it did not.
const RECHECK_DELAY_MS = 1_000;

export interface SendOptions {
  /** Waits briefly for a further change of the same control, and then sends only the last value. */
  isDebounced?: boolean;
  /** In epoch milliseconds. The default is `COMMAND_TIMEOUT_MS` from now. */
  deadlineAt?: number;
}

/** The one path of every command over one connection: pending, then confirmed or failed. It never resends. */
export class CommandRunner {
  private readonly attemptsByControlKey = new Map<string, Attempt<CommandOutcome>>();
  private sendDebouncedCommand: (() => void) | null = null;
  private isStopped = false;

  constructor(
    private readonly context: LoadContext,
    private readonly loader: Loader,
  ) {}

  async send(command: ControllerCommand, options: SendOptions = {}): Promise<CommandOutcome> {
    if (this.isStopped) return "offline";

    const controlKey = getControlKey(command.type, command.number);
    this.attemptsByControlKey.get(controlKey)?.finish("superseded");
    // Commands for different controls keep their order, which keeps the setpoints apart at every step.
    this.sendDebouncedCommand?.();

    const attempt = new Attempt<CommandOutcome>(options.deadlineAt ?? Date.now() + COMMAND_TIMEOUT_MS);
    this.trackAttempt(controlKey, command, attempt);
    const start = (): void => this.start(attempt, () => executeCommand(this.context, command, attempt));
    if (options.isDebounced) this.debounce(attempt, start);
    else start();

    const outcome = await attempt.result;
    this.scheduleRecheck(command, outcome);
    return outcome;
  }

  /** Resolves with the code number, or null when the controller rejects `userCode` for that area. */
  async validateUserCode(
    areaNumber: number,
    userCode: string,
    deadlineAt: number,
  ): Promise<number | null | CommandFailure> {
    if (this.isStopped) return "offline";

    const attempt = new Attempt<number | null>(deadlineAt);
    this.start(attempt, async () =>
      attempt.finish(await this.context.link.validateUserCode(areaNumber, userCode, attempt.signal)),
    );
    return attempt.result;
  }

  stop(): void {
    this.isStopped = true;
    this.attemptsByControlKey.forEach((attempt) => attempt.finish("connectionLost"));
  }

  private start<Result>(attempt: Attempt<Result>, work: () => Promise<void>): void {
    attempt.onFinish(this.loader.pause());
    work().catch((error: unknown) => attempt.fail(error));
  }

  private debounce(attempt: Attempt<CommandOutcome>, start: () => void): void {
    const cancel = (): void => {
      clearTimeout(timer);
      if (this.sendDebouncedCommand === sendNow) this.sendDebouncedCommand = null;
    };
    const sendNow = (): void => {
      cancel();
      start();
    };
    const timer = setTimeout(sendNow, DEBOUNCE_MS);
    this.sendDebouncedCommand = sendNow;
    attempt.onFinish(cancel);
  }

  private trackAttempt(
    controlKey: string,
    command: ControllerCommand,
    attempt: Attempt<CommandOutcome>,
  ): void {
    const { cache, store } = this.context;
    this.attemptsByControlKey.set(controlKey, attempt);
    store.setState(({ pendingCommands }) => ({
      pendingCommands: { ...pendingCommands, [controlKey]: command },
    }));

    attempt.onFinish(() => {
      this.attemptsByControlKey.delete(controlKey);
      // The confirmed status is published first, so that the control never returns to its old value in between.
      cache.publish();
      store.setState(({ pendingCommands }) => ({ pendingCommands: omit(pendingCommands, [controlKey]) }));
    });
  }

  private scheduleRecheck(command: ControllerCommand, outcome: CommandOutcome): void {
    const objectType = TARGET_TYPE_BY_COMMAND_TYPE[command.type];
    const isConfirmedByStatus =
      outcome === "confirmed" && objectType !== "unit" && objectType !== "audioZone";
    if (this.isStopped || objectType === "scene" || isConfirmedByStatus) return;
    this.loader.scheduleRecheck(objectType, command.number, RECHECK_DELAY_MS);
  }
}
