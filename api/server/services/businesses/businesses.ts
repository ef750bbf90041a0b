import { getWebsiteUrl } from '@shotline/core/businesses/contact';
import type { BusinessInput } from '@shotline/core/businesses/schemas';
import type { Business } from '@shotline/core/businesses/types';
import { createForbiddenError, createNotFoundError, createValidationError } from '../../lib/apiError.ts';
import type { Viewer } from '../../lib/context.ts';
import type { Database, Queryable } from '../../lib/database.ts';
import {
  findBusiness,
  lockLinkedSites,
  replaceLinkedSites,
  upsertBusiness,
} from '../../repositories/businesses/businesses.ts';

function normalizeInput(input: BusinessInput): BusinessInput {
  return {
    ...input,
    name: input.name.trim(),
    phone: input.phone?.trim() || null,
    website: getWebsiteUrl(input.website ?? ''),
    hours: input.hours?.trim() || null,
  };
}

export async function getBusiness(database: Queryable, viewer: Viewer, id: string): Promise<Business> {
  const business = await findBusiness(database, viewer, id);
  if (!business) throw createNotFoundError('Business', id);
  return business;
}

export function saveBusiness(database: Database, viewer: Viewer, id: string, input: BusinessInput): Promise<Business> {
  return database.runTransaction(async (transaction) => {
    const siteIds = await lockLinkedSites(transaction, input.siteIds ?? []);
    if (siteIds.length < new Set(input.siteIds).size)
      throw createValidationError({ siteIds: { code: 'linked_site_unavailable' } });
    if (!(await upsertBusiness(transaction, viewer, id, normalizeInput(input))))
      throw createForbiddenError(`The caller cannot edit business ${id}`);
    await replaceLinkedSites(transaction, id, siteIds);
    return getBusiness(transaction, viewer, id);
  });
}
