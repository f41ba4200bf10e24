import {useFocusEffect} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';

/** Refetch when the screen regains focus, for data that other users change. */
export function useRefetchOnFocus(queryKey) {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries({queryKey}, {cancelRefetch: false});
    }, [queryClient, queryKey]),
  );
}
