import {formatDecimal} from '@tallyday/domain/common/format';
import styled from 'styled-components/native';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {formatRelativeDate} from '../../utils/common/relativeDate';
import {
  addOnTimeCount,
  listCountMetrics,
  STATUS_SERIES,
} from '../../utils/attendance/statusCounts';
import {AppText} from '../ui/AppText';
import {ListSection} from '../ui/ListSection';
import {MetricPanel} from '../ui/MetricPanel';
import {PressTarget} from '../ui/PressTarget';
import {Stack} from '../ui/Stack';

const Headline = styled(PressTarget)`
  gap: ${({theme}) => theme.spacing.sm}px;
  padding: ${({theme}) => theme.spacing.lg}px;
`;

const Track = styled.View`
  flex-direction: row;
  gap: 2px;
  overflow: hidden;
  height: 8px;
  border-radius: 4px;
`;

const Segment = styled.View`
  flex-grow: ${({$count}) => $count};
  min-width: 3px;
  background-color: ${({theme, $tone}) => ($tone ? theme.tones[$tone].dot : theme.colors.border)};
`;

function listSegments(summary) {
  const counts = addOnTimeCount(summary);
  const segments = STATUS_SERIES.map(({field, tone}) => ({
    field,
    tone,
    count: counts[field],
  }));
  const remainingCount = segments.reduce(
    (total, {count}) => total - count,
    summary.headcount,
  );
  return [...segments, {field: 'remainingCount', count: remainingCount}].filter(
    ({count}) => count > 0,
  );
}

/** `onSelectStatus(status)` gets a filter of the team list. */
export function TodaySummary({summary, onSelectStatus}) {
  const {today} = useCompanyClock();
  const presentText = formatDecimal(summary.presentCount);
  const headcountText = `of ${formatDecimal(summary.headcount)} present`;
  return (
    <ListSection title={formatRelativeDate(summary.date, today)}>
      <Headline
        aria-label={`${presentText} ${headcountText}`}
        onPress={() => onSelectStatus('present')}>
        <Stack isRow gap="sm" align="baseline">
          <AppText variant="headline">{presentText}</AppText>
          <AppText color="secondary">{headcountText}</AppText>
        </Stack>
        <Track>
          {listSegments(summary).map(({field, tone, count}) => (
            <Segment key={field} $tone={tone} $count={count} />
          ))}
        </Track>
      </Headline>
      <MetricPanel
        metrics={listCountMetrics(
          summary,
          ['late', 'leave', 'notClockedIn', 'absent'],
          onSelectStatus,
        )}
      />
    </ListSection>
  );
}
