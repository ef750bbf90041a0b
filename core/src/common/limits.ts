export const MAX_JSON_BODY_BYTES = 256 * 1024;
export const MAX_LONG_TEXT_LENGTH = 10_000;
export const MAX_REASON_LENGTH = 1000;
export const MAX_SEARCH_LENGTH = 200;
export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const MAX_UTC_OFFSET_HOURS = 14;
export const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;
