import {
  formatDateNear,
  formatInstantTime,
  getFirstName,
  getInstantDate,
} from '@tallyday/domain/common/format';
import styled from 'styled-components/native';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {describePunchKind} from '../../utils/attendance/attendanceLabels';
import {
  listEvidence,
  listFlagBadges,
} from '../../utils/attendance/punchEvidence';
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
    punch.isVoided && {
      label: punch.errorMessage ? 'Not sent' : 'Voided',
      tone: 'danger',
    },
    punch.isDuplicate && {label: 'Repeated, not counted', tone: 'neutral'},
    punch.addedByName && {
      label: `Added by ${getFirstName(punch.addedByName)}`,
      tone: 'accent',
    },
    ...listFlagBadges([punch]),
  ].filter(Boolean);
}

function listNotes(punch, today) {
  return [
    ...listEvidence(punch, today),
    punch.note && `“${punch.note}”`,
    punch.addedReason && `${punch.addedByName}: ${punch.addedReason}`,
    punch.isVoided &&
      (punch.errorMessage ??
        `${punch.correctedByName}: ${punch.correctionReason}`),
  ].filter(Boolean);
}

/** An API record or an outbox punch. With `onVoid`, a stored one offers Void. */
export function PunchRow({punch, hasDate, onVoid}) {
  const {today} = useCompanyClock();
  // Unless it was stated, the kind of a voided punch is hypothetical.
  const {resultLabel, icon} = describePunchKind(
    punch.isVoided && !punch.isKindStated ? null : punch.kind,
  );
  const time = formatInstantTime(punch.deviceTime);
  const calendarDate = getInstantDate(punch.deviceTime);
  const {workDate = calendarDate} = punch;
  const isCounted = !punch.isVoided && !punch.isDuplicate;
  const color = isCounted ? 'text' : 'tertiary';
  const notes = listNotes(punch, today);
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
          (hasDate || calendarDate !== workDate) &&
            formatDateNear(calendarDate, today),
          punch.siteName,
        )}
        badges={listBadges(punch)}
        trailing={
          <>
            {onVoid && !punch.isVoided && !punch.isWaiting && (
              <IconAction
                label={`Void the ${time} punch`}
                onPress={() => onVoid(punch)}>
                <AppText variant="status" color="accent">
                  Void
                </AppText>
              </IconAction>
            )}
            <Time variant="strong" color={color} $isCounted={isCounted}>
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
