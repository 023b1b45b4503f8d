import {formatFullDate} from '@tallyday/domain/common/format';
import {useTheme} from 'styled-components/native';
import {joinDetails} from '../../utils/common/text';
import {FeatherIcon} from '../ui/FeatherIcon';
import {IconAction} from '../ui/IconAction';
import {ListRow} from '../ui/ListRow';
import {Stack} from '../ui/Stack';

export function HolidayChoiceRow({holiday, onToggle, onCorrect}) {
  const {spacing} = useTheme();
  const {name, date, isDayOff, isTicked, isStored} = holiday;
  if (isStored) {
    return (
      <ListRow
        leading={<FeatherIcon name="check" size={22} color="success" />}
        title={name}
        titleColor="secondary"
        subtitle={joinDetails(formatFullDate(date), 'Already added')}
      />
    );
  }
  return (
    <Stack isRow style={{paddingRight: spacing.xs}}>
      <ListRow
        role="checkbox"
        aria-checked={isTicked}
        leading={
          <FeatherIcon
            name={isTicked ? 'check-square' : 'square'}
            size={22}
            color={isTicked ? 'accent' : 'tertiary'}
          />
        }
        title={name}
        subtitle={joinDetails(
          formatFullDate(date),
          !isDayOff && 'Not a full day off for everyone',
        )}
        hasChevron={false}
        onPress={onToggle}
        style={{flex: 1}}
      />
      <IconAction
        icon="edit-2"
        size={18}
        color="secondary"
        label={`Correct ${name}`}
        onPress={onCorrect}
      />
    </Stack>
  );
}
