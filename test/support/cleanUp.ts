const steps: (() => unknown)[] = [];

afterEach(async () => {
  for (const step of steps.splice(0).reverse()) {
    await step();
  }
});

/** Runs a step when the current jest test ends, the latest first. */
export function cleanUp(step: () => unknown): void {
  steps.push(step);
}

/** `await forThisTest(startManager())` stops the server when the test ends. */
export async function forThisTest<T extends { stop(): unknown }>(
  starting: Promise<T>,
): Promise<T> {
  const started = await starting;
  cleanUp(started.stop);
  return started;
}
