import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {
  Header,
  QueryFallback,
  Screen,
  ScreenScrollView,
} from '../../components/ui';
import {useLockedDraft} from '../../hooks/useLockedDraft';
import {useManagedEvent} from '../../hooks/useManagedEvents';
import {EditorSkeleton} from './EditorSkeleton';
import {EventEditor} from './EventEditor';

export function EventEditorScreen({navigation, route}) {
  const isNew = !route.params?.eventId;
  const [eventId] = useState(() => route.params?.eventId ?? createUuid());
  const localDraft = useLockedDraft(eventId);
  const query = useManagedEvent(eventId, {
    enabled: !isNew && localDraft !== undefined && localDraft?.base !== null,
  });

  if (isNew || localDraft || (localDraft === null && query.data)) {
    return (
      <EventEditor
        eventId={eventId}
        title={isNew ? 'New event' : 'Edit event'}
        localDraft={localDraft}
        serverEvent={query.data}
      />
    );
  }
  return (
    <Screen>
      <Header title="Edit event" onClose={navigation.goBack} />
      <ScreenScrollView>
        {localDraft === undefined ? (
          <EditorSkeleton />
        ) : (
          <QueryFallback query={query} skeleton={<EditorSkeleton />} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
