import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 250;

/** `searchText` is the input's value; `searchQuery` is its trimmed, debounced value. */
export function useSearchText(): { searchText: string; setSearchText(text: string): void; searchQuery: string } {
  const [searchText, setSearchText] = useState('');
  const [searchQuery] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  return { searchText, setSearchText, searchQuery };
}
