import {getMonthRange, getYear} from '@tallyday/domain/common/dates';
import {formatMonth} from '@tallyday/domain/common/format';
import {useState} from 'react';
import {useAction} from '../../hooks/common/useAction';
import {useProfile} from '../../hooks/profile/useProfile';
import {useServices} from '../../hooks/common/useServices';
import {shareCsvExport} from '../../services/export.service';
import {IconAction} from '../ui/IconAction';
import {OptionSheet} from '../ui/OptionSheet';

function listOwners(permissions, employeeId) {
  if (employeeId) {
    return [{label: 'Their trips', icon: 'user', params: {employeeId}}];
  }
  const teamLabel = permissions.includes('administer')
    ? "The company's trips"
    : "My team's trips";
  return [
    {label: 'My trips', icon: 'user'},
    ...(permissions.includes('viewTeam')
      ? [{label: teamLabel, icon: 'users', params: {scope: 'team'}}]
      : []),
  ];
}

function listOptions(owners, month) {
  const year = getYear(month);
  const periods = [
    {name: month, label: formatMonth(month), range: getMonthRange(month)},
    {
      name: year,
      label: `All of ${year}`,
      range: {startDate: `${year}-01-01`, endDate: `${year}-12-31`},
    },
  ];
  return owners.flatMap(({label, icon, params}) =>
    periods.map(period => ({
      value: `${params?.scope ? 'team-' : ''}mileage-${period.name}.csv`,
      label,
      icon,
      subtitle: period.label,
      params: {...params, ...period.range},
    })),
  );
}

/** The header button that shares a month or a year of trips as CSV. */
export function MileageExportAction({month, employeeId}) {
  const services = useServices();
  const {permissions} = useProfile();
  const [isOpen, setIsOpen] = useState(false);
  const [exportTrips, isExporting] = useAction((fileName, {params}) =>
    shareCsvExport(services, {url: '/mileage/export', params, fileName}),
  );
  return (
    <>
      <IconAction
        icon="share"
        size={20}
        color="accent"
        label="Export"
        isBusy={isExporting}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Export as CSV"
          options={listOptions(listOwners(permissions, employeeId), month)}
          onSelect={exportTrips}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
