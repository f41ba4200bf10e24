import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {useIsOnline} from './useIsOnline';

/** Return the pull-to-refresh control, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh) {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    // Offline, a refetch stays pending until the connection returns.
    await (isOnline ? onRefresh() : null);
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={handleRefresh}
        tintColor={colors.textSecondary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
