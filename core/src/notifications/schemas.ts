import { object } from 'yup';
import { timestampSchema } from '../common/schemas.ts';

/** `until` is the `createdAt` of the newest notification that the client has shown. Later ones stay unread. */
export const notificationReadSchema = object({ until: timestampSchema.nullable() });
