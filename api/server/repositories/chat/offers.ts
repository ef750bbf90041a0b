import type { Offer, OfferState } from '@shotline/core/chat/types';
import sql from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { OFFER_JSON } from './messageProjection.ts';

/** Has no access check. */
export async function findOffer(database: Queryable, offerId: string): Promise<Offer | undefined> {
  const row = await database.queryOptionalRow<{ offer: Offer }>(
    sql`SELECT ${OFFER_JSON} AS offer FROM offers offer WHERE id = ${offerId}`,
  );
  return row?.offer;
}

/** Returns false when `offer.id` exists. */
export async function insertOffer(transaction: Queryable, offer: Offer): Promise<boolean> {
  const rowCount = await transaction.execute(sql`
    INSERT INTO offers (id, conversation_id, sender_id, price_cents, currency)
    VALUES (${offer.id}, ${offer.conversationId}, ${offer.senderId}, ${offer.priceCents}, ${offer.currency})
    ON CONFLICT (id) DO NOTHING`);
  return rowCount === 1;
}

/** Sets the state of each conversation's open offer. Returns the ids of those offers' messages. */
export async function updateOpenOffers(
  transaction: Queryable,
  conversationIds: string[],
  state: OfferState,
): Promise<string[]> {
  const rows = await transaction.queryRows<{ id: string }>(sql`
    UPDATE offers SET state = ${state} FROM messages
    WHERE offers.conversation_id = ANY(${conversationIds}::uuid[]) AND offers.state = 'open' AND messages.offer_id = offers.id
    RETURNING messages.id`);
  return rows.map((row) => row.id);
}
