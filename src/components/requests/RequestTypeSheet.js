import {useNavigation} from '@react-navigation/native';
import {REQUEST_DESCRIPTORS} from '../../utils/requests/requestDescriptors';
import {OptionSheet} from '../ui/OptionSheet';

const OPTIONS = REQUEST_DESCRIPTORS.filter(
  ({newRequestHint}) => newRequestHint,
).map(({type, label, newRequestHint, icon}) => ({
  value: type,
  label,
  subtitle: newRequestHint,
  icon,
}));

export function RequestTypeSheet({onClose}) {
  const navigation = useNavigation();
  return (
    <OptionSheet
      title="New request"
      options={OPTIONS}
      onSelect={type => navigation.navigate('RequestForm', {type})}
      onClose={onClose}
    />
  );
}
