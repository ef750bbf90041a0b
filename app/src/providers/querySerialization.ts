import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type DehydratedQuery = DehydratedState['queries'][number];

/** Android cannot read an AsyncStorage value over about 2 MB, and a character takes up to 3 bytes. */
const MAX_PERSISTED_CHARACTERS = 600_000;
const MAX_PERSISTED_PAGES = 2;

function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  const data =
    pages && pageParams
      ? { pages: pages.slice(0, MAX_PERSISTED_PAGES), pageParams: pageParams.slice(0, MAX_PERSISTED_PAGES) }
      : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  };
}

/** Keeps the most recently updated queries that fit in MAX_PERSISTED_CHARACTERS. Each is stringified once. */
export function serializeCache({ buster, timestamp, clientState }: PersistedClient): string {
  const queries = [...clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queryTexts: string[] = [];
  let characterCount = 0;
  for (const query of queries) {
    const queryText = JSON.stringify(trimQuery(query));
    characterCount += queryText.length;
    if (characterCount > MAX_PERSISTED_CHARACTERS) break;
    queryTexts.push(queryText);
  }
  const stateText = `{"mutations":[],"queries":[${queryTexts.join()}]}`;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${stateText}}`;
}
