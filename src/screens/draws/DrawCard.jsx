import {DrawBanner} from './DrawBanner';
import {LiveDrawBanner} from './LiveDrawBanner';

/** An event's draw in Event detail. A preview has no action and opens no stream. */
export function DrawCard({event, isPreview = false}) {
  if (!event.draw) {
    return null;
  }
  return isPreview ? (
    <DrawBanner draw={event.draw} entryCount={0} />
  ) : (
    <LiveDrawBanner event={event} />
  );
}
