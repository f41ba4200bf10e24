import {useFocusEffect} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect, useState} from 'react';
import {openEventStream} from '../services/eventStream';
import {
  CURRENT_USER_KEY,
  DRAWS_KEY,
  invalidateKeys,
} from '../services/queryKeys';
import {subscribeToUserStream} from '../services/userStream';
import {useDebouncedValue} from './useDebouncedValue';
import {useDraw, useEnteredDraws} from './useDraws';

function applyTotals(draw, totals) {
  // Totals only grow, so the larger one is newer, whichever arrived last.
  return totals?.totalEntries > draw.totalEntries
    ? {...draw, totalEntries: totals.totalEntries}
    : draw;
}

/** Return `draws` with the totals that `subscribe` delivers while the screen has focus. */
function useLiveTotals(draws, subscribe) {
  const queryClient = useQueryClient();
  const [totalsByDrawId, setTotalsByDrawId] = useState({});

  useFocusEffect(
    useCallback(
      () =>
        subscribe({
          onDrawTotals: totals =>
            setTotalsByDrawId(all => ({...all, [totals.drawId]: totals})),
          onPoll: () => queryClient.invalidateQueries({queryKey: DRAWS_KEY}),
        }),
      [subscribe, queryClient],
    ),
  );

  // A stream carries no winner or refund, so a changed status needs a refetch.
  const statusChanges = draws
    ?.map(({id, status}) => [id, status, totalsByDrawId[id]?.status ?? status])
    .filter(([, cachedStatus, liveStatus]) => cachedStatus !== liveStatus)
    .join();
  useEffect(() => {
    if (statusChanges) {
      invalidateKeys(queryClient, [DRAWS_KEY, CURRENT_USER_KEY]);
    }
  }, [statusChanges, queryClient]);

  return draws?.map(draw => applyTotals(draw, totalsByDrawId[draw.id]));
}

/** useDraw's result, kept current through the draw's own stream. */
export function useLiveDraw(drawId) {
  const query = useDraw(drawId);
  const isResolved = ['drawn', 'cancelled'].includes(query.data?.status);
  const subscribe = useCallback(
    ({onDrawTotals, onPoll}) =>
      isResolved
        ? undefined
        : openEventStream({
            path: `/draws/${drawId}/stream`,
            listeners: {message: onDrawTotals},
            onPoll,
          }),
    [drawId, isResolved],
  );
  const draws = useLiveTotals(query.data && [query.data], subscribe);
  return {...query, data: draws?.[0]};
}

/** useEnteredDraws's result, kept current through the user's one stream. */
export function useLiveEnteredDraws() {
  const query = useEnteredDraws();
  return {...query, data: useLiveTotals(query.data, subscribeToUserStream)};
}

/** Refetch after the total changes: the stream carries no entrant count. */
export function useEntrantCountRefresh({data, refetch}) {
  const settledTotal = useDebouncedValue(data?.totalEntries, 1000);
  useEffect(() => {
    if (settledTotal) {
      refetch({cancelRefetch: false});
    }
  }, [settledTotal, refetch]);
}
