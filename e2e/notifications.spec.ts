import { randomUUID } from 'node:crypto';
import { upsertNotification } from '@shotline/api/repositories/notifications';
import { DEFAULT_PAGE_SIZE } from '@shotline/core/common/limits';
import { getButton, getVisibleText } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const DETAILS = { count: 2, stars: 4, title: 'Aqua', priceCents: 13_500, currency: 'EUR' };

/** type, targetType and the expected text. */
const NOTIFICATION_CASES = [
  ['buddy_tag', 'tag_inbox', 'Ana tagged you in 2 dives'],
  ['buddy_tag_accepted', 'dive', 'Ana added 2 of your dives to their logbook'],
  ['follow', 'user', 'Ana started following you'],
  ['like', 'dive', 'Ana liked your dive'],
  ['like', 'post', 'Ana liked your post'],
  ['comment', 'dive', 'Ana commented on your dive'],
  ['comment', 'post', 'Ana commented on your post'],
  ['message', 'conversation', 'Ana sent you 2 messages about Aqua'],
  ['price_drop', 'listing', 'Aqua dropped to €135'],
  ['saved_search_match', 'listing', 'New match for your saved search: Aqua'],
  ['site_suggestion', 'site_suggestion', 'Ana suggested an edit to Aqua'],
  ['site_suggestion_accepted', 'site_suggestion', 'Your edit to Aqua was accepted'],
  ['site_suggestion_rejected', 'site_suggestion', "Your edit to Aqua wasn't accepted"],
  ['review', 'pro_reviews', 'Ana left you a 4-star review'],
  ['review', 'business', 'Ana left a 4-star review of Aqua'],
  ['review_reply', 'business', 'Aqua replied to your review'],
  ['pro_approved', 'pro_request', 'Your PRO request was approved'],
  ['pro_rejected', 'pro_request', "Your PRO request wasn't approved"],
  ['business_claim_approved', 'business', 'You now manage Aqua'],
  ['business_claim_rejected', 'business', "Your claim for Aqua wasn't approved"],
] as const;

test('every notification type has its text, is marked new on any page, and reports a missing target', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const actor = await server.createMember({ displayName: 'Ana' });
  const draft = { userId: member.id, actorId: actor.id, targetId: randomUUID() };
  await upsertNotification(server.database, { ...draft, type: 'message', targetType: 'conversation' });
  for (const [type, targetType] of NOTIFICATION_CASES)
    await upsertNotification(server.database, { ...draft, type, targetType, details: DETAILS });

  // The list is virtualized: this height renders every row and so loads the second page.
  const { page } = await openDevice({ member, path: '/notifications', viewport: { width: 390, height: 2800 } });
  await expect(getVisibleText(page, 'Ana sent you a message')).toBeVisible();
  for (const [, , expectedText] of NOTIFICATION_CASES) await expect(getVisibleText(page, expectedText)).toBeVisible();

  const textsByTargetType = new Map(NOTIFICATION_CASES.map(([, targetType, text]) => [targetType, text]));
  for (const [targetType, text] of textsByTargetType) {
    if (targetType === 'tag_inbox' || targetType === 'pro_request') continue;
    await page.getByRole('link', { name: text }).click();
    await expect(getVisibleText(page, 'No longer here'), targetType).toBeVisible();
    await getButton(page, 'Go back').click();
  }
  await expect.poll(() => member.get('/notifications/unread-count')).toEqual({ unreadCount: 0 });
  await expect(getVisibleText(page, 'New')).toHaveCount(DEFAULT_PAGE_SIZE + 1);
});
