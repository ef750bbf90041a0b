import type { ProRole } from '@shotline/core/members/types';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import type { MemberClient } from '../server/apiClient.ts';
import { getSampleId, type SeedContext } from './context.ts';
import type { SampleMembers } from './members.ts';
import { createUnderwaterPicture } from './pictures.ts';

function createCertificatePicture(holderName: string, title: string, certNumber: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" font-family="sans-serif">
    <rect width="1200" height="800" fill="#d8c7a8"/>
    <g transform="rotate(-3 600 400)">
      <rect x="110" y="100" width="980" height="600" rx="44" fill="#0b3954"/>
      <path d="M110 520q245-90 490 0t490 0v136a44 44 0 0 1-44 44H154a44 44 0 0 1-44-44z" fill="#1287b5"/>
      <rect x="830" y="170" width="200" height="240" rx="20" fill="#e2f3fa"/>
      <circle cx="930" cy="265" r="48" fill="#7fa6ba"/><path d="M850 410a80 85 0 0 1 160 0z" fill="#7fa6ba"/>
      <text x="170" y="210" font-size="34" fill="#9fd8ee">SAMPLE DIVING AGENCY</text>
      <text x="170" y="310" font-size="68" font-weight="bold" fill="#fff">${title}</text>
      <text x="170" y="395" font-size="48" fill="#fff">${holderName}</text>
      <text x="170" y="640" font-size="48" fill="#fff">No. ${certNumber}</text>
    </g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

async function requestProBadge(member: MemberClient, role: ProRole, title: string, certNumber: string): Promise<void> {
  const photo = await member.uploadImage(await createCertificatePicture(member.account.displayName, title, certNumber));
  await member.post('/pro-requests', { role, certNumber, certPhotoKey: photo.storageKey });
}

async function seedReports({ chloe, kenji, owner, tom, wayan }: SampleMembers): Promise<void> {
  const photo = await tom.uploadImage(await createUnderwaterPicture('amphora', 1));
  const post = await tom.put(`/posts/${getSampleId('post', 'tom')}`, {
    text: 'Found this off Xlendi. Anyone fancy helping me lift it next weekend? It would look great in the garden.',
    visibility: 'public',
    photoKeys: [photo.storageKey],
  });
  await owner.post('/reports', {
    targetType: 'post',
    targetId: post.id,
    reason: 'Asks for help taking an antiquity from a protected site.',
  });
  await kenji.post('/reports', {
    targetType: 'site',
    targetId: getSampleId('site', 'Um El Faroud'),
    reason: 'The exit ladder was lost in a storm. The page should say so.',
  });
  const comment = await tom.post(`/posts/${post.id}/comments`, {
    text: 'Spare me the lectures, you lot are such bores.',
  });
  await chloe.post('/reports', { targetType: 'comment', targetId: comment.id, reason: 'Rude to other members.' });
  const [species] = (await wayan.get('/species?q=manta')).items;
  await wayan.post('/reports', {
    targetType: 'species',
    targetId: species.id,
    reason: 'Please add that divers should stay off the cleaning stations.',
  });
}

async function seedUpheldReport({ kenji, moderator, tom }: SampleMembers): Promise<void> {
  const post = await tom.put(`/posts/${getSampleId('post', 'tom-hidden')}`, {
    text: 'Nitrox cards for sale, no course needed. Message me.',
    visibility: 'public',
  });
  const report = await kenji.post('/reports', { targetType: 'post', targetId: post.id, reason: 'Sells forged cards.' });
  await moderator.post(`/moderation/reports/${report.id}/approve`, { reason: 'Says it was a joke.' });
}

export async function seedModeration({ members, database }: SeedContext): Promise<void> {
  await Promise.all([
    requestProBadge(members.wayan, 'divemaster', 'Divemaster', 'DM-482113'),
    requestProBadge(members.chloe, 'other', 'Dive Guide', 'GP-20931'),
    seedReports(members),
    seedUpheldReport(members),
  ]);
  await database.execute(sql`UPDATE pro_requests SET created_at = created_at - interval '1 day'`);
  await database.execute(sql`UPDATE reports SET created_at = created_at - interval '3 hours'`);
}
