import {
  createClaimDraftSchema,
  createClaimSchema,
  MAX_RECEIPT_COUNT,
} from '@tallyday/domain/claims/claim';
import {formatCount, formatMoney} from '@tallyday/domain/common/format';
import {localPhotoSchema} from '@tallyday/domain/uploads/upload';
import {useWatch} from 'react-hook-form';
import {DateInput} from '../forms/DateInput';
import {DecimalInput} from '../forms/DecimalInput';
import {FormInput} from '../forms/FormInput';
import {PhotoField} from '../uploads/PhotoField';
import {RequestFormLayout} from '../requests/RequestFormLayout';
import {CatalogPicker} from '../requests/CatalogPicker';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useRefreshedProfile} from '../../hooks/profile/useProfile';
import {useRequestForm} from '../../hooks/requests/useRequestForm';
import {
  formatDecimalInput,
  parseDecimalFields,
  withDecimalFields,
} from '../../utils/forms/formValues';

export function ClaimForm({descriptor}) {
  const {company, claimCategories: categories} = useRefreshedProfile();
  const {today} = useCompanyClock();
  const decimalDigits = {amount: company.currencyDigits};
  const form = useRequestForm({
    descriptor,
    getValues: claim => ({
      categoryId:
        claim.categoryId ?? (categories.length === 1 ? categories[0].id : null),
      date: claim.date ?? today,
      amount: formatDecimalInput(claim.amount, company.currencyDigits),
      reason: claim.reason ?? '',
      attachments: claim.photos ?? [],
    }),
    getSchema({isDraft}) {
      const attachmentSchema = localPhotoSchema;
      const schema = isDraft
        ? createClaimDraftSchema({...company, attachmentSchema})
        : createClaimSchema({
            today,
            currency: company,
            categories,
            attachmentSchema,
          });
      return withDecimalFields(schema, decimalDigits);
    },
  });
  const {amount, attachments} = parseDecimalFields(
    useWatch({control: form.control}),
    decimalDigits,
  ).values;
  const options = categories.map(({id, name, capPerClaim}) => ({
    value: id,
    label: name,
    subtitle:
      capPerClaim === null
        ? ''
        : `Up to ${formatMoney(capPerClaim, company)} per claim`,
  }));
  return (
    <RequestFormLayout
      form={form}
      title="Make a claim"
      total={amount > 0 && formatMoney(amount, company)}
      caption={
        attachments.length > 0
          ? formatCount(attachments.length, 'receipt')
          : 'No receipt yet'
      }>
      <CatalogPicker
        form={form}
        name="categoryId"
        label="Category"
        noun="claim category"
        catalog="claimCategories"
        options={options}
      />
      <DateInput form={form} name="date" label="Date" maximum={today} />
      <DecimalInput
        form={form}
        name="amount"
        label="Amount"
        unit={company.currencySymbol}
      />
      <FormInput
        form={form}
        name="reason"
        label="Description"
        placeholder="What you paid for"
      />
      <PhotoField
        form={form}
        name="attachments"
        label="Receipts"
        hint={`1 to ${MAX_RECEIPT_COUNT} photos`}
        noun="Receipt"
        limit={MAX_RECEIPT_COUNT}
        buttonLabels={{camera: 'Camera', library: 'Library'}}
        entryId={form.entryId}
      />
    </RequestFormLayout>
  );
}
