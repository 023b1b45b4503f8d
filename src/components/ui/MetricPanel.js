import {Fragment} from 'react';
import styled, {css} from 'styled-components/native';
import {AppText} from './AppText';
import {PressTarget} from './PressTarget';
import {Stack} from './Stack';

// Above this many characters in a row, the figures use the smaller size.
const MAX_FULL_SIZE_CHARACTERS = 21;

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

/** A row of figures inside a `ListSection`: `[{label, value, tone?, onPress?}]`. */
export function MetricPanel({metrics}) {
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
