import {countDaysBetween} from '@tallyday/domain/dates';
import {formatDateNear} from '@tallyday/domain/format';

/** "Today", "Yesterday", else "Wed, 3 Jun". */
export function formatRelativeDate(date, today) {
  return (
    ['Today', 'Yesterday'][countDaysBetween(date, today)] ??
    formatDateNear(date, today)
  );
}
