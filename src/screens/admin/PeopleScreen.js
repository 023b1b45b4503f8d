import {InviteEveryoneSection} from '../../components/imports/InviteEveryoneSection';
import {ActionButton} from '../../components/ui/ActionButton';
import {getPersonStatus} from '../../utils/people/personStatus';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {InitialsAvatar} from '../../components/ui/InitialsAvatar';
import {ListRow} from '../../components/ui/ListRow';
import {PagedList} from '../../components/ui/PagedList';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {SearchInput} from '../../components/ui/SearchInput';
import {TextAction} from '../../components/ui/TextAction';
import {useIsNarrow} from '../../hooks/ui/useIsNarrow';
import {usePeopleSearch} from '../../hooks/people/usePeopleSearch';
import {describeRole} from '../../utils/people/roleLabel';
import {joinDetails} from '../../utils/common/text';

export function PeopleScreen({navigation}) {
  const {list, search, searchText, setSearchText} = usePeopleSearch();
  const isNarrow = useIsNarrow();
  const isOnlyEmployee = !search && list.items.length === 1;
  const openImport = () => navigation.navigate('ImportPeople');

  function renderPerson(person) {
    const status = getPersonStatus(person);
    return (
      <ListRow
        leading={<InitialsAvatar name={person.name} />}
        title={person.name}
        subtitle={joinDetails(
          describeRole(person),
          person.supervisorName && `Reports to ${person.supervisorName}`,
        )}
        {...(isNarrow && status ? {badges: [status]} : {status})}
        onPress={() => navigation.navigate('Person', {id: person.id})}
      />
    );
  }

  return (
    <ScreenLayout
      title="People"
      headerAction={<TextAction label="Import" onPress={openImport} />}
      isScrollable={false}
      footer={
        <ActionButton
          icon="user-plus"
          label="Add person"
          onPress={() => navigation.navigate('PersonForm')}
        />
      }>
      <PagedList
        list={list}
        renderItem={renderPerson}
        header={
          <>
            <SearchInput
              label="Search by name or e-mail"
              value={searchText}
              onChange={setSearchText}
            />
            {!search && <InviteEveryoneSection />}
          </>
        }
        emptyState={
          <EmptyPlaceholder
            icon="search"
            title="Nobody found"
            message="Try another spelling, or part of the e-mail."
          />
        }
        footer={
          isOnlyEmployee && (
            <EmptyPlaceholder
              icon="users"
              title="Add your first employee"
              message="Each person gets an e-mail with a code to set their password."
              action={{
                icon: 'upload',
                label: 'Import a spreadsheet',
                onPress: openImport,
              }}
            />
          )
        }
      />
    </ScreenLayout>
  );
}
