import {
  formatDate,
  formatMonth,
  formatMonthName,
} from '@tallyday/domain/common/format';
import {Banner} from '../ui/Banner';

function describeConstraint(month, run, {isClosed, openMonth}) {
  const openMonthText = formatMonth(openMonth);
  if (!isClosed) {
    return {
      tone: 'warning',
      title: `Lock ${openMonthText} first`,
      message:
        'Months are locked in order. Until then, this one can only be a draft.',
    };
  }
  return run?.status === 'locked'
    ? {
        icon: 'lock',
        title: `${formatMonthName(month)} is locked`,
        message: `It cannot be run again. Late approvals are paid with ${openMonthText}.`,
      }
    : {
        icon: 'lock',
        title: `${formatMonthName(month)} is closed`,
        message: `A later month is locked. Late approvals are paid with ${openMonthText}.`,
      };
}

/** Explains why `month` cannot be run or locked, and links to the month that can. */
export function PayMonthBanner({
  month,
  maxMonth,
  run,
  constraints,
  onChangeMonth,
}) {
  const {isClosed, isOutOfOrder, isFuture, openMonth} = constraints;
  if (run && isFuture && !isClosed && !isOutOfOrder) {
    return (
      <Banner
        icon="calendar"
        title={`${formatMonthName(month)} has not begun`}
        message={`It can be locked from ${formatDate(`${month}-01`, 'd MMMM')}.`}
      />
    );
  }
  return (
    (isClosed || isOutOfOrder) && (
      <Banner
        {...describeConstraint(month, run, constraints)}
        action={
          openMonth <= maxMonth && {
            label: `Go to ${formatDate(`${openMonth}-01`, 'MMM')}`,
            onPress: () => onChangeMonth(openMonth),
          }
        }
      />
    )
  );
}
