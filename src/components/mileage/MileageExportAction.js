import {getMonthRange, getYear} from '@tallyday/domain/common/dates';
import {formatMonth} from '@tallyday/domain/common/format';
import {useState} from 'react';
import {useAction} from '../../hooks/common/useAction';
import {useServices} from '../../hooks/common/useServices';
import {useProfile} from '../../hooks/profile/useProfile';
import {shareCsvExport} from '../../services/export.service';
import {fetchMileageStatement} from '../../services/mileage.service';
import {buildStatementDocument} from '../../utils/mileage/statementDocument';
import {IconAction} from '../ui/IconAction';
import {OptionSheet} from '../ui/OptionSheet';

function listOptions(month, scope) {
  const year = getYear(month);
  const csvOption = {icon: 'grid', subtitle: 'CSV, with a row for each trip'};
  return [
    !scope && {
      value: 'statement',
      icon: 'file-text',
      label: `Statement for ${formatMonth(month)}`,
      subtitle: 'PDF, for tax records',
    },
    {
      ...csvOption,
      value: month,
      label: `Trips in ${formatMonth(month)}`,
      range: getMonthRange(month),
    },
    {
      ...csvOption,
      value: year,
      label: `Trips in all of ${year}`,
      range: {startDate: `${year}-01-01`, endDate: `${year}-12-31`},
    },
  ].filter(Boolean);
}

/** The header button that shares the trips of the caller, of `employeeId`, or with `scope` "team" of their team. */
export function MileageExportAction({month, employeeId, scope}) {
  const services = useServices();
  const {company} = useProfile();
  const [isOpen, setIsOpen] = useState(false);

  async function shareStatement() {
    const statement = await fetchMileageStatement(services, {
      month,
      employeeId,
    });
    await services.platform.documentExporter.sharePdf(
      buildStatementDocument(statement, company),
    );
  }

  const [exportTrips, isExporting] = useAction((periodName, {range}) =>
    range
      ? shareCsvExport(services, {
          url: '/mileage/export',
          params: {employeeId, scope, ...range},
          fileName: `${scope ? 'team-' : ''}mileage-${periodName}.csv`,
        })
      : shareStatement(),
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
          title="Export"
          options={listOptions(month, scope)}
          onSelect={exportTrips}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
