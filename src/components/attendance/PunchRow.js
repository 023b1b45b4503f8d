import {
  formatDate,
  formatInstantTime,
  getFirstName,
  getInstantDate,
} from '@tallyday/domain/common/format';
import styled from 'styled-components/native';
import {
  describePunchKind,
  listFlagBadges,
} from '../../utils/attendance/attendanceLabels';
import {isCounted} from '../../utils/attendance/outboxPunches';
import {joinDetails} from '../../utils/common/text';
import {AppText} from '../ui/AppText';
import {IconAction} from '../ui/IconAction';
import {ListRow} from '../ui/ListRow';
import {PhotoThumbnails} from '../uploads/PhotoThumbnails';

// The left padding aligns it with the title of the row above.
const Details = styled.View`
  gap: ${({theme}) => theme.spacing.xs}px;
  margin-top: -${({theme}) => theme.spacing.xs}px;
  padding: 0 14px ${({theme}) => theme.spacing.md}px 60px;
`;

const Time = styled(AppText)`
  flex-shrink: 0;
  text-decoration-line: ${({$isCounted}) => ($isCounted ? 'none' : 'line-through')};
`;

function listBadges(punch) {
  return [
    punch.errorMessage && {label: 'Not sent', tone: 'danger'},
    punch.isVoided && {label: 'Voided', tone: 'danger'},
    punch.addedByName && {
      label: `Added by ${getFirstName(punch.addedByName)}`,
      tone: 'accent',
    },
    ...listFlagBadges([punch]),
  ].filter(Boolean);
}

function listNotes(punch) {
  return [
    punch.errorMessage,
    punch.note && `“${punch.note}”`,
    punch.addedReason && `${punch.addedByName}: ${punch.addedReason}`,
    punch.isVoided && `${punch.correctedByName}: ${punch.correctionReason}`,
  ].filter(Boolean);
}

/** An API record or an outbox punch. With `onVoid`, a counted one offers Void. */
export function PunchRow({punch, hasDate, onVoid}) {
  // The kind of a voided punch is hypothetical, and changes with later corrections.
  const {resultLabel, icon} = describePunchKind(
    punch.isVoided ? null : punch.kind,
  );
  const time = formatInstantTime(punch.deviceTime);
  const calendarDate = getInstantDate(punch.deviceTime);
  const color = isCounted(punch) ? 'text' : 'tertiary';
  const notes = listNotes(punch);
  const photos = punch.photoUrl
    ? [{url: punch.photoUrl}]
    : (punch.photos ?? []);
  return (
    <>
      <ListRow
        icon={icon}
        title={resultLabel}
        titleColor={color}
        subtitle={joinDetails(
          (hasDate || calendarDate !== punch.workDate) &&
            formatDate(calendarDate),
          punch.siteName,
        )}
        badges={listBadges(punch)}
        trailing={
          <>
            {onVoid && isCounted(punch) && !punch.isWaiting && (
              <IconAction
                label={`Void the ${time} punch`}
                onPress={() => onVoid(punch)}>
                <AppText variant="status" color="accent">
                  Void
                </AppText>
              </IconAction>
            )}
            <Time variant="strong" color={color} $isCounted={isCounted(punch)}>
              {time}
            </Time>
          </>
        }
      />
      {notes.length + photos.length > 0 && (
        <Details>
          {notes.map(note => (
            <AppText key={note} variant="detail">
              {note}
            </AppText>
          ))}
          {photos.length > 0 && <PhotoThumbnails photos={photos} size={64} />}
        </Details>
      )}
    </>
  );
}
