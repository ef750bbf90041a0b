import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';

export interface Credentials {
  id: string;
  email: string;
  isEmailConfirmed: boolean;
  phone: string | null;
  isPhoneConfirmed: boolean;
  passwordHash: string;
  isSuspended: boolean;
}

function buildCredentialsQuery(condition: Sql): Sql {
  return sql`
    SELECT id, email, email_confirmed_at IS NOT NULL AS is_email_confirmed, phone,
      phone_confirmed_at IS NOT NULL AS is_phone_confirmed, password_hash, suspended_at IS NOT NULL AS is_suspended
    FROM users WHERE ${condition}`;
}

export function findCredentialsByEmail(database: Queryable, email: string): Promise<Credentials | undefined> {
  return database.queryOptionalRow(buildCredentialsQuery(sql`email = ${email}`));
}

export function findCredentials(database: Queryable, userId: string): Promise<Credentials | undefined> {
  return database.queryOptionalRow(buildCredentialsQuery(sql`id = ${userId}`));
}

export function lockCredentials(transaction: Queryable, userId: string): Promise<Credentials | undefined> {
  return transaction.queryOptionalRow(sql`${buildCredentialsQuery(sql`id = ${userId}`)} FOR NO KEY UPDATE`);
}

/** Returns the new user's id, or undefined when `email` is taken. */
export async function insertUser(
  database: Queryable,
  { email, passwordHash, phone }: Pick<Credentials, 'email' | 'passwordHash' | 'phone'>,
): Promise<string | undefined> {
  const row = await database.queryOptionalRow<{ id: string }>(sql`
    INSERT INTO users (email, password_hash, phone) VALUES (${email}, ${passwordHash}, ${phone})
    ON CONFLICT (email) DO NOTHING RETURNING id`);
  return row?.id;
}

export async function updatePasswordHash(database: Queryable, userId: string, passwordHash: string): Promise<void> {
  await database.execute(sql`UPDATE users SET password_hash = ${passwordHash} WHERE id = ${userId}`);
}

export async function markEmailConfirmed(database: Queryable, userId: string): Promise<void> {
  await database.execute(sql`UPDATE users SET email_confirmed_at = now() WHERE id = ${userId}`);
}

export async function setUnconfirmedPhone(database: Queryable, userId: string, phone: string | null): Promise<void> {
  await database.execute(sql`UPDATE users SET phone = ${phone}, phone_confirmed_at = NULL WHERE id = ${userId}`);
}

/** Confirms `phone` for `userId` and removes it from the account that confirmed it earlier: carriers reassign numbers. */
export async function markPhoneConfirmed(transaction: Queryable, userId: string, phone: string): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${phone}))`);
  await transaction.execute(sql`
    UPDATE users SET phone = NULL, phone_confirmed_at = NULL
    WHERE phone = ${phone} AND phone_confirmed_at IS NOT NULL AND id <> ${userId}`);
  await transaction.execute(sql`UPDATE users SET phone_confirmed_at = now() WHERE id = ${userId}`);
}

export async function grantModeratorRole(database: Queryable, userId: string): Promise<void> {
  await database.execute(sql`UPDATE users SET role = 'moderator' WHERE id = ${userId}`);
}
