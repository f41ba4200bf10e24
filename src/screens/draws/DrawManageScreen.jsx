import {Header, Notice, QueryScrollView, Screen} from '../../components/ui';
import {useEntrantCountRefresh, useLiveDraw} from '../../hooks/useLiveDraws';
import {CANCEL_REASON_LABELS} from '../../utils/draws';
import {DrawSkeleton} from './DrawSkeleton';
import {DrawTermsSection} from './DrawTermsSection';
import {PrizeCard} from './PrizeCard';
import {WinnerCard} from './WinnerCard';

export function DrawManageScreen({navigation, route}) {
  const query = useLiveDraw(route.params.drawId);
  useEntrantCountRefresh(query);
  // A copy cached before sign-in lacks the organizer's fields.
  const data = query.data?.management ? query.data : undefined;

  return (
    <Screen>
      <Header title="Prize draw" onBack={navigation.goBack} />
      <QueryScrollView query={{...query, data}} skeleton={<DrawSkeleton />}>
        {draw => (
          <>
            <PrizeCard draw={draw} />
            {draw.status === 'open' && !draw.isEventPublished && (
              <Notice message="Entries open once the event is published. If it isn’t published by the closing time, the draw is cancelled." />
            )}
            {draw.status === 'cancelled' && (
              <Notice
                title={CANCEL_REASON_LABELS[draw.cancelReason]}
                message="The draw was cancelled, and any entries were refunded."
              />
            )}
            {draw.status === 'drawn' && <WinnerCard draw={draw} />}
            <DrawTermsSection draw={draw} />
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}
