import { fetchThread, sendMessage } from '@shotline/dev/server/chatClient';
import { createListing } from '@shotline/dev/testing/listingFixtures';
import type { TestServer } from '@shotline/dev/testing/testServer';
import sql from 'sql-template-tag';
import {
  addPhotos,
  confirmDialog,
  createPhotoFile,
  getButton,
  getTextbox,
  getVisibleText,
  openTab,
  restartApp,
} from './support/actions.ts';
import { getMessageRows, getPinnedListing, pressAndConfirm, sendOffer, sendText } from './support/chatActions.ts';
import { expect, test } from './support/fixtures.ts';

function createMembers(server: TestServer) {
  return Promise.all(
    ['Kenji Mori', 'Maya Ellis', 'Tom Reed'].map((displayName) => server.createMember({ displayName })),
  );
}

test('acceptance 7: the seller receives a message live, with the listing pinned', async ({ server, openDevice }) => {
  const [kenji, maya] = await createMembers(server);
  const listing = await createListing(kenji);
  const { page: seller } = await openDevice({ member: kenji, path: '/chats' });
  await expect(getVisibleText(seller, 'No chats yet')).toBeVisible();
  const { page: buyer } = await openDevice({ member: maya, path: listing.path });
  await getButton(buyer, 'Chat about this item').click();
  await sendText(buyer, 'Is the hydro certificate included?');
  await expect(getMessageRows(buyer, 'hydro')).toContainText('Sent');

  await expect(seller.getByRole('tab', { name: 'Chats (1)' })).toBeVisible();
  await seller.getByRole('radio', { name: 'Buying' }).click();
  await expect(getVisibleText(seller, 'No chats yet')).toBeVisible();
  await seller.getByRole('radio', { name: 'Selling' }).click();
  await seller.getByRole('link', { name: /Maya Ellis.*Product.*1 unread message/ }).click();
  await expect(getPinnedListing(seller)).toContainText(`${listing.title}€150`);
  await expect(getMessageRows(buyer, 'hydro')).toContainText('Read');
  await sendText(buyer, 'And the bands?');
  await expect(getMessageRows(seller, 'And the bands?')).toBeVisible();

  await addPhotos(seller, await createPhotoFile(), 'Send a photo');
  await getMessageRows(buyer).getByRole('img', { name: 'Photo' }).click();
  await expect(buyer.getByRole('dialog', { name: 'Photos' })).toBeVisible();
  await getButton(seller, 'Back').click();
  await expect(seller.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  await expect(getButton(seller, 'Notifications')).toBeVisible();
});

test('a chat that began on a listing opens from Chats while offline', async ({ server, openDevice }) => {
  const [kenji, maya] = await createMembers(server);
  const listing = await createListing(kenji);
  const { page, setOnline } = await openDevice({ member: maya, path: listing.path });
  await getButton(page, 'Chat about this item').click();
  const listResponse = page.waitForResponse(
    async (response) =>
      response.url().endsWith('/conversations') && (await response.text().catch(() => '')).includes('slipway'),
  );
  await sendText(page, 'Meet at the slipway?');
  await listResponse;
  setOnline(false);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Chat about this item')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Chats');
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await page.getByRole('link', { name: 'Kenji Mori' }).click();
  await expect(getMessageRows(page, 'slipway')).toBeVisible();
});

