import { expect } from 'vitest';
import { extractCode } from './extractCode.ts';
import type { TestSmtpServer } from './smtpServer.ts';

/** Waits for the message with `messageIndex` among those to `email`. */
export async function waitForMailedCode(
  smtpServer: TestSmtpServer,
  email: string,
  messageIndex = 0,
): Promise<string | undefined> {
  const findSource = (): string | undefined =>
    smtpServer.receivedMail.filter(({ recipients }) => recipients.includes(email))[messageIndex]?.source;
  await expect.poll(findSource, { timeout: 30_000 }).toBeDefined();
  return extractCode(findSource());
}
