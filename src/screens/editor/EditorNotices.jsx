import {Notice} from '../../components/ui';
import {useIsOnline} from '../../hooks/useIsOnline';

export function EditorNotices({event, syncError}) {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          message="You’re offline. What you type stays on this phone."
        />
      )}
      {syncError ? (
        <Notice tone="danger" title="Not synced" message={syncError} />
      ) : null}
      {event?.rejectReason ? (
        <Notice
          tone="danger"
          title="From the moderator"
          message={event.rejectReason}
        />
      ) : null}
    </>
  );
}
