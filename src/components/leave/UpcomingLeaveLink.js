import {useNavigation} from '@react-navigation/native';
import {listSpanNames} from '@tallyday/domain/leave/leaveSpans';
import {formatFirstNames} from '../../utils/leave/leaveLabels';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

/** Names the people in the `list` of upcoming leave. With nobody, it renders nothing. */
export function UpcomingLeaveLink({list}) {
  const navigation = useNavigation();
  const names = listSpanNames(list.items);
  const isPartial = Boolean(list.data?.pages.at(-1).nextCursor);
  return (
    <ListSection>
      {names.length > 0 && (
        <ListRow
          icon="sun"
          iconTone="info"
          title="Leave in the next two weeks"
          subtitle={
            isPartial
              ? `At least ${names.length} people`
              : formatFirstNames(names)
          }
          onPress={() => navigation.navigate('UpcomingLeave')}
        />
      )}
    </ListSection>
  );
}
