import {
  listFlagBadges,
  describeDistance,
} from '../../utils/attendance/punchEvidence';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {DayPreview} from './DayPreview';
import {DayRecords} from './DayRecords';

/** Where a correction request's punch was made, that day's punches, and the effect of approval. */
export function CorrectionDetails({request}) {
  const {attendanceDay, correctedDay, siteName, lat} = request;
  return (
    <>
      <ListSection>
        {lat !== null && (
          <ListRow
            icon="map-pin"
            title={siteName ?? 'Location recorded'}
            subtitle={describeDistance(request)}
            badges={listFlagBadges([request])}
          />
        )}
      </ListSection>
      {attendanceDay && <DayRecords day={attendanceDay} />}
      <ListSection title="If approved">
        {correctedDay && <DayPreview day={correctedDay} />}
      </ListSection>
    </>
  );
}
