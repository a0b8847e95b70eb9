const batchIntervalMs = 200;
const retryDelayMs = 3000;
const maxFailureCount = 10;

/**
 * Returns a function that reports the running total of thrown notes and never waits.
 * One request is in animation at a time, so the swipes made meanwhile share the next one.
 */
export function createThrowSender(sendCount: (thrownCount: number) => Promise<unknown>) {
  let latestCount = 0;
  let sentCount = 0;
  let isSending = false;

  async function sendPendingThrows() {
    isSending = true;
    for (let failureCount = 0; sentCount < latestCount && failureCount < maxFailureCount; ) {
      const count = latestCount;
      try {
        await sendCount(count);
        sentCount = count;
        await waitForDuration(batchIntervalMs);
      } catch {
        failureCount += 1;
        await waitForDuration(retryDelayMs);
      }
    }
    isSending = false;
  }

  return (thrownCount: number) => {
    latestCount = thrownCount;
    if (!isSending) {
      sendPendingThrows();
    }
  };
}

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}
