import {useQuery} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {useAuth} from '../context/AuthContext';
import {usePlatform} from '../context/PlatformContext';
import {
  fetchNotifications,
  fetchUnreadCount,
  markAllNotificationsRead,
  markNotificationRead,
} from '../services/notificationService';
import {NOTIFICATIONS_KEY} from '../services/queryKeys';
import {MINUTE_MS} from '../utils/time';
import {useApiMutation} from './useApiMutation';
import {useForegroundEffect} from './useForegroundEffect';
import {usePagedQuery} from './usePagedQuery';

export function useNotifications() {
  return usePagedQuery({
    queryKey: [...NOTIFICATIONS_KEY, 'list'],
    fetchPage: fetchNotifications,
    staleTime: 0,
  });
}

export function useUnreadCount() {
  const {user} = useAuth();
  const {data} = useQuery({
    queryKey: [...NOTIFICATIONS_KEY, 'unreadCount'],
    queryFn: fetchUnreadCount,
    enabled: user !== null,
    // A notice whose push is turned off never arrives on the stream.
    refetchInterval: MINUTE_MS,
  });
  return data ?? 0;
}

export function useMarkRead() {
  return useApiMutation({
    mutationFn: markNotificationRead,
    invalidates: [NOTIFICATIONS_KEY],
    // The notice stays unread, and opening its target must not look failed.
    isErrorInline: true,
  });
}

export function useMarkAllRead() {
  return useApiMutation({
    mutationFn: markAllNotificationsRead,
    invalidates: [NOTIFICATIONS_KEY],
  });
}

/** `enablePush` prompts, and opens the system settings after a refusal. */
export function usePushPermission() {
  const {push, openSystemSettings} = usePlatform();
  const [permission, setPermission] = useState(null);

  useForegroundEffect(
    useCallback(() => push.getPermission().then(setPermission), [push]),
  );

  async function enablePush() {
    const result = await push.requestPermission();
    setPermission(result);
    if (result === 'denied') {
      openSystemSettings();
    }
  }

  return {isDenied: permission === 'denied', enablePush};
}
