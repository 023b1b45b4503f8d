import {countDaysBetween} from '@tallyday/domain/common/dates';
import {formatDateNear} from '@tallyday/domain/common/format';

/** "Today", "Yesterday", else "Wed, 3 Jun". */
export function formatRelativeDate(date, today) {
  return (
    ['Today', 'Yesterday'][countDaysBetween(date, today)] ??
    formatDateNear(date, today)
  );
}
