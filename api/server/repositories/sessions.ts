import { createHash, randomBytes } from 'node:crypto';
import type { MemberRole } from '@shotline/core/members/types';
import sql from 'sql-template-tag';
import type { Queryable } from '../lib/database.ts';

interface SessionRow {
  sessionId: string;
  /** Null when the account was deleted. */
  userId: string | null;
  role: MemberRole;
  isSuspended: boolean;
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the new session's bearer token. Only its hash is stored. */
export async function createSession(database: Queryable, userId: string, canResetAccount = false): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.execute(sql`
    INSERT INTO sessions (token_hash, user_id, can_reset_account)
    VALUES (${hashToken(token)}, ${userId}, ${canResetAccount})`);
  return token;
}

export function findSession(database: Queryable, token: string): Promise<SessionRow | undefined> {
  return database.queryOptionalRow(sql`
    SELECT sessions.id AS session_id, sessions.user_id, users.role, users.suspended_at IS NOT NULL AS is_suspended
    FROM sessions LEFT JOIN users ON users.id = sessions.user_id
    WHERE sessions.token_hash = ${hashToken(token)}`);
}

/** True during the first hour of the session that confirmed the account's email address. */
export async function canSessionResetAccount(database: Queryable, sessionId: string): Promise<boolean> {
  const row = await database.queryOptionalRow(sql`
    SELECT FROM sessions WHERE id = ${sessionId} AND can_reset_account AND created_at > now() - interval '1 hour'`);
  return row !== undefined;
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await database.execute(sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

export async function listSessionIds(database: Queryable, userId: string): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`SELECT id FROM sessions WHERE user_id = ${userId}`);
  return rows.map((row) => row.id);
}

/** Returns the ids of the deleted sessions. */
export async function deleteUserSessions(
  database: Queryable,
  userId: string,
  exceptSessionId?: string,
): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    DELETE FROM sessions WHERE user_id = ${userId} AND id IS DISTINCT FROM ${exceptSessionId}::uuid RETURNING id`);
  return rows.map((row) => row.id);
}
