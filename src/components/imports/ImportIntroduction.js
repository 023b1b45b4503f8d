import {useNavigation} from '@react-navigation/native';
import {useAction} from '../../hooks/common/useAction';
import {useServices} from '../../hooks/common/useServices';
import {useProfile} from '../../hooks/profile/useProfile';
import {sharePeopleTemplate} from '../../services/imports.service';
import {EmptyPlaceholder} from '../ui/EmptyPlaceholder';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {Spinner} from '../ui/Spinner';

export function ImportIntroduction() {
  const navigation = useNavigation();
  const services = useServices();
  const {leaveTypes} = useProfile();
  const [shareTemplate, isSharing] = useAction(() =>
    sharePeopleTemplate(services),
  );
  return (
    <>
      <EmptyPlaceholder
        icon="file-text"
        title="Bring your staff list"
        message="Each row of your Excel or CSV file needs a name and an e-mail. You see every change before it is saved."
      />
      <ListSection footnote="A file can also have staff number, role, supervisor, base salary, allowances, join date and the days left of each leave type.">
        <ListRow
          icon="download"
          iconTone="accent"
          title="Get the template"
          subtitle="If you have no list yet"
          trailing={isSharing && <Spinner />}
          hasChevron={false}
          onPress={shareTemplate}
        />
        {leaveTypes.length === 0 && (
          <ListRow
            icon="sun"
            iconTone="accent"
            title="Add a leave type"
            subtitle="Needed to import days left"
            onPress={() =>
              navigation.navigate('CatalogEntry', {catalog: 'leaveTypes'})
            }
          />
        )}
      </ListSection>
    </>
  );
}
