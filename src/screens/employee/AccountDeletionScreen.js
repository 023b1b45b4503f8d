import {AccountBoundary} from '../../components/account/AccountBoundary';
import {AccountDeletionForm} from '../../components/account/AccountDeletionForm';
import {CompanyDeletionRow} from '../../components/account/CompanyDeletionRow';
import {Banner} from '../../components/ui/Banner';
import {ListRow} from '../../components/ui/ListRow';
import {ListSection} from '../../components/ui/ListSection';
import {ScreenLayout} from '../../components/ui/ScreenLayout';

const TITLE = 'Delete account';

export function AccountDeletionScreen({navigation}) {
  return (
    <AccountBoundary title={TITLE}>
      {({actions}) =>
        actions.includes('deleteAccount') ? (
          <AccountDeletionForm title={TITLE} />
        ) : (
          <ScreenLayout title={TITLE}>
            <Banner
              tone="accent"
              title="You are the only HR administrator"
              message="A company needs one who can sign in and has no last day."
            />
            <ListSection>
              <ListRow
                icon="user-check"
                title="Hand over first"
                subtitle="Make someone else an HR administrator"
                onPress={() => navigation.navigate('People')}
              />
              <CompanyDeletionRow />
            </ListSection>
          </ScreenLayout>
        )
      }
    </AccountBoundary>
  );
}
