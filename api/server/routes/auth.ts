import {
  codeRequestSchema,
  codeSignInSchema,
  passwordSignInSchema,
  registrationSchema,
} from '@shotline/core/members/authSchemas';
import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';
import { parseBody } from '../lib/input.ts';
import { requestSignInCode, signInWithCode } from '../services/accounts/codeSignIn.ts';
import { signInWithPassword } from '../services/accounts/passwords.ts';
import { registerAccount } from '../services/accounts/registration.ts';

export function registerAuthRoutes(router: Router, context: ServerContext): void {
  router.post('/auth/register', async (request, response) => {
    response.json(await registerAccount(context, parseBody(registrationSchema, request.body), request.ip));
  });

  router.post('/auth/login', async (request, response) => {
    response.json(await signInWithPassword(context, parseBody(passwordSignInSchema, request.body), request.ip));
  });

  router.post('/auth/code/request', async (request, response) => {
    await requestSignInCode(context, parseBody(codeRequestSchema, request.body));
    response.status(202).json({});
  });

  router.post('/auth/code/verify', async (request, response) => {
    response.json(await signInWithCode(context, parseBody(codeSignInSchema, request.body)));
  });
}
