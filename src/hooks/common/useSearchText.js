import {useEffect, useState} from 'react';

const DEBOUNCE_MS = 250;

/** The state of a search field. `search` is its debounced query parameter, undefined if blank. */
export function useSearchText() {
  const [searchText, setSearchText] = useState('');
  const [search, setSearch] = useState();
  useEffect(() => {
    const timer = setTimeout(
      () => setSearch(searchText.trim() || undefined),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [searchText]);
  return {searchText, setSearchText, search};
}
