import {useNavigation} from '@react-navigation/native';
import {formatDateTime, formatDuration} from '@tallyday/domain/common/format';
import {isWorkDay} from '@tallyday/domain/schedules/schedule';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';
import {useTodayState} from '../../hooks/attendance/useTodayState';
import {accountEndpoints} from '../../services/account.service';
import {
  describeDayStatus,
  describePunch,
  describePunchKind,
  describeTimeOff,
} from '../../utils/attendance/attendanceLabels';
import {FLAG_BADGES} from '../../utils/attendance/punchEvidence';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {Banner} from '../ui/Banner';
import {Card} from '../ui/Card';
import {FeatherIcon} from '../ui/FeatherIcon';
import {PressTarget} from '../ui/PressTarget';
import {QueryBoundary} from '../ui/QueryBoundary';
import {Spinner} from '../ui/Spinner';
import {Stack} from '../ui/Stack';
import {StatusLabel} from '../ui/StatusLabel';

const selectHomeResult = accountEndpoints.getHome.select();

const Summary = styled(PressTarget)`
  padding: ${({theme}) => theme.spacing.lg}px;
  padding-bottom: ${({theme}) => theme.spacing.sm}px;
`;

const ButtonArea = styled.View`
  padding: ${({theme}) => theme.spacing.lg}px;
  padding-top: ${({theme}) => theme.spacing.xs}px;
`;

function summarizeToday({day, punches, workedMinutes}, home, isLoading) {
  const lastPunch = punches.findLast(
    punch => !punch.isVoided && !punch.isDuplicate,
  );
  if (home && lastPunch) {
    const storedStatus = day?.firstIn && describeDayStatus(day);
    return {
      headline: formatDuration(workedMinutes),
      detail: describePunch(
        lastPunch.kind === 'in' ? 'In since' : 'Out at',
        lastPunch,
      ),
      status: punches.some(punch => punch.isWaiting)
        ? FLAG_BADGES.isWaiting
        : storedStatus,
    };
  }
  if (!day) {
    return {
      isLoading,
      headline: isLoading ? 'Loading your day' : 'Today has not loaded',
      detail: lastPunch
        ? describePunch('Last punch on this phone at', lastPunch)
        : 'You can still punch',
    };
  }
  const {schedule} = home;
  return {
    headline: 'Not clocked in',
    detail:
      describeTimeOff(day) ??
      (isWorkDay(schedule, day.date)
        ? `Your hours are ${schedule.workStart}–${schedule.workEnd}`
        : 'Rest day'),
    status: describeDayStatus(day),
  };
}

function PunchButtons({todayState}) {
  const navigation = useNavigation();
  const {nextPunchKind, hasKindChoice, openSince} = todayState;
  const kinds = hasKindChoice ? ['in', 'out'] : [nextPunchKind];
  return (
    <Stack gap="sm">
      <Stack isRow gap="sm" align="stretch">
        {kinds.map(kind => (
          <ActionButton
            key={kind}
            isStretched
            variant={kind === nextPunchKind ? 'primary' : 'secondary'}
            label={describePunchKind(kind).actionLabel}
            icon={hasKindChoice ? undefined : describePunchKind(kind).icon}
            onPress={() =>
              navigation.navigate('Punch', hasKindChoice ? {kind} : {})
            }
          />
        ))}
      </Stack>
      {hasKindChoice && nextPunchKind === 'in' && (
        <AppText variant="caption">
          {`Clock out only if you have worked since ${formatDateTime(openSince)}.`}
        </AppText>
      )}
    </Stack>
  );
}

/** The caller's day and its punch button, under the load state of `homeQuery`. */
export function TodayCard({homeQuery}) {
  const navigation = useNavigation();
  const {data: home, error, isRetrying, refetch} = homeQuery;
  const todayState = useTodayState(homeQuery);
  const isLoadingDay = useSelector(
    state => !todayState.day && !error && !selectHomeResult(state).isSuccess,
  );
  const {headline, detail, status, isLoading} = summarizeToday(
    todayState,
    home,
    isLoadingDay,
  );
  return (
    <>
      {home && <QueryBoundary query={homeQuery}>{() => null}</QueryBoundary>}
      {!home && error && (
        <Banner
          icon="cloud-off"
          title="Could not load this"
          message={error.message}
          action={{label: 'Retry', isDisabled: isRetrying, onPress: refetch}}
        />
      )}
      <Card>
        <Summary
          accessibilityHint="Opens your attendance history"
          onPress={() =>
            navigation.navigate('AttendanceHistory', {date: todayState.date})
          }>
          <Stack isRow gap="sm" justify="space-between">
            <AppText variant="number">{headline}</AppText>
            {isLoading && <Spinner />}
            {status && <StatusLabel label={status.label} tone={status.tone} />}
            {!isLoading && !status && (
              <FeatherIcon name="chevron-right" color="tertiary" />
            )}
          </Stack>
          <AppText variant="detail">{detail}</AppText>
        </Summary>
        <ButtonArea>
          <PunchButtons todayState={todayState} />
        </ButtonArea>
      </Card>
    </>
  );
}
