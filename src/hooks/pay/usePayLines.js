import {useState} from 'react';
import {payEndpoints} from '../../services/pay.service';
import {useCachedList} from '../common/useCachedQuery';
import {useSearchText} from '../common/useSearchText';

/** Returns the `list` of the lines of `run`, if any, with its search and flag filters. */
export function usePayLines(run) {
  const {searchText, setSearchText, search} = useSearchText();
  const [selection, setSelection] = useState(null);
  // A flag applies only to the version of the draft in which it was selected.
  const draftKey = run?.status === 'draft' && `${run.id}:${run.version}`;
  const flag = selection?.draftKey === draftKey ? selection.flag : undefined;
  const list = useCachedList(
    payEndpoints.listPayLines,
    {payRunId: run?.id, version: run?.version, search, flag},
    {skip: !run},
  );
  return {
    list,
    searchText,
    setSearchText,
    flag,
    setFlag: selectedFlag => setSelection({draftKey, flag: selectedFlag}),
  };
}
