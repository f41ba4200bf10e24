import {StackActions} from '@react-navigation/native';
import {useCallback} from 'react';
import {useMarkRead} from '../../hooks/useNotifications';
import {useOrganizerMode} from '../../hooks/useOrganizerMode';
import {navigationRef} from '../../navigation/navigationRef';
import {isLocalReminder} from '../../utils/reminders';

function pushScreen(name, params) {
  navigationRef.dispatch(StackActions.push(name, params));
}

function navigateToTarget({target, refId}) {
  switch (target) {
    case 'event_detail':
      return pushScreen('EventDetail', {eventId: refId});
    case 'event_manage':
      return pushScreen('EventManage', {eventId: refId});
    case 'my_entries':
      return navigationRef.navigate(
        'Tabs',
        {screen: 'Rewards', params: {segment: 'entries'}},
        {pop: true},
      );
    default:
      return navigationRef.navigate('Notifications');
  }
}

/** Return a function that marks a notification as read and opens its target. */
export function useOpenNotification() {
  const {mutate: markRead} = useMarkRead();
  const {setOrganizerMode} = useOrganizerMode();

  return useCallback(
    notification => {
      if (!notification.readAt && !isLocalReminder(notification)) {
        markRead(notification.id);
      }
      if (notification.target === 'my_entries') {
        // Rewards is a participant tab, which must exist before it is opened.
        setOrganizerMode(false);
        requestAnimationFrame(() => navigateToTarget(notification));
      } else {
        navigateToTarget(notification);
      }
    },
    [markRead, setOrganizerMode],
  );
}
