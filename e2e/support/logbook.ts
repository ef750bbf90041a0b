import { saveTestDive } from '@shotline/dev/testing/diveFixtures';
import type { Locator, Page } from '@playwright/test';
import type { DiveInput } from '@shotline/core/dives/schemas';
import type { OwnDive } from '@shotline/core/dives/types';
import type { ApiClient } from '@shotline/dev/server/apiClient';
import { fillFields, getButton, getTextbox, submitEditor } from './actions.ts';

export const REQUIRED_FIGURES = { 'Max depth': '18', Duration: '45' };

/** Defaults to 9 Aug 2025 07:30 at UTC+8. */
export function putDive(member: ApiClient, fields: Partial<DiveInput> = {}, diveId?: string) {
  return saveTestDive(member, { startAt: '2025-08-08T23:30:00.000Z', ...fields }, diveId);
}

export async function fetchLogbook(member: ApiClient): Promise<OwnDive[]> {
  return (await member.get('/dives?limit=100')).items;
}

export function getLink(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('link', { name });
}

/** A statistic, table row or change, named "<label>: <value>". */
export function getFact(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

/** Fills the open editor, saves, and waits until it has closed. */
export async function submitDive(page: Page, valuesByLabel: Record<string, string> = {}) {
  await fillFields(page, valuesByLabel);
  await submitEditor(page, 'Save dive');
}

/** Selects members in the open editor's buddy picker. */
export async function selectBuddies(page: Page, displayNames: string[]) {
  await getButton(page, 'Find buddies').click();
  const picker = page.getByRole('dialog', { name: 'Buddies' });
  for (const displayName of displayNames) {
    await getTextbox(picker, 'Search divers or type a name').fill(displayName);
    await picker.getByRole('checkbox', { name: displayName }).click();
  }
  await getButton(picker, 'Done').click();
}

/** Logs four dives a day from 4 Oct 2025, with depths from 10 m upwards. `prepareDive` runs in each open editor. */
export async function logDiveSeries(page: Page, diveCount: number, prepareDive: (diveIndex: number) => Promise<void>) {
  for (let diveIndex = 0; diveIndex < diveCount; diveIndex++) {
    await getButton(page, diveIndex === 0 ? 'Log dive' : 'Log next dive').click();
    if (diveIndex % 4 === 0) await fillFields(page, { Date: `2025-10-0${4 + diveIndex / 4}`, Time: '07:00' });
    await prepareDive(diveIndex);
    await submitDive(page, { 'Max depth': String(10 + diveIndex), Duration: '50' });
  }
}
