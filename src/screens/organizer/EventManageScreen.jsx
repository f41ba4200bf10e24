import {useQueryClient} from '@tanstack/react-query';
import {Fragment, useState} from 'react';
import {Header, IconButton, QueryScrollView, Screen} from '../../components/ui';
import {
  ATTENDANCE_POLL_INTERVAL_MS,
  useManagedEvent,
} from '../../hooks/useManagedEvents';
import {MANAGED_EVENTS_KEY} from '../../services/queryKeys';
import {ManagedDrawCard} from '../draws/ManagedDrawCard';
import {EventActionTiles} from './EventActionTiles';
import {EventManageSkeleton} from './EventManageSkeleton';
import {EventMenu} from './EventMenu';
import {EventStatusCard} from './EventStatusCard';
import {EventStatusNotice} from './EventStatusNotice';
import {EventTransitionButtons} from './EventTransitionButtons';
import {ParticipantsCard} from './ParticipantsCard';
import {UnsavedChangesNotice} from './UnsavedChangesNotice';

export function EventManageScreen({navigation, route}) {
  const queryClient = useQueryClient();
  const query = useManagedEvent(route.params.eventId, {
    refetchInterval: ATTENDANCE_POLL_INTERVAL_MS,
  });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasMenu = Boolean(query.data?.publishedAt);

  function refreshScreen() {
    return queryClient.invalidateQueries({queryKey: MANAGED_EVENTS_KEY});
  }

  return (
    <Screen>
      <Header
        title="Manage event"
        onBack={navigation.goBack}
        actions={
          hasMenu && (
            <IconButton
              icon="ellipsis-horizontal"
              label="More actions"
              variant="header"
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      <QueryScrollView
        query={query}
        onRefresh={refreshScreen}
        skeleton={<EventManageSkeleton />}>
        {event => (
          <Fragment key={event.id}>
            <EventStatusCard event={event} />
            <EventStatusNotice event={event} />
            <UnsavedChangesNotice eventId={event.id} />
            <EventActionTiles event={event} />
            <ManagedDrawCard event={event} />
            {event.publishedAt && <ParticipantsCard event={event} />}
            <EventTransitionButtons event={event} />
            <EventMenu
              event={event}
              isVisible={isMenuOpen}
              onClose={() => setIsMenuOpen(false)}
            />
          </Fragment>
        )}
      </QueryScrollView>
    </Screen>
  );
}
