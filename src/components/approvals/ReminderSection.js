import {useAction} from '../../hooks/common/useAction';
import {useProfile} from '../../hooks/profile/useProfile';
import {approvalEndpoints} from '../../services/approvals.service';
import {ControlledSwitchRow} from '../forms/SwitchRow';
import {ListSection} from '../ui/ListSection';

/** The switch of the daily e-mail, for people who decide requests. */
export function ReminderSection() {
  const {permissions, approvalReminders} = useProfile();
  const [putSetting, {originalArgs, isError}] =
    approvalEndpoints.saveReminderSetting.useMutation();
  const [saveSetting] = useAction(isEnabled =>
    putSetting({isEnabled}).unwrap(),
  );
  const {isEnabled} = (!isError && originalArgs) || approvalReminders;
  return (
    permissions.includes('decideRequests') && (
      <ListSection title="Approvals">
        <ControlledSwitchRow
          label="Daily e-mail"
          hint="On working days, if a request has waited over a day"
          value={isEnabled}
          onChange={saveSetting}
        />
      </ListSection>
    )
  );
}
