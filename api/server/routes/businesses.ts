import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';

export const registerBusinessRoutes: (router: Router, context: ServerContext) => void = () => undefined;
