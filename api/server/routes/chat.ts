import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';

export const registerChatRoutes: (router: Router, context: ServerContext) => void = () => undefined;
