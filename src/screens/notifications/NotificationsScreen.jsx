import {
  EmptyState,
  Header,
  IconButton,
  ListSkeleton,
  Notice,
  PagedList,
  Screen,
} from '../../components/ui';
import {
  useMarkAllRead,
  useNotifications,
  usePushPermission,
  useUnreadCount,
} from '../../hooks/useNotifications';
import {useNow} from '../../hooks/useNow';
import {useOpenTab} from '../../hooks/useOpenTab';
import {NotificationRow} from './NotificationRow';
import {useOpenNotification} from './useOpenNotification';

function isActionable({target, readAt}) {
  return target !== 'notifications' || readAt === null;
}

export function NotificationsScreen({navigation}) {
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const openNotification = useOpenNotification();
  const {isDenied, enablePush} = usePushPermission();
  const openTab = useOpenTab();
  const now = useNow();
  const hasUnread =
    unreadCount > 0 || query.data?.some(item => item.readAt === null);

  return (
    <Screen>
      <Header
        title="Notifications"
        onBack={navigation.goBack}
        actions={
          hasUnread && (
            <IconButton
              icon="checkmark-done"
              label="Mark all as read"
              variant="header"
              disabled={markAllRead.isPending}
              onPress={() => markAllRead.mutate()}
            />
          )
        }
      />
      <PagedList
        query={query}
        extraData={now}
        skeleton={<ListSkeleton rowCount={6} imageSize={52} />}
        header={
          isDenied && (
            <Notice
              icon="notifications-off-outline"
              message="Push notifications are off. Everything still appears here."
              action={{label: 'Turn on', onPress: enablePush}}
            />
          )
        }
        renderItem={({item}) => (
          <NotificationRow
            notification={item}
            now={now}
            onPress={
              isActionable(item) ? () => openNotification(item) : undefined
            }
          />
        )}
        emptyState={
          <EmptyState
            illustration="bell"
            title="Nothing yet"
            message="Follow organizers and join events, and their news will appear here."
            action={{
              label: 'Find events',
              onPress: () => openTab('Discover'),
            }}
          />
        }
      />
    </Screen>
  );
}
