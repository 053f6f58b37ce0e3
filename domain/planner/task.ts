/** A computation that yields wherever it can be suspended. */
export type Task<Result> = Generator<void, Result, void>;

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

/** Runs `task` in time slices. The clock decides only when it is suspended, not its result. */
export async function runTask<Result>(task: Task<Result>): Promise<Result> {
  let sliceStart = Date.now();
  let step = task.next();
  while (!step.done) {
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
    step = task.next();
  }
  return step.value;
}
