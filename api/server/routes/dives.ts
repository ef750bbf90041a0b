import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';

export const registerDiveRoutes: (router: Router, context: ServerContext) => void = () => undefined;
