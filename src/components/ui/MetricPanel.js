import {Fragment} from 'react';
import {useWindowDimensions} from 'react-native';
import styled, {css} from 'styled-components/native';
import {AppText} from './AppText';
import {PressTarget} from './PressTarget';
import {Stack} from './Stack';

// Above this many characters in a row, the figures use the smaller size.
const MAX_FULL_SIZE_CHARACTERS = 21;

// The window width per figure, at the default font size, below which a label breaks mid-word.
const MIN_METRIC_WIDTH = 75;

const metricLayout = css`
  flex: 1;
  padding: ${({theme}) => `${theme.spacing.md}px ${theme.spacing.xs}px`};
`;

const StaticMetric = styled.View`
  ${metricLayout}
`;

const PressableMetric = styled(PressTarget)`
  ${metricLayout}
`;

const Separator = styled.View`
  width: 1px;
  margin: ${({theme}) => theme.spacing.md}px 0;
  background-color: ${({theme}) => theme.colors.border};
`;

function MetricRow({metrics}) {
  const longestLength = Math.max(
    ...metrics.map(({value}) => String(value).length),
  );
  const variant =
    longestLength * metrics.length > MAX_FULL_SIZE_CHARACTERS
      ? 'title'
      : 'number';
  return (
    <Stack isRow align="stretch">
      {metrics.map(({label, value, tone, onPress}, index) => {
        const Metric = onPress ? PressableMetric : StaticMetric;
        return (
          <Fragment key={index}>
            {index > 0 && <Separator />}
            <Metric
              accessible
              role={onPress ? 'button' : 'group'}
              aria-label={`${label}: ${value}`}
              {...(onPress && {onPress: () => onPress()})}>
              <AppText variant={variant} color={tone} align="center">
                {value}
              </AppText>
              <AppText variant="caption" align="center" numberOfLines={2}>
                {label}
              </AppText>
            </Metric>
          </Fragment>
        );
      })}
    </Stack>
  );
}

/** Figures inside a `ListSection`, `[{label, value, tone?, onPress?}]`: one row, or two with large text. */
export function MetricPanel({metrics}) {
  const {width, fontScale} = useWindowDimensions();
  if (width / fontScale >= metrics.length * MIN_METRIC_WIDTH) {
    return <MetricRow metrics={metrics} />;
  }
  const columnCount = Math.ceil(metrics.length / 2);
  return (
    <>
      <MetricRow metrics={metrics.slice(0, columnCount)} />
      <MetricRow metrics={metrics.slice(columnCount)} />
    </>
  );
}
