import type { Log } from '../log.ts';

export type Repetition = { runNow(): void; stop(): Promise<void> };

/** For work that is due more often than a cron can say. Runs never overlap, and at most one waits. */
export function repeat(everyMs: number, work: () => Promise<void>, log: Log): Repetition {
  let turn = Promise.resolve();
  let isWaiting = false;
  let isStopped = false;

  function runNow(): void {
    if (isWaiting || isStopped) return;
    isWaiting = true;
    turn = turn
      .then(() => {
        isWaiting = false;
        return work();
      })
      .catch((err) => log.error({ err }, 'Repeated work failed'));
  }

  const timer = setInterval(runNow, everyMs);
  return {
    runNow,
    stop() {
      isStopped = true;
      clearInterval(timer);
      return turn;
    },
  };
}
