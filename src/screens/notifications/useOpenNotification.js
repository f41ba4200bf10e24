import {StackActions} from '@react-navigation/native';
import {useCallback} from 'react';
import {useMarkRead} from '../../hooks/useNotifications';
import {useOpenTab} from '../../hooks/useOpenTab';
import {navigationRef} from '../../navigation/navigationRef';
import {isLocalReminder} from '../../utils/reminders';

const EVENT_ROUTE_NAMES = {
  event_detail: 'EventDetail',
  event_manage: 'EventManage',
};

/** Return a function that marks a notification as read and opens its target. */
export function useOpenNotification() {
  const {mutate: markRead} = useMarkRead();
  const openTab = useOpenTab();

  return useCallback(
    notification => {
      const {id, readAt, target, refId} = notification;
      if (!readAt && !isLocalReminder(notification)) {
        markRead(id);
      }
      if (target in EVENT_ROUTE_NAMES) {
        navigationRef.dispatch(
          StackActions.push(EVENT_ROUTE_NAMES[target], {eventId: refId}),
        );
      } else if (target === 'my_entries') {
        openTab('Rewards', {segment: 'entries'});
      } else {
        navigationRef.navigate('Notifications');
      }
    },
    [markRead, openTab],
  );
}
