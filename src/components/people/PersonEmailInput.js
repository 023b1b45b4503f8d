import {emailSchema} from '@tallyday/domain/auth/auth';
import {OWN_EMAIL_MESSAGE} from '@tallyday/domain/people/person';
import {useWatch} from 'react-hook-form';
import {useProfile} from '../../hooks/profile/useProfile';
import {EmailInput} from '../forms/EmailInput';
import {Banner} from '../ui/Banner';

/** The `email` of a `useRecordForm`, with the effect that a change has on the person's sign-in. */
export function PersonEmailInput({form}) {
  const {record: person, control} = form;
  const {employee} = useProfile();
  const email = emailSchema.safeParse(useWatch({control, name: 'email'})).data;
  if (person?.id === employee.id) {
    return (
      <EmailInput form={{...form, isReadOnly: true}} hint={OWN_EMAIL_MESSAGE} />
    );
  }
  return (
    <>
      <EmailInput form={form} autoComplete="off" />
      {person?.isActivated && email !== person.email && (
        <Banner
          tone="warning"
          message={`Saving signs them out and clears their password. The new address gets an invitation${person.active ? '' : ' if they return'}, and the old one is told.`}
        />
      )}
    </>
  );
}
