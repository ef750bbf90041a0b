import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';

export const registerModerationRoutes: (router: Router, context: ServerContext) => void = () => undefined;
