import type { Page } from '@playwright/test';
import type { TestServer } from '@shotline/dev/testing/testServer';
import { createPost, saveSharedDive } from '../api/test/feed/feedFixtures.ts';
import {
  addPhotos,
  confirmDialog,
  createPhotoFile,
  getButton,
  getTextbox,
  getVisibleText,
  restartApp,
} from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

async function createFollowPair(server: TestServer) {
  const viewer = await server.createMember({ displayName: 'Maya Ellis' });
  const followee = await server.createMember({ displayName: 'Ana Ribeiro' });
  await viewer.put(`/follows/${followee.id}`);
  return { viewer, followee };
}

async function chooseMenuAction(page: Page, menuName: string, actionName: string) {
  await getButton(page, menuName).click();
  await getButton(page, actionName).click();
}

test('writes a post with a photo, edits it and deletes it', async ({ server, openDevice }) => {
  const { page } = await openDevice({ member: await server.createMember() });
  await expect(getVisibleText(page, 'Follow divers or log your first dive.')).toBeVisible();
  await getButton(page, 'New post').click();
  await getButton(page, 'Post').click();
  await expect(getVisibleText(page, 'Write something or add a photo.')).toBeVisible();
  await getTextbox(page, 'Your post').fill('First turtle of the season');
  await addPhotos(page, [await createPhotoFile()]);
  await expect(getButton(page, 'Photo 1')).toBeVisible();
  await getButton(page, 'Post').click();
  await expect(page.getByRole('article')).toContainText('First turtle of the season');

  await chooseMenuAction(page, 'More options', 'Edit post');
  await getTextbox(page, 'Your post').fill('Two turtles');
  await getButton(page, 'Save post').click();
  await expect(page.getByRole('article')).toContainText('Two turtles');

  await page.getByRole('link', { name: 'Open post' }).click();
  await expect(getButton(page, 'Open photo 1 of 1')).toBeVisible();
  await chooseMenuAction(page, 'More options', 'Delete post');
  await confirmDialog(page, 'Delete');
  await expect(getVisibleText(page, 'Your feed is empty')).toBeVisible();
});

test("likes and comments on a followee's dive, and the feed shows the counts", async ({ server, openDevice }) => {
  const { viewer, followee } = await createFollowPair(server);
  const dive = await saveSharedDive(followee, { siteName: 'Shark Reef' });
  const { page } = await openDevice({ member: viewer });
  const card = page.getByRole('article', { name: 'Dive by Ana Ribeiro' });
  await expect(card).toContainText('Shark Reef');
  await expect(card).toContainText('28 m');
  await getButton(card, 'Like (0)').click();
  await getButton(card, 'Comments (0)').click();
  await getTextbox(page, 'Add a comment').fill('Any sharks?');
  await getButton(page, 'Send comment').click();
  await expect(page.getByRole('heading', { name: 'Comments (1)' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(card, 'Unlike (1)')).toBeVisible();
  await expect.poll(() => followee.get(`/dives/${dive.id}/reactions`)).toMatchObject({ likeCount: 1, commentCount: 1 });

  await getButton(card, 'Comments (1)').click();
  await expect(getTextbox(page, 'Add a comment')).toHaveValue('');
  await chooseMenuAction(page, 'Comment by Maya Ellis', 'Delete comment');
  await confirmDialog(page, 'Delete');
  await expect(getVisibleText(page, 'No comments yet.')).toBeVisible();
});

test('offline, the cached feed opens, a like is undone and a comment keeps its text', async ({
  server,
  openDevice,
}) => {
  const { viewer, followee } = await createFollowPair(server);
  const post = await createPost(followee);
  const { page, setOnline } = await openDevice({ member: viewer });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(post.id);
  setOnline(false);
  await restartApp(page, '/');
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await getButton(page, 'Like (0)').click();
  await expect(page.getByText("Can't reach Shotline")).toBeVisible();
  await expect(getButton(page, 'Like (0)')).toBeVisible();

  await page.getByRole('link', { name: post.text }).click();
  await getTextbox(page, 'Add a comment').fill('Which reef?');
  await getButton(page, 'Send comment').click();
  await expect(getTextbox(page, 'Add a comment')).toHaveAttribute('aria-invalid', 'true');
  setOnline(true);
  await restartApp(page, `/posts/${post.id}`);
  await expect(getTextbox(page, 'Add a comment')).toHaveValue('Which reef?');
  await getButton(page, 'Send comment').click();
  await expect(page.getByRole('heading', { name: 'Comments (1)' })).toBeVisible();
});

test('notifications arrive live, stay marked as new for one visit, and open their target', async ({
  server,
  openDevice,
}) => {
  const { viewer, followee } = await createFollowPair(server);
  const post = await createPost(viewer);
  const { page } = await openDevice({ member: viewer });
  await expect(page.getByRole('article')).toBeVisible();
  await followee.put(`/posts/${post.id}/like`);
  await getButton(page, 'Notifications (1)').click();
  await expect(getVisibleText(page, 'Ana Ribeiro liked your post')).toBeVisible();
  await followee.post(`/posts/${post.id}/comments`, { text: 'Lucky you' });
  await expect.poll(() => viewer.get('/notifications/unread-count')).toEqual({ unreadCount: 0 });

  await page.getByRole('link', { name: 'Ana Ribeiro commented on your post' }).click();
  await expect(page.getByRole('heading', { name: 'Comments (1)' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'New')).toHaveCount(2);

  await viewer.delete(`/posts/${post.id}`);
  await page.getByRole('link', { name: 'Ana Ribeiro liked your post' }).click();
  await expect(getVisibleText(page, 'No longer here')).toBeVisible();
  await getButton(page, 'Go back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Notifications').click();
  await expect(getVisibleText(page, 'Ana Ribeiro liked your post')).toBeVisible();
  await expect(getVisibleText(page, 'New')).toHaveCount(0);
});
