import { expect, type Page } from '@playwright/test';
import { confirmDialog, getButton, getTextbox } from './actions.ts';

export function getMessageRows(page: Page, text?: string | RegExp) {
  return page.getByRole('log', { name: 'Messages' }).getByRole('article').filter({ hasText: text });
}

export function getPinnedListing(page: Page) {
  return page.getByRole('region', { name: 'Item in this chat' });
}

export async function sendText(page: Page, text: string) {
  await getTextbox(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
  await expect(getMessageRows(page, text)).toBeVisible();
}

export async function sendOffer(page: Page, priceText: string, buttonName = 'Make an offer') {
  await getButton(page, buttonName).click();
  await getTextbox(page, 'Your price').fill(priceText);
  await getButton(page, 'Send offer').click();
}

/** For a button whose confirmation has the same label. */
export async function pressAndConfirm(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  await confirmDialog(page, buttonName);
}
