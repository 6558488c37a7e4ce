/** Runs `task` after each pause, never twice at once. What it returns stops it, and waits for a run in hand. */
export function repeat(pauseMs: number, task: () => Promise<void>) {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= task().finally(() => (running = undefined));
  }, pauseMs).unref();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
