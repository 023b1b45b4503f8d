import {useNavigation} from '@react-navigation/native';
import {REQUEST_TYPE_DETAILS} from '../../config/requestLabels';
import {OptionSheet} from '../ui/OptionSheet';

const OPTIONS = Object.values(REQUEST_TYPE_DETAILS).map(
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
