import {useNavigation} from '@react-navigation/native';
import {ListRow} from '../ui/ListRow';

export function CompanyDeletionRow() {
  const {navigate} = useNavigation();
  return (
    <ListRow
      icon="trash-2"
      iconTone="danger"
      title="Delete company"
      titleColor="danger"
      subtitle="With every account and record"
      onPress={() => navigate('CompanyDeletion')}
    />
  );
}
