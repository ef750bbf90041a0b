import { CODE_LIFETIME_MINUTES, type CodeRequest } from '@shotline/core/members/authSchemas';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';

export type CodePurpose = 'sign_in' | 'confirm_phone';

export interface StoredCode {
  userId: string;
  purpose: CodePurpose;
  /** The email address or phone number that the code was sent to. */
  destination: string;
  codeHash: string;
}

const MAX_CODE_ATTEMPTS = 5;
const MAX_ACCOUNTS_PER_PHONE = 3;

/** A confirmed number identifies one account. An unconfirmed number can be on several, which each get a code by mail. */
function buildIdentifiedUsersQuery({ email, phone }: CodeRequest): Sql {
  const condition = email
    ? sql`email = ${email}`
    : sql`phone = ${phone} AND (phone_confirmed_at IS NOT NULL
        OR NOT EXISTS (SELECT FROM users WHERE phone = ${phone} AND phone_confirmed_at IS NOT NULL))`;
  return sql`SELECT id FROM users WHERE ${condition} ORDER BY created_at LIMIT ${MAX_ACCOUNTS_PER_PHONE}`;
}

export function listIdentifiedUsers(database: Queryable, identifier: CodeRequest): Promise<{ id: string }[]> {
  return database.queryRows(buildIdentifiedUsersQuery(identifier));
}

function listCodes(database: Queryable, purpose: CodePurpose, userIds: Sql): Promise<StoredCode[]> {
  return database.queryRows(sql`
    SELECT user_id, purpose, destination, code_hash FROM one_time_codes
    WHERE purpose = ${purpose} AND user_id IN (${userIds})`);
}

export function listSignInCodes(database: Queryable, identifier: CodeRequest): Promise<StoredCode[]> {
  return listCodes(database, 'sign_in', buildIdentifiedUsersQuery(identifier));
}

export function listPhoneConfirmationCodes(database: Queryable, userId: string): Promise<StoredCode[]> {
  return listCodes(database, 'confirm_phone', sql`${userId}`);
}

export async function replaceCode(database: Queryable, code: StoredCode): Promise<void> {
  await database.execute(sql`
    INSERT INTO one_time_codes (user_id, purpose, destination, code_hash, expires_at)
    VALUES (${code.userId}, ${code.purpose}, ${code.destination}, ${code.codeHash},
      now() + make_interval(mins => ${CODE_LIFETIME_MINUTES}))
    ON CONFLICT (user_id) DO UPDATE SET
      purpose = excluded.purpose, destination = excluded.destination, code_hash = excluded.code_hash,
      expires_at = excluded.expires_at, attempt_count = 0`);
}

/** Counts one attempt. Returns false when the code is expired, replaced or out of attempts. */
export async function recordCodeAttempt(database: Queryable, { userId, codeHash }: StoredCode): Promise<boolean> {
  const rowCount = await database.execute(sql`
    UPDATE one_time_codes SET attempt_count = attempt_count + 1
    WHERE user_id = ${userId} AND code_hash = ${codeHash} AND attempt_count < ${MAX_CODE_ATTEMPTS} AND expires_at > now()`);
  return rowCount === 1;
}

/** Deletes the member's code; with `codeHash`, only that code. Returns false when there was none. */
export async function deleteCode(database: Queryable, userId: string, codeHash?: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    DELETE FROM one_time_codes WHERE user_id = ${userId} AND code_hash = coalesce(${codeHash}, code_hash)`);
  return rowCount === 1;
}
