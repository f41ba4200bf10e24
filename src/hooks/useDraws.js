import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useAuth} from '../context/AuthContext';
import {usePlatform} from '../context/PlatformContext';
import {enterDraw, loadReceipt} from '../services/drawReceipts';
import {
  deleteDraw,
  fetchDraw,
  fetchEnteredDraws,
  redeemPrize,
  saveDraw,
} from '../services/drawService';
import {
  COINS_KEY,
  CURRENT_USER_KEY,
  DRAWS_KEY,
  EVENTS_KEY,
  MANAGED_EVENTS_KEY,
} from '../services/queryKeys';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';
import {useRefetchOnFocus} from './useRefetchOnFocus';
import {useSetCoinBalance} from './useRewards';

const ENTERED_DRAWS_KEY = [...DRAWS_KEY, 'entered'];
const EVENT_KEYS = [EVENTS_KEY, MANAGED_EVENTS_KEY];

function getDrawKey(drawId) {
  return [...DRAWS_KEY, 'detail', drawId];
}

export function useDraw(drawId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDrawKey(drawId),
    queryFn: ({signal}) => fetchDraw(drawId, {signal}),
    enabled: Boolean(drawId),
    staleTime: 0,
    // The list holds the same shape, so a prize code opens without a connection.
    initialData: () =>
      queryClient
        .getQueryData(ENTERED_DRAWS_KEY)
        ?.pages.flatMap(page => page.items)
        .find(draw => draw.id === drawId),
  });
}

export function useEnteredDraws() {
  useRefetchOnFocus(ENTERED_DRAWS_KEY);
  return usePagedQuery({
    queryKey: ENTERED_DRAWS_KEY,
    fetchPage: fetchEnteredDraws,
  });
}

/** Return this phone's receipt: undefined while it loads, null if there is none. */
export function useDrawReceipt(drawId) {
  const userId = useAuth().user?.id;
  return useQuery({
    queryKey: [...DRAWS_KEY, 'receipt', drawId, userId],
    queryFn: () => loadReceipt(userId, drawId),
    networkMode: 'always',
    meta: {persist: false},
  }).data;
}

export function useEnterDraw(drawId) {
  const {user} = useAuth();
  const {haptics} = usePlatform();
  const setCoinBalance = useSetCoinBalance();
  return useApiMutation({
    mutationFn: entryRequest => enterDraw(user.id, drawId, entryRequest),
    offlineMessage: 'Connect to enter this draw.',
    isErrorInline: true,
    invalidates: [DRAWS_KEY, COINS_KEY, CURRENT_USER_KEY],
    onSuccess: ({coinBalance}) => {
      haptics.trigger('success');
      setCoinBalance(coinBalance);
    },
  });
}

function useCacheDraw() {
  const queryClient = useQueryClient();
  return draw => queryClient.setQueryData(getDrawKey(draw.id), draw);
}

export function useSaveDraw(eventId) {
  return useApiMutation({
    mutationFn: terms => saveDraw(eventId, terms),
    offlineMessage: 'Connect to save this draw.',
    successMessage: 'Draw saved.',
    invalidates: EVENT_KEYS,
    onSuccess: useCacheDraw(),
  });
}

export function useDeleteDraw(eventId) {
  return useApiMutation({
    mutationFn: () => deleteDraw(eventId),
    offlineMessage: 'Connect to remove this draw.',
    successMessage: 'Draw removed.',
    invalidates: EVENT_KEYS,
  });
}

export function useRedeemPrize(drawId) {
  return useApiMutation({
    mutationFn: code => redeemPrize(drawId, code),
    offlineMessage: 'Connect to check this code.',
    successMessage: 'That’s the right code. Hand over the prize!',
    isErrorInline: true,
    invalidates: [getDrawKey(drawId)],
    onSuccess: useCacheDraw(),
  });
}
