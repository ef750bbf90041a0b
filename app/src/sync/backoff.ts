const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff with jitter, for `failureCount` consecutive failures. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1)) * (0.5 + Math.random() / 2);
}
