import {useNavigation} from '@react-navigation/native';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {EmptyState} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {useFeedSuggestion} from '../../hooks/useEventFeed';
import {useFilters} from '../../hooks/useFilters';
import {getDateOption, hasNarrowingFilters} from '../../utils/filters';

function describeEmptyFeed({filters, widerRadiusKm, isCaughtUp}) {
  const {phrase} = getDateOption(filters.date);
  const scope = [
    filters.categoryIds.length > 0 && 'in these categories',
    `within ${filters.radiusKm} km`,
    phrase,
  ]
    .filter(Boolean)
    .join(' ');
  if (isCaughtUp) {
    return {
      illustration: 'partyPopper',
      title: 'You’re all caught up',
      message: `You’ve seen everything ${scope}.`,
    };
  }
  return widerRadiusKm
    ? {
        title: 'No events match – widen radius',
        message: `Nothing new ${scope}. The nearest event is about ${widerRadiusKm} km away.`,
      }
    : {title: 'No events match', message: `Nothing new ${scope}.`};
}

/** The ways out of an empty feed. `stack` is given in the card view only. */
export function EmptyFeed({stack}) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {filters, updateFilters, clearFilters} = useFilters();
  const suggestion = useFeedSuggestion({excludeInteracted: Boolean(stack)});

  if (suggestion.isPending && !suggestion.isPaused) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={colors.textSecondary}
        style={styles.indicator}
      />
    );
  }

  const widerRadiusKm = suggestion.data?.radius;
  const hasSkips =
    stack && (suggestion.data?.hasSkippedEvents || stack.hasLocalSkips);
  const isCaughtUp = hasSkips || stack?.hasHiddenCards;
  const [action, secondaryAction] = [
    widerRadiusKm && {
      label: `Widen to ${widerRadiusKm} km`,
      onPress: () => updateFilters({radiusKm: widerRadiusKm}),
    },
    hasSkips && {
      label: 'Show skipped again',
      isPending: stack.isRestoring,
      onPress: stack.restoreSkipped,
    },
    hasNarrowingFilters(filters) && {
      label: 'Clear filters',
      onPress: clearFilters,
    },
    {
      label: 'Choose another city',
      onPress: () => navigation.navigate('CityPicker'),
    },
  ].filter(Boolean);

  return (
    <EmptyState
      illustration="compass"
      {...describeEmptyFeed({filters, widerRadiusKm, isCaughtUp})}
      action={action}
      secondaryAction={secondaryAction}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {flex: 1},
});
