import {hashKey} from '@tanstack/react-query';
import {StyleSheet} from 'react-native';
import {EventList} from '../../components/events/EventList';
import {Button} from '../../components/ui';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useEventFeed} from '../../hooks/useEventFeed';
import {useNow} from '../../hooks/useNow';
import {radii, shadows, sizes, spacing} from '../../theme';
import {getDaySectionTitle} from '../../utils/eventSections';
import {hasEnded} from '../../utils/eventTime';
import {EmptyFeed} from './EmptyFeed';

export function ListFeed({onShowCards}) {
  const now = useNow();
  const buttonOffset = useBottomInset() + spacing.md;
  const {query, queryKey} = useEventFeed({excludeInteracted: false});

  return (
    <>
      <EventList
        // Other filters start at the top, even when their list is cached.
        key={hashKey(queryKey)}
        query={query}
        events={query.data?.filter(event => !hasEnded(event, now))}
        getSectionTitle={event => getDaySectionTitle(event, now)}
        emptyState={<EmptyFeed />}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: buttonOffset + sizes.touchTarget,
        }}
      />
      <Button
        label="Cards"
        aria-label="Show as cards"
        icon="albums-outline"
        isSmall
        onPress={onShowCards}
        style={[styles.button, {bottom: buttonOffset}]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    ...shadows.floating,
  },
});
