import {peopleEndpoints} from '../../services/people.service';
import {useCachedList} from '../common/useCachedQuery';
import {useSearchText} from '../common/useSearchText';
import {useInvitationPolling} from './useInvitationPolling';

/** Lists the people that match `filters` and `search`, the debounced `searchText`. */
export function usePeopleSearch(filters) {
  const {searchText, setSearchText, search} = useSearchText();
  const list = useCachedList(peopleEndpoints.listPeople, {
    ...filters,
    search,
  });
  useInvitationPolling(list, list.items);
  return {list, search, searchText, setSearchText};
}
