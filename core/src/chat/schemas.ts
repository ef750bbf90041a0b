import { number, object, string, type InferType } from 'yup';
import { MAX_POSTGRES_INTEGER } from '../common/limits.ts';
import { pageQuerySchema } from '../common/paging.ts';
import { createTextSchema, uuidSchema } from '../common/schemas.ts';
import { priceCentsSchema } from '../money/money.ts';
import { CONVERSATION_ROLES } from './types.ts';

export const MAX_MESSAGE_LENGTH = 2000;

export const sequenceSchema = number().integer().min(0).max(MAX_POSTGRES_INTEGER);

/** Exactly one of `userId` and `listingId`. */
export const conversationInputSchema = object({
  userId: uuidSchema
    .nullable()
    .test('required', (userId, { parent }) => userId != null || parent.listingId != null)
    .test('invalid', (userId, { parent }) => userId == null || parent.listingId == null),
  listingId: uuidSchema.nullable(),
});

export const conversationQuerySchema = pageQuerySchema.shape({
  role: string().oneOf(CONVERSATION_ROLES),
  listingId: uuidSchema,
});

export const messageQuerySchema = pageQuerySchema.shape({ afterSequence: sequenceSchema });

export const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH);

export const messageInputSchema = object({
  id: uuidSchema.required(),
  conversationId: uuidSchema.required(),
  text: messageTextSchema
    .nullable()
    .test('required', (text, { parent }) => parent.photoKey != null || Boolean(text?.trim())),
  photoKey: uuidSchema.nullable(),
});

export const readInputSchema = object({ conversationId: uuidSchema.required(), sequence: sequenceSchema.required() });

export const offerInputSchema = object({
  priceCents: priceCentsSchema.required(),
  /** The currency that the member saw. The offer is refused when the listing's currency differs. */
  currency: createTextSchema(3).nullable(),
});

export type ConversationInput = InferType<typeof conversationInputSchema>;
export type ConversationQuery = InferType<typeof conversationQuerySchema>;
export type ConversationFilter = Pick<ConversationQuery, 'role' | 'listingId'>;
export type MessageQuery = InferType<typeof messageQuerySchema>;
export type MessageInput = InferType<typeof messageInputSchema>;
export type ReadInput = InferType<typeof readInputSchema>;
export type OfferInput = InferType<typeof offerInputSchema>;
