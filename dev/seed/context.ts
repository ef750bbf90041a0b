import type { Queryable } from '@shotline/api/lib/database';
import { v5 as createNamedUuid } from 'uuid';
import type { SampleMembers } from './members.ts';

/** Content is created through the REST API as `members`. `database` is for backdating timestamps. */
export interface SeedContext {
  members: SampleMembers;
  database: Queryable;
  baseUrl: string;
}

/** The fixed id of a sample record, such as getSampleId('site', 'Shark Reef'). */
export function getSampleId(resourceName: string, recordName: string): string {
  return createNamedUuid(`shotline://${resourceName}/${recordName}`, createNamedUuid.URL);
}
