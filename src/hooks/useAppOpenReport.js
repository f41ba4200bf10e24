import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useAuth} from '../context/AuthContext';
import {useLocation} from '../context/LocationContext';
import {reportAppOpen} from '../services/authService';
import {CHALLENGES_KEY} from '../services/queryKeys';
import {useForegroundEffect} from './useForegroundEffect';
import {useIsOnline} from './useIsOnline';

/** Send the zone and position with each app open, which is also a challenge. */
export function useAppOpenReport() {
  const queryClient = useQueryClient();
  const userId = useAuth().user?.id;
  const {devicePosition} = useLocation();
  const isOnline = useIsOnline();

  useForegroundEffect(
    useCallback(async () => {
      if (userId && isOnline) {
        // A failed report needs no message: the next open sends it again.
        await Promise.allSettled([reportAppOpen(devicePosition)]);
        queryClient.invalidateQueries({queryKey: CHALLENGES_KEY});
      }
    }, [userId, isOnline, devicePosition, queryClient]),
  );
}
