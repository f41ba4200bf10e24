from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.catalog import OrganizerSpec, Venue, load_organizers, load_venues
from dev.seed.context import SeedContext
from dev.seed.draws import add_challenge_rewards, add_draw
from dev.seed.events import add_activity, add_announcements, add_event
from dev.seed.notifications import add_draw_notice, add_event_notices
from dev.seed.reschedule import reschedule_events, shift_member_activity
from dev.seed.reviews import add_report, add_reviews
from dev.seed.users import add_organizer, create_context
from hereabouts.core.time import get_current_time
from hereabouts.migrations.schema import metadata
from hereabouts.moderation.models import TargetType
from hereabouts.users.models import User

PARTICIPANT_REWARD_COUNT = 14
ORGANIZER_REWARD_COUNT = 4


async def seed_database(session: AsyncSession) -> None:
    """Insert the sample data or, if it exists, move it to the current day."""
    now = get_current_time()
    context = create_context(now)
    member = await session.get(User, context.members[0].id)
    if member:
        await reschedule_events(session, now)
        await shift_member_activity(session, member, now)
        return

    add_challenge_rewards(context, context.participant, PARTICIPANT_REWARD_COUNT)
    venues = load_venues()
    for spec in load_organizers():
        add_organizer_with_events(context, spec, venues)

    # The models declare no relationships, so the session does not order the tables itself.
    for table in metadata.sorted_tables:
        session.add_all(row for row in context.rows if row.__table__ is table)
        await session.flush()


def add_organizer_with_events(
    context: SeedContext, organizer_spec: OrganizerSpec, venues: dict[str, Venue]
) -> None:
    organizer = add_organizer(context, organizer_spec)
    add_challenge_rewards(context, organizer, ORGANIZER_REWARD_COUNT)
    past_events = []
    for spec in organizer_spec.events:
        event = add_event(context, spec, organizer, venues[spec.venue])
        joined_users = add_activity(context, spec, event)
        add_announcements(context, spec, event)
        add_event_notices(context, organizer_spec, spec, event)
        if spec.draw:
            draw = add_draw(context, spec, event)
            if spec.draw.participant_entry_count and draw.resolved_at:
                add_draw_notice(context, draw)
        if spec.report:
            add_report(context, spec.report, TargetType.EVENT, event.id, organizer.id)
        if spec.is_past:
            past_events.append((spec, event, joined_users))
    add_reviews(context, organizer_spec, organizer, past_events)
