import {ActivityIndicator, StyleSheet} from 'react-native';
import {Notice, OfflineBanner, Row, Text} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {useFilters} from '../../hooks/useFilters';
import {useIsOnline} from '../../hooks/useIsOnline';
import {radii, shadows, sizes, spacing} from '../../theme';
import {hasNarrowingFilters} from '../../utils/filters';

/** Says why the map shows fewer pins than the user may expect. */
export function MapStatus({query, isEmpty, onZoomOut}) {
  const {colors} = useTheme();
  const {filters, clearFilters} = useFilters();
  const isOnline = useIsOnline();
  const hasFilters = hasNarrowingFilters(filters);
  const style = [shadows.floating, {backgroundColor: colors.surface}];

  if (!isOnline) {
    return (
      <OfflineBanner updatedAt={query.dataUpdatedAt} style={shadows.floating} />
    );
  }
  if (query.isError) {
    return (
      <Notice
        tone="danger"
        message="Events didn’t load."
        action={{label: 'Retry', onPress: () => query.refetch()}}
        style={shadows.floating}
      />
    );
  }
  if (isEmpty && (query.isPending || query.isPlaceholderData)) {
    return (
      <Row
        accessible
        role="progressbar"
        aria-label="Loading"
        gap={spacing.sm}
        style={[styles.loading, style]}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="captionStrong">Finding events…</Text>
      </Row>
    );
  }
  if (query.data.isTruncated) {
    return (
      <Notice
        tone="neutral"
        message={`Showing the ${query.data.items.length} soonest events. Zoom in for more.`}
        style={style}
      />
    );
  }
  return (
    isEmpty && (
      <Notice
        tone="neutral"
        icon="search-outline"
        message={hasFilters ? 'No events match here.' : 'No events here.'}
        action={
          hasFilters
            ? {label: 'Clear filters', onPress: () => clearFilters()}
            : {label: 'Zoom out', onPress: () => onZoomOut()}
        }
        style={style}
      />
    )
  );
}

const styles = StyleSheet.create({
  loading: {
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
