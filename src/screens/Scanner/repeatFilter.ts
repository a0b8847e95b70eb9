/** A code counts as presented again once it has been out of view for this long. */
export const repeatWindowMs = 2000;

/** Returns a function that records a camera read, and tells whether its code just came into view. */
export function createRepeatFilter(): (code: string) => boolean {
  const lastReadTimes = new Map<string, number>();
  return code => {
    const now = Date.now();
    for (const [readCode, readTime] of lastReadTimes) {
      if (Math.abs(now - readTime) >= repeatWindowMs) {
        lastReadTimes.delete(readCode);
      }
    }
    const isNew = !lastReadTimes.has(code);
    lastReadTimes.set(code, now);
    return isNew;
  };
}
