import {useRef} from 'react';
import {ActionButton} from '../../components/ui/ActionButton';
import {CurrentTime} from '../../components/attendance/CurrentTime';
import {LocationSection} from '../../components/attendance/LocationSection';
import {PunchRow} from '../../components/attendance/PunchRow';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {FormErrorBanner} from '../../components/forms/FormErrorBanner';
import {FormInput} from '../../components/forms/FormInput';
import {ListSection} from '../../components/ui/ListSection';
import {OfflineBanner} from '../../components/ui/OfflineBanner';
import {PhotoField} from '../../components/uploads/PhotoField';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {usePunchForm} from '../../hooks/attendance/usePunchForm';
import {describePunchKind} from '../../utils/attendance/attendanceLabels';

export function PunchScreen({navigation, route}) {
  const locationRef = useRef(null);
  const {form, todayState, kind} = usePunchForm(
    () => locationRef.current.getCoordinates(),
    route.params?.kind,
  );
  const {date, punches} = todayState;
  const {actionLabel, icon} = describePunchKind(kind);
  return (
    <ScreenLayout
      title={actionLabel}
      footer={
        <>
          <FormErrorBanner form={form} />
          <ActionButton
            label={actionLabel}
            icon={icon}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }>
      <CurrentTime />
      <OfflineBanner message="Your punch keeps this time and is sent when you reconnect." />
      <LocationSection ref={locationRef} />
      <ListSection
        title="Today"
        action={{
          label: 'History',
          isDisabled: form.isReadOnly,
          onPress: () => navigation.navigate('AttendanceHistory', {date}),
        }}>
        {punches.map(punch => (
          <PunchRow key={punch.id} punch={punch} />
        ))}
      </ListSection>
      <FormInput
        form={form}
        name="note"
        label="Note (optional)"
        placeholder="For your supervisor"
        enterKeyHint="done"
      />
      <PhotoField
        form={form}
        name="photos"
        limit={1}
        buttonLabels={{camera: 'Add a photo'}}
      />
      <DiscardGuard form={form} />
    </ScreenLayout>
  );
}
