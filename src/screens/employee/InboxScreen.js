import {
  formatInstantTime,
  getInstantDate,
} from '@tallyday/domain/common/format';
import {AppText} from '../../components/ui/AppText';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {ListRow} from '../../components/ui/ListRow';
import {PagedList} from '../../components/ui/PagedList';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {Stack} from '../../components/ui/Stack';
import {StatusLabel} from '../../components/ui/StatusLabel';
import {TextAction} from '../../components/ui/TextAction';
import {useAction} from '../../hooks/common/useAction';
import {useCachedList} from '../../hooks/common/useCachedQuery';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useRefreshedProfile} from '../../hooks/profile/useProfile';
import {notificationEndpoints} from '../../services/notifications.service';
import {formatRelativeDate} from '../../utils/common/relativeDate';

const getRequestRoute = ({refId}) => ['RequestDetail', {id: refId}];

const NOTIFICATION_KINDS = {
  request_submitted: {
    icon: 'check-square',
    tone: 'warning',
    getRoute: getRequestRoute,
  },
  request_approved: {
    icon: 'check',
    tone: 'success',
    getRoute: notification =>
      notification.requestCount > 1
        ? ['MyRequests']
        : getRequestRoute(notification),
  },
  request_commented: {
    icon: 'message-circle',
    tone: 'accent',
    getRoute: getRequestRoute,
  },
  delegation_received: {
    icon: 'user-check',
    tone: 'accent',
    getRoute: (notification, {permissions}) =>
      permissions.includes('decideRequests') && ['Approvals'],
  },
  delegation_ended: {icon: 'user-x', tone: 'neutral'},
  request_rejected: {icon: 'x', tone: 'danger', getRoute: getRequestRoute},
  punch_corrected: {
    icon: 'clock',
    tone: 'accent',
    getRoute: ({refDate}) => ['AttendanceHistory', {date: refDate}],
  },
  account_deleted: {
    icon: 'user-x',
    tone: 'warning',
    getRoute: ({refId}) => ['Person', {id: refId}],
  },
  payslip_published: {
    icon: 'credit-card',
    tone: 'info',
    getRoute: ({refId}) => ['Payslip', {id: refId}],
  },
};

const UNKNOWN_KIND = {icon: 'bell', tone: 'neutral'};

export function InboxScreen({navigation}) {
  const {today} = useCompanyClock();
  const profile = useRefreshedProfile();
  const list = useCachedList(notificationEndpoints.listNotifications);
  const [markRead] = notificationEndpoints.markNotificationsRead.useMutation();
  const [markAllRead, isMarking] = useAction(() => markRead().unwrap());

  function renderNotification(notification) {
    const {icon, tone, getRoute} =
      NOTIFICATION_KINDS[notification.kind] ?? UNKNOWN_KIND;
    return (
      <ListRow
        icon={icon}
        iconTone={tone}
        title={notification.title}
        subtitle={notification.body}
        hasChevron={false}
        trailing={
          <Stack align="flex-end" gap="xs">
            <AppText variant="detail">
              {formatInstantTime(notification.createdAt)}
            </AppText>
            {!notification.read && <StatusLabel label="New" tone="accent" />}
          </Stack>
        }
        onPress={() => {
          if (!notification.read) {
            markRead([notification.id]);
          }
          const targetRoute = getRoute?.(notification, profile);
          if (targetRoute) {
            navigation.navigate(...targetRoute);
          }
        }}
      />
    );
  }

  return (
    <ScreenLayout
      title="Notifications"
      isScrollable={false}
      headerAction={
        list.items.some(({read}) => !read) && (
          <TextAction
            variant="status"
            label="Mark all read"
            isDisabled={isMarking}
            onPress={markAllRead}
          />
        )
      }>
      <PagedList
        list={list}
        renderItem={renderNotification}
        getGroupTitle={({createdAt}) =>
          formatRelativeDate(getInstantDate(createdAt), today)
        }
        emptyState={
          <EmptyPlaceholder
            icon="bell"
            title="No notifications yet"
            message="Decisions on your requests and new payslips show here."
          />
        }
      />
    </ScreenLayout>
  );
}
