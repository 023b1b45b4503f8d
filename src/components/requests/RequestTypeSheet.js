import {useNavigation} from '@react-navigation/native';
import {REQUEST_TYPES} from '../../config/requestTypes';
import {OptionSheet} from '../OptionSheet';

const OPTIONS = Object.values(REQUEST_TYPES).map(
  ({formRouteName, label, description, icon}) => ({
    value: formRouteName,
    label,
    subtitle: description,
    icon,
  }),
);

export function RequestTypeSheet({onClose}) {
  const navigation = useNavigation();
  return (
    <OptionSheet
      title="New request"
      options={OPTIONS}
      onSelect={routeName => navigation.navigate(routeName)}
      onClose={onClose}
    />
  );
}
