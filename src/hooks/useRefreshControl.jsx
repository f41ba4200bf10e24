import {onlineManager} from '@tanstack/react-query';
import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '../context/ThemeContext';

/** Return the pull-to-refresh control, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh) {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    // An offline refetch stays pending until the connection returns.
    await (onlineManager.isOnline() ? onRefresh() : null);
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.textSecondary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
