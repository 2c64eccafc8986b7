import { ControllerError } from "@/lib/controller/ControllerError";
import { convertErrorToFailure, type CommandFailure } from "./commandOutcome";

/** Work with a deadline. The first result counts; after it, unwritten requests are dropped. */
export class Attempt<Result> {
  readonly result: Promise<Result | CommandFailure>;
  /** Decides the result when the deadline passes. */
  getDeadlineResult: () => Result | CommandFailure = () => "timeout";
  private readonly abortController = new AbortController();
  private resolveResult?: (result: Result | CommandFailure) => void;
  private rejectResult?: (error: unknown) => void;

  constructor(deadlineAt: number) {
    this.result = new Promise((resolve, reject) => {
      this.resolveResult = resolve;
      this.rejectResult = reject;
    });
    const timer = setTimeout(() => this.finish(this.getDeadlineResult()), deadlineAt - Date.now());
    this.onFinish(() => clearTimeout(timer));
  }

  get signal(): AbortSignal {
    return this.abortController.signal;
  }

  get isFinished(): boolean {
    return this.signal.aborted;
  }

  finish(result: Result | CommandFailure): void {
    this.resolveResult?.(result);
    this.abortController.abort();
  }

  /** A `ControllerError` becomes the matching failure; any other error rejects `result`. */
  fail(error: unknown): void {
    if (error instanceof ControllerError) return this.finish(convertErrorToFailure(error));
    this.rejectResult?.(error);
    this.abortController.abort();
  }

  onFinish(listener: () => void): void {
    this.signal.addEventListener("abort", listener);
  }
}
