import {useNavigation} from '@react-navigation/native';
import {formatDecimal} from '@tallyday/domain/common/format';
import {
  getFlagCountField,
  REVIEW_FLAGS,
} from '@tallyday/domain/pay/reviewFlags';
import {useAttendanceChecks} from '../../hooks/attendance/useAttendanceChecks';
import {LINE_FLAGS} from '../../utils/pay/lineFlags';
import {Banner} from '../ui/Banner';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

/** The counts in a draft's `review`, or the explanation of the selected `flag`. */
export function PayRunReview({month, review, flag, onChangeFlag}) {
  const navigation = useNavigation();
  const attendanceChecks = useAttendanceChecks(month);
  if (flag) {
    const {title, icon, tone, explanation} = LINE_FLAGS[flag];
    return (
      <Banner
        tone={tone}
        icon={icon}
        title={title}
        message={explanation}
        action={{label: 'Show all', onPress: () => onChangeFlag(undefined)}}
      />
    );
  }
  return (
    <ListSection
      title="Check before locking"
      footnote="After you approve or change anything, run again.">
      {review.pendingRequestCount > 0 && (
        <ListRow
          icon="check-square"
          iconTone="warning"
          title="Requests still pending"
          value={formatDecimal(review.pendingRequestCount)}
          onPress={() => navigation.navigate('Approvals', {scope: 'company'})}
        />
      )}
      {REVIEW_FLAGS.map(name => {
        const {title, icon, tone} = LINE_FLAGS[name];
        const lineCount = review[getFlagCountField(name)];
        return (
          lineCount > 0 && (
            <ListRow
              key={name}
              icon={icon}
              iconTone={tone}
              title={title}
              value={formatDecimal(lineCount)}
              onPress={() => onChangeFlag(name)}
            />
          )
        );
      })}
      {attendanceChecks.map(row => (
        <ListRow key={row.title} {...row} />
      ))}
    </ListSection>
  );
}
