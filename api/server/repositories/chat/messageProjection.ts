import sql from 'sql-template-tag';
import { PHOTO_JSON } from '../photos.ts';

/** An `Offer` for the offers row named `offer`. */
export const OFFER_JSON = sql`json_build_object(
  'id', offer.id, 'conversationId', offer.conversation_id, 'senderId', offer.sender_id,
  'priceCents', offer.price_cents, 'currency', offer.currency, 'state', offer.state)`;

/** A `Message` for the messages row named `message`. It reads media, not photos, so it also works in the inserting statement. */
export const MESSAGE_JSON = sql`json_build_object(
  'id', message.id, 'conversationId', message.conversation_id, 'sequence', message.sequence, 'senderId', message.sender_id,
  'text', CASE WHEN message.hidden_at IS NULL THEN message.text END,
  'photoKey', CASE WHEN message.hidden_at IS NULL THEN message.photo_key END,
  'photos', CASE WHEN message.hidden_at IS NULL AND message.photo_key IS NOT NULL THEN (
    SELECT json_build_array(${PHOTO_JSON})
    FROM media WHERE storage_key = message.photo_key) ELSE '[]' END,
  'offer', CASE WHEN message.offer_id IS NOT NULL THEN (
    SELECT ${OFFER_JSON} FROM offers offer WHERE offer.id = message.offer_id) END,
  'event', message.event, 'isHidden', message.hidden_at IS NOT NULL,
  'sentAt', format_timestamp(message.sent_at), 'readAt', format_timestamp(message.read_at))`;
