import {useState} from 'react';
import {DecimalInput} from '../forms/DecimalInput';
import {SwitchRow} from '../forms/SwitchRow';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

function hasPolicy({carryOverLimit, isProrated, requiresAttachment} = {}) {
  return Boolean(carryOverLimit || isProrated || requiresAttachment);
}

export function LeaveTypeFields({form}) {
  const [isPolicyShown, setIsPolicyShown] = useState(hasPolicy(form.record));
  return (
    <>
      <DecimalInput
        form={form}
        name="yearlyDays"
        label="Days a year"
        unit="days"
        placeholder="No limit"
        hint="Leave empty for no limit. You can give someone a different number on their page."
      />
      <ListSection>
        <SwitchRow
          form={form}
          name="isPaid"
          label="Paid leave"
          hint="Unpaid days are deducted from pay"
        />
        <SwitchRow form={form} name="allowHalfDay" label="Allow half days" />
        {!isPolicyShown && (
          <ListRow
            title="More rules"
            subtitle="Carry-over, part years, certificates"
            onPress={() => setIsPolicyShown(true)}
          />
        )}
      </ListSection>
      {isPolicyShown && (
        <>
          <DecimalInput
            form={form}
            name="carryOverLimit"
            label="Carry over up to"
            unit="days"
            hint="Unused days up to this number join the next year. Enter 0 for none."
          />
          <ListSection>
            <SwitchRow
              form={form}
              name="isProrated"
              label="Prorate part years"
              hint="Joiners and leavers get their share of the days"
            />
            <SwitchRow
              form={form}
              name="requiresAttachment"
              label="Needs a certificate"
              hint="A request must include a photo"
            />
          </ListSection>
        </>
      )}
    </>
  );
}
