import { randomUUID } from 'node:crypto';
import { createApiClient, createImageForm, type ApiClient } from '@shotline/dev/server/apiClient';
import { createTestImage, waitForEvent } from '@shotline/dev/testing/testServer';
import { describe, expect, test } from 'vitest';
import { createAccountFixtures, createEmail, PASSWORD } from './accounts/accountFixtures.ts';
import { expectModel, fetchItems } from './contractModels.ts';
import { setUpServer } from './setUpServer.ts';

// These tests act as an outside client: only the published fields, past `updatedAt` values and upper-case UUIDs.

const DIVE = {
  startAt: '2019-08-09T07:30:00+08:00',
  utcOffsetMin: 480,
  maxDepthM: 18.5,
  durationMin: 45,
  gas: 'air',
  visibility: 'public',
  updatedAt: '2019-08-10T09:00:00Z',
};
const DIVE_OPTIONAL_FIELDS =
  'baseUpdatedAt mutationId siteId siteName waterTempC visibilityM o2Pct tankL startBar endBar weightKg suit notes sharedToFeed photoKeys speciesIds buddyNames';
const PLACE = { lat: 36.01, lng: 14.33, countryCode: 'MT' };

const server = await setUpServer();
const { anonymous } = server;
const moderator = await server.createMember({ role: 'moderator' });

function formatId({ id = randomUUID() }: { id?: string } = {}) {
  return id.toUpperCase();
}

async function uploadPhotoKey(member: ApiClient) {
  const photo = expectModel('Photo', await member.post('/media', createImageForm(await createTestImage(), formatId())));
  return photo.storageKey.toUpperCase();
}

async function expectRefusal(response: ReturnType<ApiClient['request']>, status: number, details = {}) {
  expect(await response).toMatchObject({
    status,
    body: { error: { code: expect.any(String), message: expect.any(String), ...details } },
  });
}

function createMemberPair() {
  return Promise.all([server.createMember(), server.createMember()]);
}

