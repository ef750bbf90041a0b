import deburr from 'lodash.deburr';

/** Trims `text` and replaces each run of whitespace, line breaks included, with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Lower case without accents or repeated whitespace; the on-device counterpart of SQL normalize_text. */
export function normalizeText(text: string): string {
  return collapseWhitespace(deburr(text.normalize('NFD')).toLowerCase());
}

/** True when `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(searchText)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}
