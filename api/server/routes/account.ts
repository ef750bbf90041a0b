import {
  accountResetSchema,
  passwordChangeSchema,
  phoneConfirmationSchema,
  phoneUpdateSchema,
} from '@shotline/core/members/authSchemas';
import { accountUpdateSchema } from '@shotline/core/members/schemas';
import type { Router } from 'express';
import type { ServerContext } from '../lib/context.ts';
import { parseBody } from '../lib/input.ts';
import { exportAccount } from '../repositories/accounts/accountExport.ts';
import { getAccount } from '../repositories/members.ts';
import { deleteSession } from '../repositories/sessions.ts';
import { deleteAccount, resetAccount } from '../services/accounts/deletion.ts';
import { changePassword } from '../services/accounts/passwords.ts';
import { confirmPhone, savePhone } from '../services/accounts/phone.ts';
import { saveProfile } from '../services/accounts/profile.ts';

export function registerAccountRoutes(router: Router, context: ServerContext): void {
  const { database, realtime } = context;

  router.get('/me', async (request, response) => {
    response.json(await getAccount(database, request.viewer.id));
  });

  router.patch('/me', async (request, response) => {
    response.json(await saveProfile(context, request.viewer.id, parseBody(accountUpdateSchema, request.body)));
  });

  router.delete('/me', async (request, response) => {
    await deleteAccount(context, request.viewer.id);
    response.status(204).end();
  });

  router.post('/me/reset', async (request, response) => {
    response.json(await resetAccount(context, request.viewer, parseBody(accountResetSchema, request.body).newPassword));
  });

  router.get('/me/export', async (request, response) => {
    response.json(await exportAccount(database, request.viewer.id));
  });

  router.put('/me/password', async (request, response) => {
    await changePassword(context, request.viewer, parseBody(passwordChangeSchema, request.body), request.ip);
    response.status(204).end();
  });

  router.put('/me/phone', async (request, response) => {
    response.json(await savePhone(context, request.viewer.id, parseBody(phoneUpdateSchema, request.body).phone));
  });

  router.post('/me/phone/confirm', async (request, response) => {
    const { code } = parseBody(phoneConfirmationSchema, request.body);
    response.json(await confirmPhone(context, request.viewer.id, code));
  });

  router.post('/auth/logout', async (request, response) => {
    await deleteSession(database, request.viewer.sessionId);
    realtime.disconnectSessions([request.viewer.sessionId]);
    response.status(204).end();
  });
}
