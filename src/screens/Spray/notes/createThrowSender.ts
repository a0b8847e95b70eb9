import {HttpStatusCode} from 'axios';
import {convertToApiError} from '../../../api/errors';

const batchIntervalMs = 200;
const retryDelayMs = 3000;

/**
 * Returns a function that reports the running total of thrown notes and never waits.
 * One request is in flight at a time, so the swipes made meanwhile share the next one.
 * It retries through an outage of any length, also after the screen has closed.
 */
export function createThrowSender(sendCount: (thrownCount: number) => Promise<unknown>) {
  let latestCount = 0;
  let sentCount = 0;
  let isSending = false;

  async function sendPendingThrows() {
    isSending = true;
    while (sentCount < latestCount) {
      const count = latestCount;
      try {
        await sendCount(count);
        sentCount = count;
        await waitForDuration(batchIntervalMs);
      } catch (error) {
        if (isFinalRefusal(error)) {
          break;
        }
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

function isFinalRefusal(error: unknown): boolean {
  const {isClientError, status} = convertToApiError(error);
  return isClientError && status !== HttpStatusCode.TooManyRequests;
}

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}
