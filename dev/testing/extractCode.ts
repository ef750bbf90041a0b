/** The one-time code in a mail or SMS text. */
export function extractCode(text: string | undefined): string | undefined {
  return text?.match(/ code is (\d{6})\b/)?.[1];
}
