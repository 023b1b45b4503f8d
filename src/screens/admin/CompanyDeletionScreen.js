import {AccountBoundary} from '../../components/account/AccountBoundary';
import {CompanyDeletionForm} from '../../components/account/CompanyDeletionForm';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {ScreenLayout} from '../../components/ui/ScreenLayout';

const TITLE = 'Delete company';

export function CompanyDeletionScreen() {
  return (
    <AccountBoundary title={TITLE}>
      {({actions}) =>
        actions.includes('deleteCompany') ? (
          <CompanyDeletionForm title={TITLE} />
        ) : (
          <ScreenLayout title={TITLE}>
            <EmptyPlaceholder
              icon="users"
              title="There is another HR administrator"
              message="Only the last one can delete the company. The others first delete their accounts, or get another role in People."
            />
          </ScreenLayout>
        )
      }
    </AccountBoundary>
  );
}