test('a sale with two competing buyers, one of them offline for part of it', async ({ server, openDevice }) => {
  const [kenji, maya, tom] = await createMembers(server);
  const listing = await createListing(kenji);
  const [{ page: seller }, { page: winner }, rivalDevice] = await Promise.all([
    openDevice({ member: kenji, path: '/chats' }),
    openDevice({ member: maya, path: listing.path }),
    openDevice({ member: tom, path: listing.path }),
  ]);
  const rival = rivalDevice.page;

  await test.step('the seller reserves for the first buyer, then releases', async () => {
    await getButton(rival, 'Chat about this item').click();
    await sendOffer(rival, '119,50');
    await seller.getByRole('link', { name: /Tom Reed.*€119\.50/ }).click();
    await pressAndConfirm(seller, 'Reserve');
    await expect(getPinnedListing(rival)).toContainText('Reserved for you');
    await pressAndConfirm(seller, 'Release');
    await expect(getMessageRows(rival, 'available again')).toBeVisible();
    await getButton(seller, 'Back').click();
  });

  await test.step('the first buyer writes offline and restarts the app', async () => {
    await rival.waitForFunction(() => JSON.stringify(localStorage).includes('sequence\\":3'));
    rivalDevice.setOnline(false);
    for (const text of ['Still there?', 'I can pay cash', 'Today even']) await sendText(rival, text);
    await getTextbox(rival, 'Message').fill('Half a thought');
    await restartApp(rival, /^\/conversations\//);
    await expect(rival.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
    await expect(getMessageRows(rival, 'Sending…')).toHaveCount(3);
    await expect(getMessageRows(rival, '€119.50')).toBeVisible();
    await expect(getTextbox(rival, 'Message')).toHaveValue('Half a thought');
  });

  await test.step('the second buyer accepts a counter-offer', async () => {
    await getButton(winner, 'Chat about this item').click();
    await sendOffer(winner, '125');
    await seller.getByRole('link', { name: /Maya Ellis/ }).click();
    await sendOffer(seller, '135', 'Counter');
    await expect(getMessageRows(winner, '€125')).toContainText('Replaced');
    await expect(getButton(seller, 'Accept')).toHaveCount(0);
    await pressAndConfirm(winner, 'Accept');
    await expect(getMessageRows(seller, '€135')).toContainText('Accepted');
    await expect(getMessageRows(winner, 'Kenji Mori reserved this item for you')).toBeVisible();
  });

  await test.step('the first buyer catches up, and the queued messages arrive once and in order', async () => {
    rivalDevice.setOnline(true);
    await expect(getMessageRows(rival, 'This item has been reserved')).toBeVisible();
    await expect(getMessageRows(rival, 'Today even')).toContainText('Sent');
    await expect(getButton(rival, 'Make an offer')).toHaveCount(0);
    const [conversation] = (await tom.get('/conversations')).items;
    const texts = (await fetchThread(kenji, conversation.id)).flatMap(({ text }) => text ?? []);
    expect(texts).toEqual(['Still there?', 'I can pay cash', 'Today even']);
  });

  await test.step('the sale reveals neither its buyer nor its price to the rival', async () => {
    await pressAndConfirm(seller, 'Mark sold');
    await expect(getMessageRows(winner, 'Kenji Mori sold this item to you')).toBeVisible();
    await expect(getMessageRows(rival, 'This item has been sold')).toBeVisible();
    await expect(getPinnedListing(rival)).toContainText('Listed at €150Sold');
    await expect(rival.locator('body')).not.toContainText(/Maya|€135/);
  });
});

test('a member reports a message and blocks its sender, who later leaves', async ({ server, openDevice }) => {
  const [, maya, tom] = await createMembers(server);
  const { id } = await tom.post('/conversations', { userId: maya.id });
  await sendMessage(await maya.connectSocket(), id, 'Please stop');
  const { page: sender } = await openDevice({ member: tom, path: `/conversations/${id}` });
  const { page, setOnline } = await openDevice({ member: maya });
  await sendText(sender, 'Buy my coins');
  await openTab(page, 'Chats');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Buy my coins'));
  setOnline(false);
  await restartApp(page, '/chats');
  await page.getByRole('link', { name: /Tom Reed.*Personal/ }).click();
  await expect(getMessageRows(page, 'Buy my coins')).toBeVisible();
  setOnline(true);
  await expect(getMessageRows(page, 'Please stop')).toBeVisible();

  await getButton(page, /Buy my coins/).click();
  await getButton(page, /^Report/).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Spam');
  await getButton(page, 'Send to moderators').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'More options').click();
  await getButton(page, /^Block/).click();
  await confirmDialog(page, 'Block');
  await expect(page.getByText('Neither of you can send messages')).toBeVisible();

  await sendText(sender, 'Last chance');
  await expect(getMessageRows(sender, 'Last chance')).toContainText("Failed to sendYou can't message this member.");

  await tom.delete('/me');
  await expect(page.getByRole('heading', { name: 'former member' })).toBeVisible();
  await expect(getMessageRows(page)).toHaveText([/Please stop/]);
  await expect(getTextbox(page, 'Message')).toHaveCount(0);
});

test('a thread of 10,000 messages pages backwards with a bounded number of rows', async ({ server, openDevice }) => {
  const [kenji, maya] = await createMembers(server);
  const { id } = await maya.post('/conversations', { userId: kenji.id });
  await server.database.execute(sql`
    WITH conversation AS (UPDATE conversations SET last_sequence = 10000 WHERE id = ${id})
    INSERT INTO messages (id, conversation_id, sequence, sender_id, text, sent_at)
    SELECT gen_random_uuid(), ${id}, sequence, ${kenji.id}, 'Entry ' || sequence || '.', now() - (10000 - sequence) * interval '1 hour'
    FROM generate_series(1, 10000) sequence`);
  const { page } = await openDevice({ member: maya, path: `/conversations/${id}` });
  await expect(getMessageRows(page, 'Entry 10000.')).toBeInViewport();

  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    expect(await getMessageRows(page, /Entry 9[0-6]\d\d\./).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });
  expect(await getMessageRows(page).count()).toBeLessThan(60);
  await expect(getButton(page, 'Go to the latest message')).toBeVisible();

  await sendText(page, 'Back to the present');
  await expect(getMessageRows(page, 'Back to the present')).toContainText('Sent');
  await getTextbox(page, 'Message').fill('Five\nlines\nenlarge\nthe\ncomposer');
  await expect(getMessageRows(page, 'Back to the present')).toBeInViewport({ ratio: 0.9 });
});
