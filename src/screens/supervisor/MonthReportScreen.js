import {getMonth} from '@tallyday/domain/common/dates';
import {REPORT_TABS} from '../../components/dashboard/reportTabs';
import {MonthStepper} from '../../components/ui/MonthStepper';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';

export function MonthReportScreen({navigation, route}) {
  const currentMonth = getMonth(useCompanyClock().today);
  const {month = currentMonth, tab = REPORT_TABS[0].value} = route.params ?? {};
  const {Report, ExportAction} = REPORT_TABS.find(({value}) => value === tab);
  return (
    <ScreenLayout
      title="Month report"
      isScrollable={false}
      headerAction={<ExportAction month={month} />}>
      <Report
        month={month}
        header={
          <>
            <MonthStepper
              month={month}
              maxMonth={currentMonth}
              onChange={value => navigation.setParams({month: value})}
            />
            <SegmentedControl
              label="Report"
              options={REPORT_TABS}
              value={tab}
              onChange={value => navigation.setParams({tab: value})}
            />
          </>
        }
      />
    </ScreenLayout>
  );
}
