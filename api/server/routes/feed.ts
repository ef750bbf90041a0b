import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';

export const registerFeedRoutes: (router: Router, context: ServerContext) => void = () => undefined;
