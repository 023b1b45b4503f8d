import {useSelector} from 'react-redux';
import {selectIsOnline} from '../../store/networkSlice';
import {Banner} from './Banner';

/** While offline, says what that means for the screen's action. */
export function OfflineBanner({message}) {
  const isOnline = useSelector(selectIsOnline);
  return isOnline ? null : (
    <Banner icon="wifi-off" title="You are offline" message={message} />
  );
}
