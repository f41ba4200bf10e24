import {useRef} from 'react';
import {Sheet} from '../../components/ui';
import {AnnouncementForm} from './AnnouncementForm';

export function AnnouncementSheet({event, isVisible, onClose}) {
  // Outlives the sheet, so that dismissing it does not lose the message.
  const unsentTextRef = useRef('');
  return (
    <Sheet isVisible={isVisible} title="Send an announcement" onClose={onClose}>
      <AnnouncementForm
        event={event}
        unsentTextRef={unsentTextRef}
        onSent={onClose}
      />
    </Sheet>
  );
}
