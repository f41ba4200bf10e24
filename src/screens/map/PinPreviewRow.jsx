import {EventRow} from '../../components/events/EventRow';
import {ListSkeleton} from '../../components/ui';
import {useEvent} from '../../hooks/useEvent';
import {PinSummaryCard} from './PinSummaryCard';

/** Loads the pin's event, which also lets Event detail open at once. */
export function PinPreviewRow({pin}) {
  const query = useEvent(pin.id);

  if (query.data) {
    return <EventRow event={query.data} />;
  }
  return query.isLoading ? (
    <ListSkeleton rowCount={1} />
  ) : (
    <PinSummaryCard pin={pin} />
  );
}
