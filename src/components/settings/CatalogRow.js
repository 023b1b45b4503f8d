import {useNavigation} from '@react-navigation/native';
import {useProfile} from '../../hooks/profile/useProfile';
import {ListRow} from '../ui/ListRow';
import {CATALOGS} from './catalogs';

const MAX_NAME_COUNT = 2;

function summarizeEntries(entries) {
  const names = entries
    .slice(0, MAX_NAME_COUNT)
    .map(({name}) => name)
    .join(', ');
  const remainingCount = entries.length - MAX_NAME_COUNT;
  return remainingCount > 0 ? `${names} and ${remainingCount} more` : names;
}

/** The row in Settings that opens `catalog`, a key of `CATALOGS`. */
export function CatalogRow({catalog}) {
  const navigation = useNavigation();
  const entries = useProfile()[catalog];
  const {icon, title} = CATALOGS[catalog];
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={summarizeEntries(entries) || 'None yet'}
      onPress={() => navigation.navigate('Catalog', {catalog})}
    />
  );
}
