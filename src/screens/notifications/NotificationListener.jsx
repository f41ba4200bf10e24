import {useEffect} from 'react';
import {usePlatform} from '../../context/PlatformContext';
import {useUnreadCount} from '../../hooks/useNotifications';
import {
  usePushDelivery,
  usePushRegistration,
  useReminderSchedule,
} from '../../hooks/usePush';
import {useOpenNotification} from './useOpenNotification';

/** Connects the device's notifications to the signed-in user. Renders nothing. */
export function NotificationListener() {
  const {push} = usePlatform();
  const unreadCount = useUnreadCount();
  const openNotification = useOpenNotification();

  usePushRegistration();
  usePushDelivery();
  useReminderSchedule();

  useEffect(() => push.onPress(openNotification), [push, openNotification]);

  useEffect(() => {
    push.setBadgeCount(unreadCount);
  }, [push, unreadCount]);

  return null;
}
