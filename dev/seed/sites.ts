import type { SuggestionInput } from '@shotline/core/sites/schemas';
import type { SiteSuggestion } from '@shotline/core/sites/types';
import sql from 'sql-template-tag';
import type { MemberClient } from '../server/apiClient.ts';
import { getSampleId, type SeedContext } from './context.ts';
import type { SampleMemberName, SampleMembers } from './members.ts';
import { createUnderwaterPicture } from './pictures.ts';
import SAMPLE_SITES from './sampleSites.json' with { type: 'json' };

async function uploadPicture(member: MemberClient, iconName: string, variant: number): Promise<string> {
  return (await member.uploadImage(await createUnderwaterPicture(iconName, variant))).storageKey;
}

function suggestEdit(author: MemberClient, siteName: string, input: SuggestionInput): Promise<SiteSuggestion> {
  return author.post(`/sites/${getSampleId('site', siteName)}/suggestions`, input);
}

async function seedSuggestions({ diver, pro, owner, kenji, chloe }: SampleMembers): Promise<void> {
  const acceptedSuggestions = [
    await suggestEdit(kenji, 'SS Thistlegorm', {
      fieldChanges: { photoKeys: [await uploadPicture(kenji, 'ship-wheel', 2)] },
    }),
    await suggestEdit(chloe, 'SS Thistlegorm', {
      fieldChanges: { minDepthM: 15 },
      comment: 'My computer read 15 m on top of the bridge.',
    }),
    await suggestEdit(diver, 'SS Thistlegorm', {
      fieldChanges: {
        hazards:
          'Strong current and many mooring lines: note which one is yours. Overhead environment in the holds. Do not touch the shells in hold 4.',
      },
    }),
  ];
  for (const { id } of acceptedSuggestions) await pro.post(`/site-suggestions/${id}/accept`);

  await suggestEdit(kenji, 'P29', {
    fieldChanges: { maxDepthM: 38, entryType: 'both', photoKeys: [await uploadPicture(kenji, 'boat-propeller', 1)] },
    comment: 'I had 38 m in the scour under the stern on Saturday. The centres run boats to her too.',
  });
  await suggestEdit(owner, 'Silfra', {
    fieldChanges: { level: 'advanced' },
    comment: 'The park asks for a drysuit certificate or ten logged drysuit dives.',
  });
}

export async function seedSites({ members, database }: SeedContext): Promise<void> {
  await Promise.all(
    SAMPLE_SITES.map(async ({ creator, iconNames, ...fields }, siteIndex) => {
      const member = members[creator as SampleMemberName];
      const photoKeys = await Promise.all(
        iconNames.map((iconName, index) => uploadPicture(member, iconName, siteIndex + index)),
      );
      await member.put(`/sites/${getSampleId('site', fields.name)}`, { ...fields, photoKeys });
    }),
  );

  // Leaves one site to a former member, so that its suggestion reaches the moderators' queue.
  const orphanedSiteId = getSampleId('site', 'Silfra');
  await database.execute(sql`UPDATE sites SET creator_id = NULL WHERE id = ${orphanedSiteId}`);
  await database.execute(sql`UPDATE site_revisions SET editor_id = NULL WHERE site_id = ${orphanedSiteId}`);

  await seedSuggestions(members);
  await database.execute(sql`UPDATE sites SET created_at = now() - make_interval(days => 400 + length(description))`);
  await database.execute(sql`
    UPDATE site_revisions SET created_at = CASE
      WHEN site_revisions.revision = 1 THEN sites.created_at
      ELSE now() - make_interval(days => 9 + 40 * (sites.revision - site_revisions.revision)) END
    FROM sites WHERE sites.id = site_id`);
  await database.execute(sql`
    UPDATE site_suggestions SET created_at = now() - CASE state WHEN 'pending' THEN interval '7 hours' ELSE interval '9 days' END`);
  await database.execute(sql`
    UPDATE notifications SET created_at = site_suggestions.created_at, read_at = CASE WHEN state <> 'pending' THEN now() END
    FROM site_suggestions WHERE site_suggestions.id = target_id`);
}
