import {accountDeletionSchema} from '@tallyday/domain/account/account';
import {useDeletionForm} from '../../hooks/account/useDeletionForm';
import {useProfile} from '../../hooks/profile/useProfile';
import {accountEndpoints} from '../../services/account.service';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {DeletionFormScreen} from './DeletionFormScreen';
import {UnsentDataBanner} from './UnsentDataBanner';

export function AccountDeletionForm({title}) {
  const {company} = useProfile();
  const form = useDeletionForm({
    defaultValues: {password: ''},
    schema: accountDeletionSchema,
    endpoint: accountEndpoints.deleteAccount,
    successMessage: 'Your account is deleted',
  });
  return (
    <DeletionFormScreen form={form} title={title}>
      <UnsentDataBanner />
      <ListSection>
        <ListRow
          icon="user-x"
          iconTone="danger"
          title="Your sign-in is removed"
          subtitle="You are signed out everywhere, and your data on this phone is erased. Save your payslips first."
        />
        <ListRow
          icon="archive"
          title="Your work records stay"
          subtitle={`${company.name} keeps your details, punches, requests, photos and pay.`}
        />
        <ListRow
          icon="bell"
          title="HR is told"
          subtitle="This does not end your job. HR can invite you again."
        />
      </ListSection>
    </DeletionFormScreen>
  );
}
