import type { AuthResult } from '@shotline/core/members/types';
import { ApiError } from '../../lib/apiError.ts';
import type { Transaction } from '../../lib/database.ts';
import type { Credentials } from '../../repositories/accounts/credentials.ts';
import { getAccount } from '../../repositories/members.ts';
import { createSession } from '../../repositories/sessions.ts';

/** Starts a session for a member whose password or code was verified. Throws 401 for a suspended account. */
export async function startSession(
  transaction: Transaction,
  { id, isSuspended }: Pick<Credentials, 'id' | 'isSuspended'>,
  canResetAccount = false,
): Promise<AuthResult> {
  if (isSuspended) throw new ApiError(401, 'account_suspended', 'The account is suspended');
  return { token: await createSession(transaction, id, canResetAccount), user: await getAccount(transaction, id) };
}
