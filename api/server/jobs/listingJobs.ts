import type { JobHandlers } from './types.ts';

export const listingJobs = {} satisfies Partial<JobHandlers>;
