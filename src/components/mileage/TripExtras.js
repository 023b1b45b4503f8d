import {MAX_EXPENSE_COUNT} from '@tallyday/domain/mileage/trip';
import {useState} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useProfile} from '../../hooks/profile/useProfile';
import {EXPENSE_KINDS} from '../../utils/mileage/tripText';
import {ListSection} from '../ui/ListSection';
import {Stack} from '../ui/Stack';
import {TextAction} from '../ui/TextAction';
import {PhotoField} from '../uploads/PhotoField';
import {InlineInput} from './InlineInput';
import {InputRow} from './InputRow';

/** "Toll", then "Toll 2". */
function getExpenseLabel(expenses, index) {
  const {kind} = expenses[index];
  const {length} = expenses
    .slice(0, index + 1)
    .filter(item => item.kind === kind);
  return `${EXPENSE_KINDS[kind].label}${length > 1 ? ` ${length}` : ''}`;
}

function ExtraRow({form, name, icon, label, unit, onRemove, ...inputProps}) {
  return (
    <InputRow
      form={form}
      name={name}
      icon={icon}
      action={{
        icon: 'x',
        label: `Remove ${label.toLowerCase()}`,
        isDisabled: !form.isEditable,
        onPress: onRemove,
      }}>
      <InlineInput
        form={form}
        name={name}
        label={label}
        caption={`${label}, in ${unit}`}
        inputMode="decimal"
        {...inputProps}
      />
    </InputRow>
  );
}

/** The tolls, parking, receipts and commute of a `useTripForm`: one link until they are used. */
export function TripExtras({form}) {
  const {currencySymbol, distanceUnit} = useProfile().company;
  const {
    fields: expenses,
    append,
    remove,
  } = useFieldArray({control: form.control, name: 'expenses'});
  const [isOpen, setIsOpen] = useState(false);
  const hasCommute = form.values.commuteDistance !== null;
  const hasReceiptField =
    expenses.length > 0 || form.values.attachments.length > 0;

  const addCommute = () => form.setValues({commuteDistance: ''});

  const renderAction = (label, onPress) => (
    <TextAction
      key={label}
      label={`+ ${label}`}
      isDisabled={!form.isEditable}
      onPress={onPress}
      style={{alignSelf: 'flex-start'}}
    />
  );

  if (!isOpen && !hasCommute && !hasReceiptField) {
    return renderAction('Tolls, parking or commute', () => setIsOpen(true));
  }
  return (
    <>
      <ListSection
        title="Tolls, parking and commute"
        footnote={hasCommute && 'The commute is taken off the distance.'}>
        {expenses.map(({id, kind}, index) => (
          <ExtraRow
            key={id}
            form={form}
            name={`expenses.${index}.amount`}
            icon={EXPENSE_KINDS[kind].icon}
            label={getExpenseLabel(expenses, index)}
            unit={currencySymbol}
            placeholder="What you paid"
            onRemove={() => remove(index)}
          />
        ))}
        {hasCommute && (
          <ExtraRow
            form={form}
            name="commuteDistance"
            icon="home"
            autoFocus={form.values.commuteDistance === ''}
            label="Commute"
            unit={distanceUnit}
            placeholder="Your usual drive to work"
            onRemove={() => form.setValues({commuteDistance: null})}
          />
        )}
        <Stack isRow isWrapping gap="md" style={{paddingHorizontal: 10}}>
          {expenses.length < MAX_EXPENSE_COUNT &&
            Object.entries(EXPENSE_KINDS).map(([kind, {label}]) =>
              renderAction(label, () => append({kind, amount: ''})),
            )}
          {!hasCommute && renderAction('Commute', addCommute)}
        </Stack>
      </ListSection>
      {hasReceiptField && (
        <PhotoField
          form={form}
          name="attachments"
          label="Receipts (optional)"
          noun="Receipt"
          limit={MAX_EXPENSE_COUNT}
          buttonLabels={{camera: 'Camera', library: 'Library'}}
          entryId={form.entryId}
        />
      )}
    </>
  );
}
