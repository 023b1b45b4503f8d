import {
  formatCount,
  formatDecimal,
  formatDuration,
  formatMoney,
} from '@tallyday/domain/common/format';
import {CatalogRow} from '../../components/settings/CatalogRow';
import {HistorySection} from '../../components/terms/HistorySection';
import {ListRow} from '../../components/ui/ListRow';
import {ListSection} from '../../components/ui/ListSection';
import {QueryBoundary} from '../../components/ui/QueryBoundary';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {accountEndpoints} from '../../services/account.service';
import {summarizeRates} from '../../utils/mileage/tripText';
import {formatSchedule} from '../../utils/schedules/scheduleLabels';
import {formatTimeZone, joinDetails} from '../../utils/common/text';
import {listCompanySubjects} from '../../utils/terms/datedValues';

function describeWorkHours(settings) {
  const minutesText = joinDetails(
    settings.breakMinutes > 0 &&
      `${formatDuration(settings.breakMinutes)} break`,
    `${formatDuration(settings.graceMinutes)} grace`,
  );
  return `${formatSchedule(settings)}\n${minutesText}`;
}

function describePayRules(settings) {
  const capText =
    settings.monthlyClaimCap === null
      ? 'No claim cap'
      : `Claims up to ${formatMoney(settings.monthlyClaimCap, settings)}`;
  return `${formatCount(settings.monthlyWorkDays, 'work day')} a month\n${capText}`;
}

export function SettingsOverviewScreen({navigation}) {
  const query = useCachedQuery(accountEndpoints.getProfile);
  return (
    <ScreenLayout title="Settings" onRefresh={query.refetch}>
      <QueryBoundary query={query}>
        {({settings, leaveTypes}) => (
          <>
            <ListSection title="Company">
              <ListRow
                icon="briefcase"
                iconTone="accent"
                title={settings.name}
                subtitle={joinDetails(
                  settings.currency,
                  formatTimeZone(settings.timeZone),
                )}
                onPress={() => navigation.navigate('CompanySettings')}
              />
            </ListSection>
            <ListSection title="Attendance and leave">
              <ListRow
                icon="clock"
                title="Work hours"
                subtitle={describeWorkHours(settings)}
                onPress={() => navigation.navigate('WorkHoursSettings')}
              />
              <CatalogRow catalog="sites" />
              <CatalogRow catalog="leaveTypes" />
              <CatalogRow catalog="holidays" />
            </ListSection>
            <ListSection title="Claims and pay">
              <ListRow
                icon="navigation"
                title="Mileage rate"
                subtitle={summarizeRates(query.data) ?? 'Not set yet'}
                onPress={() => navigation.navigate('MileageSettings')}
              />
              <CatalogRow catalog="claimCategories" />
              <ListRow
                icon="moon"
                title="Overtime rates"
                subtitle={joinDetails(
                  `Work day ${formatDecimal(settings.otMultiplierWeekday)}×`,
                  `Rest day ${formatDecimal(settings.otMultiplierRestDay)}×`,
                  `Holiday ${formatDecimal(settings.otMultiplierHoliday)}×`,
                )}
                onPress={() => navigation.navigate('OvertimeSettings')}
              />
              <ListRow
                icon="credit-card"
                title="Pay rules"
                subtitle={describePayRules(settings)}
                onPress={() => navigation.navigate('PaySettings')}
              />
            </ListSection>
            <HistorySection
              subjects={listCompanySubjects({settings, leaveTypes})}
            />
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
