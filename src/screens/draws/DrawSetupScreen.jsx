import {Header, QueryScrollView, Screen} from '../../components/ui';
import {useDraw} from '../../hooks/useDraws';
import {useManagedEvent} from '../../hooks/useManagedEvents';
import {DrawSkeleton} from './DrawSkeleton';
import {DrawTermsForm} from './DrawTermsForm';

export function DrawSetupScreen({navigation, route}) {
  const eventQuery = useManagedEvent(route.params.eventId);
  const event = eventQuery.data;
  const drawQuery = useDraw(event?.draw?.id);
  const isReady = event && (!event.draw || drawQuery.data?.management);

  return (
    <Screen>
      <Header
        title={event?.draw ? 'Edit draw' : 'New draw'}
        onClose={navigation.goBack}
      />
      {isReady ? (
        <DrawTermsForm event={event} draw={drawQuery.data} />
      ) : (
        <QueryScrollView
          query={{...(event ? drawQuery : eventQuery), data: undefined}}
          skeleton={<DrawSkeleton />}
        />
      )}
    </Screen>
  );
}
