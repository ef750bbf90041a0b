import { ACCOUNT_CASES } from './accounts.ts';
import { BUSINESS_CASES } from './businesses.ts';
import { DIVE_CASES } from './dives.ts';
import { FEED_CASES } from './feed.ts';
import { GUIDE_CASES } from './guides.ts';
import { MARKET_CASES } from './market.ts';
import { MODERATION_CASES } from './moderation.ts';

export const ROUTE_CASES = [
  ...ACCOUNT_CASES,
  ...DIVE_CASES,
  ...FEED_CASES,
  ...MARKET_CASES,
  ...GUIDE_CASES,
  ...BUSINESS_CASES,
  ...MODERATION_CASES,
];
