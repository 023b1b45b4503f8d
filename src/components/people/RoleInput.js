import {useFormField} from '../../hooks/forms/useFormField';
import {describeRole} from '../../utils/people/roleLabel';
import {FieldFrame} from '../forms/FieldFrame';
import {SegmentedControl} from '../ui/SegmentedControl';

const HINT_BY_ROLE = {
  staff: 'Staff become supervisors when someone reports to them.',
  hr: 'Sees everyone’s pay, and manages people and settings.',
};

const OPTIONS = Object.keys(HINT_BY_ROLE).map(role => ({
  value: role,
  label: describeRole({role}),
}));

export function RoleInput({form}) {
  const {value, setValue, error, isReadOnly} = useFormField(form, 'role');
  return (
    <FieldFrame label="Role" hint={HINT_BY_ROLE[value]} error={error}>
      <SegmentedControl
        label="Role"
        options={OPTIONS}
        value={value}
        onChange={setValue}
        isDisabled={isReadOnly}
      />
    </FieldFrame>
  );
}
