import {Row} from '../../components/ui';
import {FollowButton} from '../community/FollowButton';
import {OrganizerLink} from '../community/OrganizerLink';

export function OrganizerRow({organizer, isPreview}) {
  // A card's organizer, shown while the detail loads, has no follow state.
  const canFollow = !isPreview && organizer.isFollowing !== undefined;

  return (
    <Row>
      <OrganizerLink organizer={organizer} disabled={isPreview} />
      {canFollow && <FollowButton organizer={organizer} isSmall />}
    </Row>
  );
}
