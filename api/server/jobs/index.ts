import { accountJobs } from './accountJobs.ts';
import { listingJobs } from './listingJobs.ts';
import { mediaJobs } from './mediaJobs.ts';
import type { JobHandlers } from './types.ts';

export const JOB_HANDLERS: JobHandlers = { ...accountJobs, ...listingJobs, ...mediaJobs };

export const JOB_CRONTAB = `
30 3 * * * delete_unreferenced_media
45 3 * * * delete_unused_listing_words
`;
