import {WEEKDAY_NAMES} from '@tallyday/domain/schedules/weekdays';
import styled from 'styled-components/native';
import {useFormField} from '../../hooks/forms/useFormField';
import {useIsNarrow} from '../../hooks/ui/useIsNarrow';
import {AppText} from '../ui/AppText';
import {FeatherIcon} from '../ui/FeatherIcon';
import {FieldFrame} from './FieldFrame';
import {PressTarget} from '../ui/PressTarget';
import {Stack} from '../ui/Stack';

// Seven touch targets do not fit one row of a narrow window.
const DayToggle = styled(PressTarget)`
  flex: ${({$isCompact}) => ($isCompact ? '0 0 24%' : '1 1 0px')};
  align-items: center;
  padding: 6px 0;
  border: 1px solid
    ${({theme, $isSelected}) => ($isSelected ? theme.tones.accent.dot : theme.colors.controlBorder)};
  border-radius: ${({theme}) => theme.radii.md}px;
  background-color: ${({theme, $isSelected}) => ($isSelected ? theme.tones.accent.tint : theme.colors.surface)};
`;

/** The `workDays` field of `form`. While it is null, `inheritedValue` shows. */
export function WeekdayInput({form, inheritedValue, onChange, ...frameProps}) {
  const {value, setValue, error, isReadOnly} = useFormField(form, 'workDays');
  const isNarrow = useIsNarrow();
  const workDays = value ?? inheritedValue;

  function toggleWeekday(weekday) {
    const nextWorkDays = workDays.includes(weekday)
      ? workDays.filter(workDay => workDay !== weekday)
      : [...workDays, weekday].sort();
    setValue(nextWorkDays);
    onChange?.(nextWorkDays);
  }

  return (
    <FieldFrame label="Work days" error={error} {...frameProps}>
      <Stack
        isRow
        isWrapping
        role="group"
        aria-label="Work days"
        style={{gap: 2}}>
        {WEEKDAY_NAMES.map((name, index) => {
          const isSelected = workDays.includes(index + 1);
          const color = isSelected ? 'accent' : 'tertiary';
          return (
            <DayToggle
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              disabled={isReadOnly}
              onPress={() => toggleWeekday(index + 1)}
              $isCompact={isNarrow}
              $isSelected={isSelected}>
              <AppText variant="label" color={color}>
                {name.slice(0, 3)}
              </AppText>
              <FeatherIcon
                name={isSelected ? 'check' : 'minus'}
                size={14}
                color={color}
              />
            </DayToggle>
          );
        })}
      </Stack>
    </FieldFrame>
  );
}
