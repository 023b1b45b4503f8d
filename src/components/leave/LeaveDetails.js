import {useState} from 'react';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {LeaveSpanRow} from './LeaveSpanRow';
import {RequestBalances} from './RequestBalances';

const COLLAPSED_ROW_COUNT = 5;

export function LeaveDetails({request}) {
  const {alsoOff = []} = request;
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  return (
    <>
      <ListSection title="Also off on these days">
        {alsoOff.slice(0, rowCount).map(span => (
          <LeaveSpanRow key={span.id} span={span} />
        ))}
        {alsoOff.length > rowCount && (
          <ListRow
            title={`Show ${alsoOff.length - rowCount} more`}
            titleColor="accent"
            hasChevron={false}
            onPress={() => setRowCount(Infinity)}
          />
        )}
      </ListSection>
      <RequestBalances request={request} />
    </>
  );
}
