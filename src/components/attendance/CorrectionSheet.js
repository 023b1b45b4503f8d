import {FormSheet} from '../forms/FormSheet';
import {FormInput} from '../forms/FormInput';

/** A `FormSheet` that ends in the field `reason`. */
export function CorrectionSheet({form, children, ...sheetProps}) {
  return (
    <FormSheet form={form} {...sheetProps}>
      {children}
      <FormInput
        form={form}
        name="reason"
        label="Reason"
        hint="The employee is notified and sees this."
        multiline
      />
    </FormSheet>
  );
}
