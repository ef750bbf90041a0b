import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';

export const registerReviewRoutes: (router: Router, context: ServerContext) => void = () => undefined;
