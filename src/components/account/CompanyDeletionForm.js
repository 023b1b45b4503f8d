import {companyDeletionSchema} from '@tallyday/domain/account/account';
import {useDeletionForm} from '../../hooks/account/useDeletionForm';
import {useProfile} from '../../hooks/profile/useProfile';
import {accountEndpoints} from '../../services/account.service';
import {CompanyExportRow} from '../exports/CompanyExportRow';
import {FormInput} from '../forms/FormInput';
import {Banner} from '../ui/Banner';
import {ListSection} from '../ui/ListSection';
import {DeletionFormScreen} from './DeletionFormScreen';

export function CompanyDeletionForm({title}) {
  const {company} = useProfile();
  const form = useDeletionForm({
    defaultValues: {companyName: '', password: ''},
    schema: companyDeletionSchema,
    endpoint: accountEndpoints.deleteCompany,
    successMessage: `${company.name} is deleted`,
  });
  return (
    <DeletionFormScreen form={form} title={title}>
      <Banner
        tone="danger"
        title="This cannot be undone"
        message="Everyone is signed out at once. All accounts, punches, requests, photos, pay runs and payslips are deleted."
      />
      <ListSection footnote="You may have to keep pay records by law, so export them first.">
        <CompanyExportRow />
      </ListSection>
      <FormInput
        form={form}
        name="companyName"
        label="Company name"
        hint={`Type ${company.name} to confirm.`}
        autoComplete="off"
        autoCorrect={false}
      />
    </DeletionFormScreen>
  );
}
