import {FormInput} from '../forms/FormInput';
import {FormSheet} from '../forms/FormSheet';
import {ListSection} from '../ui/ListSection';
import {DayPreview} from './DayPreview';

/** A `FormSheet` that ends in the `resultingDays` and the field `reason`. */
export function CorrectionSheet({
  form,
  resultingDays,
  isRequest,
  children,
  ...sheetProps
}) {
  return (
    <FormSheet
      form={form}
      offlineMessage={
        isRequest ? 'This is sent when you reconnect.' : undefined
      }
      {...sheetProps}>
      {children}
      <ListSection title={isRequest ? 'If approved' : 'After this change'}>
        {resultingDays.map(day => (
          <DayPreview key={day.date} day={day} />
        ))}
      </ListSection>
      <FormInput
        form={form}
        name="reason"
        label="Reason"
        hint={!isRequest && 'The employee is notified and sees this.'}
        multiline
      />
    </FormSheet>
  );
}
