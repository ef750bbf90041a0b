import type { Account } from '@shotline/core/members/types';
import type { Realtime, ServerContext } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { getAccount, lockUsers } from '../../repositories/members.ts';

export function emitAccountChange(transaction: Transaction, realtime: Realtime, userId: string): void {
  transaction.afterCommit(() => realtime.emitToUser(userId, 'account:changed', {}));
}

/** Runs `applyChange` under the account's row lock, notifies the member's devices and returns the changed account. */
export function runAccountChange(
  { database, realtime }: ServerContext,
  userId: string,
  applyChange: (transaction: Transaction, account: Account) => Promise<void>,
): Promise<Account> {
  return database.runTransaction(async (transaction) => {
    await lockUsers(transaction, [userId]);
    await applyChange(transaction, await getAccount(transaction, userId));
    emitAccountChange(transaction, realtime, userId);
    return getAccount(transaction, userId);
  });
}
