import {ActionButton} from '../../components/ui/ActionButton';
import {CATALOGS} from '../../components/settings/catalogs';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {ListRow} from '../../components/ui/ListRow';
import {ListSection} from '../../components/ui/ListSection';
import {PagedList} from '../../components/ui/PagedList';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useProfile} from '../../hooks/profile/useProfile';
import {accountEndpoints} from '../../services/account.service';

export function CatalogScreen({navigation, route}) {
  const {catalog} = route.params;
  const {
    title,
    noun,
    icon,
    emptyMessage,
    describeEntry,
    getGroupTitle,
    bulkAddition,
  } = CATALOGS[catalog];
  const profileQuery = useCachedQuery(accountEndpoints.getProfile);
  const profile = useProfile();
  const openEntry = entry =>
    navigation.navigate('CatalogEntry', {catalog, entry});
  return (
    <ScreenLayout
      title={title}
      isScrollable={false}
      footer={
        <ActionButton icon="plus" label={`Add ${noun}`} onPress={openEntry} />
      }>
      <PagedList
        list={profileQuery}
        items={profile[catalog]}
        getGroupTitle={getGroupTitle}
        header={
          bulkAddition && (
            <ListSection>
              <ListRow
                icon="globe"
                iconTone="accent"
                title={bulkAddition.title}
                titleColor="accent"
                subtitle={bulkAddition.subtitle}
                onPress={() => navigation.navigate(bulkAddition.routeName)}
              />
            </ListSection>
          )
        }
        renderItem={entry => (
          <ListRow
            icon={icon}
            title={entry.name}
            subtitle={describeEntry(entry, profile.company)}
            onPress={() => openEntry(entry)}
          />
        )}
        emptyState={
          <EmptyPlaceholder
            icon={icon}
            title={`No ${title.toLowerCase()} yet`}
            message={emptyMessage}
          />
        }
      />
    </ScreenLayout>
  );
}
