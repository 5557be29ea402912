/**
 * Runs one task of each `taskName` at a time. Calls made during a run share one further run, so
 * that every caller's promise covers a run that started after its call.
 */
export type TaskCoalescer = (taskName: string, task: () => Promise<void>) => Promise<void>;

export function createTaskCoalescer(): TaskCoalescer {
  const latestRuns = new Map<string, Promise<void>>();
  const waitingRuns = new Map<string, Promise<void>>();

  return (taskName, task) => {
    const waitingRun = waitingRuns.get(taskName);
    if (waitingRun) return waitingRun;
    const startRun = (): Promise<void> => {
      waitingRuns.delete(taskName);
      return task();
    };
    const nextRun = (latestRuns.get(taskName) ?? Promise.resolve()).then(startRun, startRun);
    latestRuns.set(taskName, nextRun);
    waitingRuns.set(taskName, nextRun);
    return nextRun;
  };
}
