type CoalescedTask = { schedule: () => void; cancel: () => void };

/**
 * Merge the `schedule` calls within `delayMs` into one run of `task`. Runs never overlap, and a
 * call during a run causes one more run.
 */
export function createCoalescedTask(task: () => Promise<void>, delayMs: number): CoalescedTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;
  let isRunning = false;

  async function runTask() {
    isRequested = false;
    isRunning = true;
    try {
      await task();
    } finally {
      isRunning = false;
      if (isRequested) timer = setTimeout(runTask, delayMs);
    }
  }

  return {
    schedule() {
      if (!isRequested && !isRunning) timer = setTimeout(runTask, delayMs);
      isRequested = true;
    },
    cancel() {
      clearTimeout(timer);
      isRequested = false;
    },
  };
}
