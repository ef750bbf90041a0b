import { number, object, string, type InferType } from 'yup';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from './limits.ts';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Query parameters of every list route. Add filters with `.shape()`. */
export const pageQuerySchema = object({
  cursor: string().max(2000),
  limit: number().integer().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = InferType<typeof pageQuerySchema>;
