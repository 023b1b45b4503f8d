import {useState} from 'react';
import {SEARCH_DEBOUNCE_MS} from '../config/constants';
import {peopleEndpoints} from '../services/people.service';
import {useCachedList} from './useCachedQuery';
import {useDebouncedValue} from './useDebouncedValue';

/** Lists the people that match `filters` and `search`, the debounced `searchText`. */
export function usePeopleSearch(filters) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const list = useCachedList(peopleEndpoints.listPeople, {
    ...filters,
    search: search || undefined,
  });
  return {list, search, searchText, setSearchText};
}
