import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';
import { createAuthentication } from '../middleware/authentication.ts';
import { registerAccountRoutes } from './account.ts';
import { registerAuthRoutes } from './auth.ts';
import { registerBuddyTagRoutes } from './buddyTags.ts';
import { registerBusinessRoutes } from './businesses.ts';
import { registerChatRoutes } from './chat.ts';
import { registerDiveRoutes } from './dives.ts';
import { registerFeedRoutes } from './feed.ts';
import { registerHealthRoutes } from './health.ts';
import { registerListingRoutes } from './listings.ts';
import { registerMediaRoutes } from './media.ts';
import { registerMemberRoutes } from './members.ts';
import { registerModerationRoutes } from './moderation.ts';
import { registerNotificationRoutes } from './notifications.ts';
import { registerReviewRoutes } from './reviews.ts';
import { registerSiteSuggestionRoutes } from './siteSuggestions.ts';
import { registerSiteRoutes } from './sites.ts';
import { registerSpeciesRoutes } from './species.ts';

export function registerRoutes(router: Router, context: ServerContext): void {
  registerHealthRoutes(router, context);
  registerAuthRoutes(router, context);

  // Every route below requires a bearer token.
  router.use(createAuthentication(context));
  registerAccountRoutes(router, context);
  registerBuddyTagRoutes(router, context);
  registerBusinessRoutes(router, context);
  registerChatRoutes(router, context);
  registerDiveRoutes(router, context);
  registerFeedRoutes(router, context);
  registerListingRoutes(router, context);
  registerMediaRoutes(router, context);
  registerMemberRoutes(router, context);
  registerModerationRoutes(router, context);
  registerNotificationRoutes(router, context);
  registerReviewRoutes(router, context);
  registerSiteSuggestionRoutes(router, context);
  registerSiteRoutes(router, context);
  registerSpeciesRoutes(router, context);
}
