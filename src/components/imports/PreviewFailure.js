import {formatDate} from '@tallyday/domain/common/format';
import {Banner} from '../ui/Banner';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

const ORDER_LABELS = {dmy: 'The day comes first', mdy: 'The month comes first'};
const FILE_ERROR_STATUS_CODES = [413, 422];

/** Asks the question that `error` raises, or explains it. `onRetry` takes an optional date order. */
export function PreviewFailure({error, onRetry}) {
  const {ambiguousDate, statusCode, message} = error;
  if (ambiguousDate) {
    return (
      <ListSection
        title={`Which date is ${ambiguousDate.text}?`}
        footnote="Your answer applies to every join date in the file.">
        {Object.entries(ORDER_LABELS).map(([dateOrder, label]) => (
          <ListRow
            key={dateOrder}
            icon="calendar"
            iconTone="accent"
            title={formatDate(ambiguousDate[dateOrder], 'd MMMM yyyy')}
            subtitle={label}
            onPress={() => onRetry(dateOrder)}
          />
        ))}
      </ListSection>
    );
  }
  return FILE_ERROR_STATUS_CODES.includes(statusCode) ? (
    <Banner
      tone="danger"
      title="This file cannot be imported"
      message={message}
    />
  ) : (
    <Banner
      tone="warning"
      title="Could not check this file"
      message={message}
      action={{label: 'Retry', onPress: onRetry}}
    />
  );
}
