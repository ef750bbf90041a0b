import type { Page } from '@playwright/test';
import { getSampleId } from '@shotline/dev/seed/context';
import { loadSampleContent } from '@shotline/dev/seed/index';
import { fillFields, getButton, getTextbox } from './actions.ts';
import { expect } from './fixtures.ts';
import { SCREEN_PATTERN, type PrepareContent, type ScreenFixtures } from './screens.ts';

type Step = (page: Page) => Promise<unknown>;

function pressButton(name: string | RegExp): Step {
  return (page) => getButton(page, name).first().click();
}

function pressRole(role: 'link' | 'radio' | 'tab' | 'checkbox', name: string): Step {
  return (page) => page.getByRole(role, { name }).first().click();
}

function waitForText(text: string): Step {
  return (page) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

const LISTING_PATH = `/listings/${getSampleId('listing', 'Steel 12 L twin set')}`;
const OWN_LISTING_PATH = `/listings/${getSampleId('listing', 'Open-heel fins, M')}`;
const SELLER_CHAT_STEPS = [pressRole('link', 'Tom Feather'), waitForText('Counter')];
const BUYER_CHAT_STEPS = [pressRole('link', 'Chloé'), waitForText('Counter')];

/** The sample diver's sheets, pickers and other states that have no URL: a start path and the steps from there. */
const SCENARIOS: Record<string, [path: string, ...steps: Step[]]> = {
  'tag-accept': ['/tags', pressButton('Accept'), waitForText('Add to your logbook?')],
  'tag-dive': ['/tags', pressRole('link', 'Thistlegorm'), waitForText('Tagged you in this dive')],
  'buddy-picker': ['/dives/new', pressButton('Find buddies'), pressRole('checkbox', 'Kenji')],
  'site-picker': [
    '/logbook',
    waitForText('Shark Reef'),
    pressButton('Log dive'),
    pressButton(/^Site:/),
    waitForText('A to Z'),
  ],
  'dive-errors': ['/dives/new', pressButton('Save dive'), waitForText('This is required.')],
  'logbook-filters': ['/logbook', pressButton('Filters'), waitForText('Any buddy')],
  'market-filters': ['/market', pressButton('Filters'), waitForText('Sort by')],
  'listing-own': [OWN_LISTING_PATH, waitForText('Chats about this item')],
  'listing-buyer-picker': [OWN_LISTING_PATH, pressButton('Mark sold'), waitForText('Someone else')],
  'listing-menu': ['/listings/own', pressButton(/^Manage/), waitForText('Delete listing')],
  'listing-errors': ['/listings/new', pressButton('Publish listing'), waitForText('Add at least one photo.')],
  'saved-searches': ['/listings/saved', pressRole('tab', 'Searches'), waitForText('Shearwater')],
  'photo-viewer': [LISTING_PATH, pressButton(/^Open photo/)],
  report: [LISTING_PATH, pressButton('More options'), pressButton('Report listing'), waitForText('What is wrong?')],
  'chat-seller': ['/chats', ...SELLER_CHAT_STEPS],
  'chat-buyer': ['/chats', ...BUYER_CHAT_STEPS],
  'chat-personal': ['/chats', pressRole('link', 'Ana Ribeiro'), waitForText('She posed')],
  'offer-sheet': ['/chats', ...BUYER_CHAT_STEPS, pressButton('Counter'), waitForText('Your price')],
  'offer-confirmation': ['/chats', ...SELLER_CHAT_STEPS, pressButton('Accept'), waitForText('will be reserved')],
  'site-list': ['/explore', pressButton('Show list'), waitForText('A to Z')],
  'site-filters': ['/explore', pressButton('Filters'), waitForText('No deeper than')],
  'site-selected': [
    '/explore',
    (page) => getTextbox(page, 'Search sites').fill('Thistlegorm'),
    waitForText('Added by'),
  ],
  'site-duplicate': [
    '/sites/new',
    pressRole('radio', 'Wreck'),
    (page) => fillFields(page, { Name: 'P29', Coordinates: '35.9887, 14.3262', 'Min depth': '16', 'Max depth': '36' }),
    pressRole('radio', 'Advanced'),
    pressButton('Save site'),
    waitForText('Is it already in the guide?'),
  ],
  'centre-list': ['/explore?section=centres', pressButton('Show list'), waitForText('Borg Brothers')],
};

/** Calls `visitScenario` at the end of each scenario. Each has a new device, so that no draft carries over. */
export async function visitScenarios(
  { server, openDevice }: ScreenFixtures,
  visitScenario: (page: Page, name: string) => Promise<void>,
  prepareContent?: PrepareContent,
) {
  const { diver } = await loadSampleContent(server.database, server.url);
  await prepareContent?.(server);
  for (const [name, [path, ...steps]] of Object.entries(SCENARIOS)) {
    if (!SCREEN_PATTERN.test(name)) continue;
    const { page } = await openDevice({ member: diver, path });
    for (const runStep of steps) await runStep(page);
    await visitScenario(page, name);
    await page.close();
  }
}
