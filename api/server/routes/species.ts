import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';

export const registerSpeciesRoutes: (router: Router, context: ServerContext) => void = () => undefined;
