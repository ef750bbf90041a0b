import deburr from 'lodash.deburr';

/** Lower case without accents or repeated whitespace; the on-device counterpart of SQL normalize_text. */
export function normalizeText(text: string): string {
  return deburr(text.normalize('NFD')).toLowerCase().replace(/\s+/g, ' ').trim();
}

/** True when `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(searchText)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}
