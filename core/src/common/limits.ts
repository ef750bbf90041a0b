export const MAX_JSON_BODY_BYTES = 256 * 1024;
export const MAX_LONG_TEXT_LENGTH = 10_000;
export const MAX_SEARCH_LENGTH = 200;
export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
