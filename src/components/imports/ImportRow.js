import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {joinDetails} from '../../utils/common/text';
import {describeNewPerson} from '../../utils/imports/importRows';
import {AppText} from '../ui/AppText';
import {FeatherIcon} from '../ui/FeatherIcon';
import {InitialsAvatar} from '../ui/InitialsAvatar';
import {ListRow} from '../ui/ListRow';

export const ACTION_LABELS = {
  create: 'New',
  update: 'Updated',
  unchanged: 'Unchanged',
};

export function ImportRow({row: {rowNumber, action, person, changes, errors}}) {
  const {company} = useProfile();
  const {today} = useCompanyClock();
  if (errors.length > 0) {
    return (
      <ListRow
        leading={<FeatherIcon name="alert-circle" color="danger" />}
        title={joinDetails(`Row ${rowNumber}`, person.name)}
        subtitle={errors.map(({message}) => message).join('\n')}
      />
    );
  }
  const isNew = action === 'create';
  return (
    <ListRow
      leading={<InitialsAvatar name={person.name} />}
      title={person.name}
      subtitle={
        isNew ? describeNewPerson(person, company, today) : changes.join('\n')
      }
      badges={[
        isNew &&
          person.role === 'hr' && {label: 'HR administrator', tone: 'warning'},
        !person.active && {label: 'Stays deactivated', tone: 'neutral'},
      ].filter(Boolean)}
      trailing={<AppText variant="detail">{ACTION_LABELS[action]}</AppText>}
    />
  );
}
