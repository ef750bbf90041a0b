import type { BusinessClaim } from '../businesses/types.ts';
import type { SiteSuggestion } from '../sites/types.ts';
import type { ProRequest } from './proRequests.ts';
import type { Report, UpheldReport } from './reports.ts';

/** The item type of each `ModerationList`. */
export interface QueueItems {
  'pro-requests': ProRequest;
  'business-claims': BusinessClaim;
  reports: Report;
  'site-suggestions': SiteSuggestion;
  'upheld-reports': UpheldReport;
}
