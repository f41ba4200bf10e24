import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {usePlatform} from '../context/PlatformContext';
import {reportAppOpen} from '../services/authService';
import {
  CHALLENGES_KEY,
  COINS_KEY,
  CURRENT_USER_KEY,
} from '../services/queryKeys';
import {
  claimChallenge,
  fetchChallenges,
  fetchCoinTransactions,
  reportAppShare,
} from '../services/rewardsService';
import {showToast} from '../utils/toast';
import {useApiMutation} from './useApiMutation';
import {useNow} from './useNow';
import {usePagedQuery} from './usePagedQuery';
import {useRefetchOnFocus} from './useRefetchOnFocus';
import {useShareLink} from './useShareLink';

export function useSetCoinBalance() {
  const queryClient = useQueryClient();
  return coinBalance =>
    queryClient.setQueryData(
      CURRENT_USER_KEY,
      user => user && {...user, coinBalance},
    );
}

export function useChallenges() {
  const query = useQuery({queryKey: CHALLENGES_KEY, queryFn: fetchChallenges});
  const {data, refetch} = query;
  const now = useNow();
  const hasDayEnded = data !== undefined && Date.parse(data.resetsAt) <= now;
  const pendingAppOpenId = data?.items.find(
    challenge => challenge.action === 'open_app' && challenge.count === 0,
  )?.id;

  useRefetchOnFocus(CHALLENGES_KEY);
  useEffect(() => {
    if (hasDayEnded) {
      refetch();
    }
  }, [hasDayEnded, now, refetch]);
  // A day that starts while the app is open has had no app-open report.
  useEffect(() => {
    if (pendingAppOpenId) {
      Promise.allSettled([reportAppOpen()]).then(() => refetch());
    }
  }, [pendingAppOpenId, refetch]);

  return query;
}

export function useClaimChallenge(challengeId) {
  const queryClient = useQueryClient();
  const {haptics} = usePlatform();
  const setCoinBalance = useSetCoinBalance();

  function markClaimed(challenge) {
    return challenge.id === challengeId
      ? {...challenge, claimedAt: new Date().toISOString()}
      : challenge;
  }

  return useApiMutation({
    mutationFn: () => claimChallenge(challengeId),
    offlineMessage: 'Connect to claim your coins.',
    invalidates: [CHALLENGES_KEY, COINS_KEY, CURRENT_USER_KEY],
    onSuccess: ({coinBalance}) => {
      haptics.trigger('success');
      setCoinBalance(coinBalance);
      queryClient.setQueryData(
        CHALLENGES_KEY,
        list => list && {...list, items: list.items.map(markClaimed)},
      );
    },
  });
}

export function useShareApp() {
  const {apiUrl} = usePlatform();
  const shareLink = useShareLink();
  const setCoinBalance = useSetCoinBalance();
  const {mutate: reportShare} = useApiMutation({
    mutationFn: () => reportAppShare(),
    offlineMessage: 'Connect to earn coins for sharing.',
    invalidates: [CHALLENGES_KEY, COINS_KEY],
    onSuccess: ({amount, coinBalance}) => {
      setCoinBalance(coinBalance);
      if (amount > 0) {
        showToast(`You earned ${amount} coins. Thank you!`, {type: 'success'});
      }
    },
  });

  // The reward is paid as the sheet opens, because Android misreports completion.
  return function shareApp() {
    reportShare();
    shareLink({
      title: 'Hereabouts',
      message: 'I use Hereabouts to find things to do nearby.',
      url: `${apiUrl}/`,
    });
  };
}

export function useCoinTransactions() {
  return usePagedQuery({
    queryKey: COINS_KEY,
    fetchPage: fetchCoinTransactions,
    staleTime: 0,
  });
}
