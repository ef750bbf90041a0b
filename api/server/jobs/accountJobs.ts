import type { JobHandlers } from './types.ts';

export const accountJobs = {} satisfies Partial<JobHandlers>;
