import {formatDate} from '@tallyday/domain/common/format';
import {memo, useState} from 'react';
import {Platform, View} from 'react-native';
import {BarChart} from 'react-native-chart-kit/v2';
import {useTheme} from 'styled-components/native';
import {STATUS_SERIES} from '../../utils/attendance/statusCounts';

const CHART_HEIGHT = 180;

// Empty slots keep the first bars of a month from filling the whole width.
const MIN_SLOT_COUNT = 7;

/** A stacked bar for each of `days`, which have the fields of `STATUS_SERIES`. */
export const DailyChart = memo(function DailyChart({days}) {
  const {colors, tones, typography} = useTheme();
  const [width, setWidth] = useState(0);
  const slots = Array.from(
    {length: Math.max(days.length, MIN_SLOT_COUNT)},
    (_, index) => ({...days[index], index}),
  );
  return (
    <View
      style={{height: CHART_HEIGHT}}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <BarChart
          accessibilityLabel='Chart of attendance by day. "By day" lists its figures.'
          mode="stacked"
          width={width}
          height={CHART_HEIGHT}
          data={slots}
          xKey="index"
          series={STATUS_SERIES.map(({field, label, tone}) => ({
            yKey: field,
            label,
            color: tones[tone].dot,
          }))}
          formatXLabel={index =>
            days[index] ? formatDate(days[index].date, 'd') : ''
          }
          formatYLabel={count => (Number.isInteger(count) ? String(count) : '')}
          yTickCount={3}
          barRadius={2}
          barWidthRatio={0.85}
          legend={false}
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            grid: colors.border,
            axis: colors.border,
            text: colors.text,
            mutedText: colors.tertiary,
            typography: {
              fontFamily: Platform.select({ios: 'System', default: 'Roboto'}),
              axisLabelSize: typography.caption.fontSize,
            },
          }}
        />
      )}
    </View>
  );
});
