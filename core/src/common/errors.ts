/** A failed validation rule. The app looks up `validation.<code>` and interpolates the other properties. */
export type FieldError = { code: string; min?: number; max?: number };

/** One entry for each invalid top-level field. */
export type FieldErrors = Record<string, FieldError>;

/** The `error` property of a refused request or socket event. Some codes add properties. */
export interface ErrorPayload {
  code: string;
  message: string;
  fields?: FieldErrors;
  [detail: string]: unknown;
}
