import {FollowButton} from '../../components/community/FollowButton';
import {OrganizerLink} from '../../components/community/OrganizerLink';
import {Row} from '../../components/ui';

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
