import { expect } from '@playwright/test';
import { extractCode } from '@shotline/dev/testing/extractCode';

/** Waits for a mail or SMS message, removes it from `sentMessages` and returns its one-time code. */
export async function takeCode(sentMessages: { text: string }[]) {
  await expect.poll(() => sentMessages.length).toBe(1);
  return extractCode(sentMessages.pop()?.text);
}