describe.each([
  ['omitted', undefined],
  ['null', null],
])('with optional fields %s', (modeName, optionalValue) => {
  const buildOptionals = (fieldNames: string) =>
    Object.fromEntries(fieldNames.split(' ').map((name) => [name, optionalValue]));

  test('accounts and members', async () => {
    const credentials = { email: createEmail(), password: PASSWORD };
    expectModel('User', (await anonymous.post('/auth/register', { ...credentials, ...buildOptionals('phone') })).user);
    const identifier = { email: credentials.email, ...buildOptionals('phone') };
    const [{ code }] = await createAccountFixtures(server).requestCodes(identifier);
    const { token, user } = await anonymous.post('/auth/code/verify', {
      ...identifier,
      code,
      ...buildOptionals('newPassword'),
    });
    const member = createApiClient(server.url, token);
    const profile = { displayName: `Diver ${modeName}`, countryCode: 'MT', certLevel: 'Rescue', priorDiveCount: 7 };
    expect(await member.patch('/me', { ...profile, ...buildOptionals('avatarKey agency') })).toMatchObject(profile);
    expect((await member.get('/me/export')).account).toEqual(await member.get('/me'));

    const otherMember = await server.createMember();
    await otherMember.put(`/follows/${formatId(user)}`);
    const publicViews = [
      await otherMember.get(`/users/${formatId(user)}`),
      ...(await fetchItems(otherMember, `/users?q=${modeName}`)),
    ];
    expect(publicViews).toMatchObject([{ id: user.id }, { id: user.id }]);
    expect(JSON.stringify(publicViews)).not.toMatch(/email|phone/i);
    await member.post('/notifications/read');
    const [notification] = await fetchItems(member, '/notifications');
    expect(notification).toMatchObject({ type: 'follow', readAt: expect.any(String) });
    expect(notification.actor).toEqual({
      id: otherMember.id,
      displayName: 'Test Diver',
      avatarKey: null,
      isPro: false,
    });
    await member.put(`/blocks/${formatId(otherMember)}`);
    expect(await fetchItems(member, '/blocks')).toMatchObject([{ id: otherMember.id }]);
    await expectRefusal(member.request('PUT', `/blocks/${formatId(user)}`), 422);

    await member.post('/auth/logout');
    await expectRefusal(member.request('GET', '/me'), 401);
    await createApiClient(server.url, (await anonymous.post('/auth/login', credentials)).token).delete('/me');
    for (const suffix of ['', '/dives', '/shared-dives', '/listings', '/followers', '/following'])
      await expectRefusal(otherMember.request('GET', `/users/${user.id}${suffix}`), 404);
  });

  test('dives, tags and the feed', async () => {
    const [owner, buddy] = await createMemberPair();
    const path = `/dives/${formatId()}`;
    const input = { ...DIVE, ...buildOptionals(DIVE_OPTIONAL_FIELDS) };
    const dive = expectModel('Dive', await owner.put(path, input));
    expect(dive).toMatchObject({
      ownerId: owner.id,
      number: 1,
      startAt: '2019-08-08T23:30:00.000Z',
      updatedAt: '2019-08-10T09:00:00.000Z',
    });
    expect(await owner.put(path, input)).toEqual(dive);
    expect(await owner.put(path, { ...input, maxDepthM: 5, updatedAt: '2019-08-10T08:00:00Z' })).toEqual(dive);
    await owner.put(path, {
      ...input,
      sharedToFeed: true,
      photoKeys: [await uploadPhotoKey(owner)],
      updatedAt: '2019-08-10T09:30:00Z',
    });
    await expectRefusal(owner.request('PUT', path, { ...input, startBar: 50, endBar: 200, durationMin: 0 }), 422, {
      fields: { endBar: {}, durationMin: {} },
    });

    await expectRefusal(owner.request('PUT', `${path}/buddies/${formatId(owner)}`), 422);
    await owner.put(`${path}/buddies/${formatId(buddy)}`);
    const [tag] = await fetchItems(buddy, '/buddy-tags', 'BuddyTag');
    expect(tag.dive).toMatchObject({ id: dive.id, photos: [{ width: 64, height: 48 }] });
    for (const fieldName of ['number', 'buddyNames']) expect(await buddy.get(path)).not.toHaveProperty(fieldName);
    const acceptTag = (fields: object) =>
      buddy.post(`${path}/buddies/me/accept`, {
        ...fields,
        ...buildOptionals('updatedAt includePersonalFields overrides'),
      });
    const copy = expectModel('Dive', await acceptTag({ copyId: formatId() }));
    expect(copy).toMatchObject({ ownerId: buddy.id, sourceDiveId: dive.id, groupId: dive.groupId });
    for (const fields of [{ copyId: formatId(copy) }, { copyId: formatId() }, { existingDiveId: formatId(copy) }])
      expect((await acceptTag(fields)).id).toBe(copy.id);
    expect(await fetchItems(owner, '/dives', 'Dive')).toMatchObject([
      { buddies: [{ user: { id: buddy.id }, state: 'accepted' }] },
    ]);
    await buddy.delete(`${path}/buddies/${formatId(buddy)}`);

    const post = await owner.put(`/posts/${formatId()}`, {
      text: 'Turtle',
      visibility: 'public',
      ...buildOptionals('photoKeys'),
    });
    expect(await fetchItems(owner, '/feed')).toMatchObject([
      { kind: 'post', post },
      { kind: 'dive', dive: { id: dive.id } },
    ]);
    for (const itemPath of [path, `/posts/${formatId(post)}`]) {
      await buddy.put(`${itemPath}/like`);
      const comment = await buddy.post(`${itemPath}/comments`, { text: 'Great' });
      expect(await fetchItems(owner, `${itemPath}/comments`, 'Comment')).toEqual([{ ...comment, authorId: buddy.id }]);
      await buddy.delete(`/comments/${formatId(comment)}`);
    }

    const { nextCursor } = await owner.get('/dives/changes?cursor=');
    await owner.delete(`${path}?updatedAt=2019-08-10T10:00:00Z`);
    await owner.put(path, input);
    expect(await owner.get(`/dives/changes?cursor=${nextCursor}`)).toMatchObject({
      items: [{ id: dive.id, deletedAt: '2019-08-10T10:00:00.000Z' }],
      nextCursor: expect.any(String),
      hasMore: false,
    });
  });

  test('market and chat', async () => {
    const [seller, buyer] = await createMemberPair();
    const path = `/listings/${formatId()}`;
    const input = {
      ...PLACE,
      title: `Regulator ${modeName}`,
      category: 'regulator',
      condition: 'like_new',
      priceCents: 2 ** 32,
      currency: 'IDR',
      description: '',
      photoKeys: [await uploadPhotoKey(seller)],
      ...buildOptionals('brand locality gearAttributes'),
    };
    const listing = await seller.put(path, input);
    expect(await seller.put(path, input)).toEqual({ ...listing, sellerId: seller.id, priceCents: 2 ** 32 });
    const filters = `q=${modeName}&category=regulator&condition=like_new&currency=IDR&minPriceCents=0&maxPriceCents=${2 ** 32}&countryCode=MT&lat=36&lng=14&radiusKm=50`;
    for (const sort of ['newest', 'distance', 'price_asc', 'price_desc'])
      expect(await fetchItems(buyer, `/listings?${filters}&sort=${sort}`, 'Listing')).toMatchObject([listing]);
    for (const query of ['minPriceCents=0', 'sort=price_asc'])
      await expectRefusal(buyer.request('GET', `/listings?${query}`), 422);

    const conversation = await buyer.post('/conversations', {
      listingId: formatId(listing),
      ...buildOptionals('userId'),
    });
    expect(conversation.memberIds).toEqual([buyer.id, seller.id]);
    const conversationId = formatId(conversation);
    const [sellerSocket, buyerSocket] = await Promise.all([seller.connectSocket(), buyer.connectSocket()]);
    const messageId = formatId();
    buyerSocket.emit('message:send', { id: messageId, conversationId, text: 'Hello', ...buildOptionals('photoKey') });
    const [ack, message] = await Promise.all([
      waitForEvent(buyerSocket, 'message:ack'),
      waitForEvent(sellerSocket, 'message:new'),
      waitForEvent(sellerSocket, 'notification:new'),
    ]);
    expect(ack).toEqual({ id: messageId, message: { ...message, senderId: buyer.id, sequence: 1, readAt: null } });
    expect(await fetchItems(seller, '/conversations', 'Conversation')).toMatchObject([
      { kind: 'product', listingId: listing.id, listing: { id: listing.id }, lastMessage: message, unreadCount: 1 },
    ]);
    sellerSocket.emit('message:read', { conversationId, sequence: 1 });
    const { readAt, ...receipt } = await waitForEvent(buyerSocket, 'message:read');
    expect(receipt).toEqual({ conversationId: conversation.id, sequence: 1, userId: seller.id });
    expect(await fetchItems(buyer, `/conversations/${conversationId}/messages?afterSequence=0`, 'Message')).toEqual([
      { ...message, readAt },
    ]);

    const offer = await buyer.put(`/conversations/${conversationId}/offers/${formatId()}`, { priceCents: 100 });
    const offerPaths = ['accept', 'decline', 'withdraw'].map((action) => `/offers/${formatId(offer)}/${action}`);
    const expectOfferConflicts = () =>
      Promise.all(
        [seller, seller, buyer].map((member, index) => expectRefusal(member.request('POST', offerPaths[index]), 409)),
      );
    await seller.put(`${path}/status`, { status: 'reserved', ...buildOptionals('buyerId') });
    await expectOfferConflicts();
    await seller.put(`${path}/status`, { status: 'available', ...buildOptionals('buyerId') });
    await seller.post(offerPaths[0]);
    await expectOfferConflicts();
    expect(await seller.put(`${path}/status`, { status: 'sold', buyerId: formatId(buyer) })).toMatchObject({
      status: 'sold',
      buyerId: buyer.id,
    });
  });

  test('sites', async () => {
    const [creator, contributor] = await createMemberPair();
    const lat = optionalValue === null ? -16 : -18;
    const input = {
      name: 'Rainbow Reef',
      type: 'reef',
      lat,
      lng: -179.9,
      countryCode: 'FJ',
      minDepthM: 5,
      maxDepthM: 27.5,
      level: 'advanced',
      description: '',
      ...buildOptionals('entryType hazards photoKeys vesselName yearSunk lengthM confirmDuplicate baseRevision'),
    };
    const [path, duplicatePath] = [`/sites/${formatId()}`, `/sites/${formatId()}`];
    const site = expectModel('Site', await creator.put(path, input));
    expect(await creator.put(path, input)).toEqual({ ...site, creatorId: creator.id, description: '' });
    await expectRefusal(creator.request('PUT', duplicatePath, input), 409, {
      code: 'site_possible_duplicate',
      candidates: [{ id: site.id }],
    });
    for (const suffix of ['', '/dives', '/revisions'])
      await expectRefusal(creator.request('GET', duplicatePath + suffix), 404);
    expect(
      await creator.get(`/sites/clusters?west=177&south=${lat - 0.5}&east=-178&north=${lat + 0.5}&zoom=9&type=reef`),
    ).toMatchObject({
      items: [{ lat, lng: -179.9, siteCount: 1, site: { id: site.id } }],
    });
    expect(
      await fetchItems(
        creator,
        `/sites?q=rainbow&type=reef&maxDepthM=30&countryCode=FJ&lat=${lat}&lng=180&sort=distance&limit=1`,
        'Site',
      ),
    ).toMatchObject([{ id: site.id }]);

    for (const action of ['reject', 'accept']) {
      const suggestion = await contributor.post(`${path}/suggestions`, {
        fieldChanges: { maxDepthM: 30 },
        ...buildOptionals('comment'),
      });
      await creator.post(`/site-suggestions/${formatId(suggestion)}/${action}`, buildOptionals('comment'));
    }
    expect(await fetchItems(creator, `${path}/revisions`)).toHaveLength(2);
    await expectRefusal(creator.request('PUT', path, { ...input, baseRevision: site.revision }), 409, {
      code: 'site_revision_conflict',
    });

    await creator.put(duplicatePath, { ...input, confirmDuplicate: true });
    await moderator.post(`${duplicatePath}/merge`, { targetId: formatId(site) });
    expect(await creator.get(duplicatePath)).toMatchObject({
      id: site.id,
      creator: { id: creator.id },
      contributors: [{ id: contributor.id }],
    });
    await expectRefusal(creator.request('PUT', duplicatePath, input), 409, { code: 'site_merged' });
    expect(await fetchItems(creator, `${duplicatePath}/dives`)).toEqual([]);
  });

  test('centres, reviews, species and moderation', async () => {
    const [owner, author] = await createMemberPair();
    const decideItem = (queue: string, item: object, action = 'approve') =>
      moderator.post(`/moderation/${queue}/${formatId(item)}/${action}`, buildOptionals('reason'));
    const business = await author.put(`/businesses/${formatId()}`, {
      ...PLACE,
      name: 'Blue Bay',
      type: 'school',
      ...buildOptionals('phone website hours siteIds'),
    });
    await decideItem('business-claims', await owner.post(`/businesses/${formatId(business)}/claims`));
    await owner.post('/pro-requests', {
      role: 'divemaster',
      certNumber: '1',
      certPhotoKey: await uploadPhotoKey(owner),
    });
    await decideItem('pro-requests', (await fetchItems(moderator, '/moderation/pro-requests', 'ProRequest'))[0]);
    await owner.patch('/me', { reviewsEnabled: true });

    const reviewInput = { stars: 4, text: 'Good', ...buildOptionals('diveDate') };
    const rating = { ratingAvg: 4, ratingCount: 1 };
    await author.put(`/reviews/pro/${formatId(owner)}`, reviewInput);
    expect(await author.get(`/users/${formatId(owner)}`)).toMatchObject({
      ...rating,
      isPro: true,
      proRole: 'divemaster',
    });
    const review = await author.put(`/reviews/business/${formatId(business)}`, reviewInput);
    await owner.put(`/review-replies/${formatId(review)}`, { text: 'Thanks' });
    expect(await fetchItems(author, `/reviews/business/${formatId(business)}`, 'Review')).toEqual([
      { ...review, authorId: author.id, reply: 'Thanks' },
    ]);
    expect(expectModel('Business', await author.get(`/businesses/${formatId(business)}`))).toMatchObject({
      ...rating,
      ownerId: owner.id,
      verified: true,
    });

    const [targetSpecies] = await fetchItems(author, '/species?q=manta', 'Species');
    const species = await moderator.put(`/species/${formatId()}`, {
      commonName: 'Devilfish',
      scientificName: `Mobula ${modeName}`,
      description: 'Large',
      habitat: 'Open water',
      ...buildOptionals('maxSizeCm depthMinM depthMaxM'),
    });
    const report = await author.post('/reports', {
      targetType: 'species',
      targetId: formatId(species),
      reason: 'Duplicate',
    });
    expect(await fetchItems(moderator, '/moderation/reports', 'Report')).toEqual([
      { ...report, reporterId: author.id, state: 'open' },
    ]);
    expect(await moderator.post(`/species/${formatId(species)}/merge`, { targetId: formatId(targetSpecies) })).toEqual(
      targetSpecies,
    );
    expect(await decideItem('reports', report, 'reject')).toMatchObject({ id: report.id, state: 'closed' });
  });
});

test('a list has 20 items by default and at most 100', async () => {
  const firstPage = await moderator.get('/species');
  const laterItems = await fetchItems(moderator, `/species?limit=80&cursor=${firstPage.nextCursor}`);
  expect(firstPage.items).toHaveLength(20);
  expect([...firstPage.items, ...laterItems]).toEqual(await fetchItems(moderator, '/species?limit=100'));
  await expectRefusal(moderator.request('GET', '/species?limit=101'), 422);
});
