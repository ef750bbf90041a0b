import { normalizeText } from '@shotline/core/common/text';
import { formatDiveDate, toWallClock } from '@shotline/core/dives/diveTime';
import { listDiveBuddies } from '@/features/buddies/buddyDirectory';
import type { LocalDive } from '@/sync/dives/types';

export const FILTER_NAMES = ['buddy', 'site', 'year'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

export interface FilterChoice {
  value: string;
  label: string;
}

export type LogbookFilters = Partial<Record<FilterName, FilterChoice>>;

interface IndexEntry extends Record<FilterName, FilterChoice[]> {
  normalizedText: string;
}

const DIVE_NUMBER_PATTERN = /^#?(\d+)$/;

/** A dive keeps its identity until it changes, so each is indexed once. */
const indexEntries = new WeakMap<LocalDive, IndexEntry>();

function buildIndexEntry(dive: LocalDive): IndexEntry {
  const { siteId, siteName, notes, gas, suit } = dive;
  const buddy = listDiveBuddies(dive).map(({ key, name }) => ({ value: key, label: name }));
  const year = toWallClock(dive).date.slice(0, 4);
  const texts = [siteName, notes, gas, suit, formatDiveDate(dive, 'd MMMM yyyy'), ...buddy.map(({ label }) => label)];
  return {
    buddy,
    site: siteName ? [{ value: siteId ?? normalizeText(siteName), label: siteName }] : [],
    year: [{ value: year, label: year }],
    normalizedText: normalizeText(texts.join(' ')),
  };
}

function getIndexEntry(dive: LocalDive): IndexEntry {
  const entry = indexEntries.get(dive) ?? buildIndexEntry(dive);
  indexEntries.set(dive, entry);
  return entry;
}

export function listActiveFilterNames(filters: LogbookFilters): FilterName[] {
  return FILTER_NAMES.filter((name) => filters[name]);
}

/** The values that occur in newest-first `dives`, most recent first. */
export function listFilterChoices(dives: readonly LocalDive[], filterName: FilterName): FilterChoice[] {
  const choices = dives.flatMap((dive) => getIndexEntry(dive)[filterName]);
  return [...new Map(choices.map((choice) => [choice.value, choice])).values()];
}

/** `searchQuery` matches the site, buddies, notes, gas, suit and date, or a dive number such as "#214". */
export function filterDives(
  dives: readonly LocalDive[],
  filters: LogbookFilters,
  searchQuery: string,
  priorDiveCount: number,
): readonly LocalDive[] {
  const filterNames = listActiveFilterNames(filters);
  if (searchQuery === '' && filterNames.length === 0) return dives;
  const words = normalizeText(searchQuery).split(' ');
  const searchedNumber = Number(DIVE_NUMBER_PATTERN.exec(searchQuery)?.[1]);
  return dives.filter((dive, index) => {
    const entry = getIndexEntry(dive);
    return (
      filterNames.every((name) => entry[name].some(({ value }) => value === filters[name]?.value)) &&
      (priorDiveCount + dives.length - index === searchedNumber ||
        words.every((word) => entry.normalizedText.includes(word)))
    );
  });
}
