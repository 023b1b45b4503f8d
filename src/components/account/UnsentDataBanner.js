import {useNavigation} from '@react-navigation/native';
import {formatCount} from '@tallyday/domain/common/format';
import {useSelector} from 'react-redux';
import {useDrive} from '../../hooks/drive/useDrive';
import {useProfile} from '../../hooks/profile/useProfile';
import {selectOpenForms} from '../../store/openFormsSlice';
import {selectOutboxEntries} from '../../store/outbox/outboxSlice';
import {Banner} from '../ui/Banner';

/** Warns of what `eraseEmployeeData` would remove that the server does not have. */
export function UnsentDataBanner() {
  const {navigate} = useNavigation();
  const {employee} = useProfile();
  const {drive} = useDrive();
  const entries = useSelector(selectOutboxEntries);
  const entryCount = entries.filter(({status}) => status !== 'sent').length;
  const formCount = Object.values(useSelector(selectOpenForms)).filter(
    ({employeeId, values}) => values && employeeId === employee.id,
  ).length;
  const descriptions = [
    entryCount > 0 && `${formatCount(entryCount, 'item')} in the outbox`,
    formCount > 0 && formatCount(formCount, 'unfinished form'),
    drive && 'a recorded drive',
  ].filter(Boolean);
  return (
    descriptions.length > 0 && (
      <Banner
        tone="warning"
        title="Not sent yet"
        message={`You would lose ${descriptions.join(' and ')}.`}
        action={
          entryCount > 0 && {label: 'View', onPress: () => navigate('Outbox')}
        }
      />
    )
  );
}
