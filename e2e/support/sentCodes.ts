import { expect } from '@playwright/test';

/** Waits for a mail or SMS message, removes it from `sentMessages` and returns its one-time code. */
export async function takeCode(sentMessages: { text: string }[]) {
  await expect.poll(() => sentMessages.length).toBe(1);
  return sentMessages.pop()!.text.match(/\b\d{6}\b/)![0];
}
