import { normalizeText } from '../common/text.ts';

export const DUPLICATE_RADIUS_KM = 0.2;

const MIN_DICE_COEFFICIENT = 0.6;

/** Words for a kind of site or vessel, and articles, in the form that normalizeText returns. */
const GENERIC_WORDS = new Set(
  `reef reefs wreck wrecks shipwreck wall walls cave caves cavern dive diving site spot point bay beach island rock rocks
  ss mv ms mt sv hms hmas hmcs hmnzs sms rms uss usat uscgc
  the of and le la les l el al los las il de del di du des d der die das
  riff wrack tauchplatz recif epave pointe arrecife pecio punta cala relitto secca`.split(/\s+/),
);

export interface SiteNames {
  name: string;
  vesselName?: string | null;
  aliases?: string[];
}

function listSiteNames({ name, vesselName, aliases = [] }: SiteNames): string[] {
  return [name, ...(vesselName ? [vesselName] : []), ...aliases];
}

/** Dots, slashes and apostrophes after a single letter or before a final s join: "S.S.", "M/V", "Shark's". */
function splitWords(name: string): string[] {
  const text = normalizeText(name)
    .replace(/\b[a-z](?:[./][a-z]\b)+/g, (abbreviation) => abbreviation.replace(/[./]/g, ''))
    .replace(/['’]s\b/g, 's');
  return text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [text];
}

function listDistinctiveWords(name: string): string[] {
  const words = splitWords(name);
  const distinctiveWords = words.filter((word) => !GENERIC_WORDS.has(word));
  return distinctiveWords.length > 0 ? distinctiveWords : words;
}

function collectBigrams(words: string[]): Set<string> {
  const characters = [...words.join('')];
  return new Set(characters.slice(1).map((character, index) => characters[index] + character));
}

function getDiceCoefficient(firstSet: Set<string>, secondSet: Set<string>): number {
  const sharedCount = [...firstSet].filter((item) => secondSet.has(item)).length;
  return sharedCount === 0 ? 0 : (2 * sharedCount) / (firstSet.size + secondSet.size);
}

function areWordsSimilar(firstWords: string[], secondWords: string[]): boolean {
  return (
    firstWords.every((word) => secondWords.includes(word)) ||
    secondWords.every((word) => firstWords.includes(word)) ||
    getDiceCoefficient(collectBigrams(firstWords), collectBigrams(secondWords)) >= MIN_DICE_COEFFICIENT
  );
}

/** True when a name, vessel name or alias of one site contains or is spelled like one of the other. */
export function haveSimilarNames(firstSite: SiteNames, secondSite: SiteNames): boolean {
  const secondWordLists = listSiteNames(secondSite).map(listDistinctiveWords);
  return listSiteNames(firstSite)
    .map(listDistinctiveWords)
    .some((firstWords) => secondWordLists.some((secondWords) => areWordsSimilar(firstWords, secondWords)));
}

/** Equal for names that differ only in case, accents, punctuation and generic words. */
export function getNameKey(name: string): string {
  return listDistinctiveWords(name).join('');
}

/** The non-empty `otherNames` that differ from `name` and from each other by more than case and accents. */
export function listAliases(name: string, otherNames: string[]): string[] {
  const seenNames = new Set(['', normalizeText(name)]);
  return otherNames.filter((alias) => !seenNames.has(normalizeText(alias)) && seenNames.add(normalizeText(alias)));
}
