from datetime import timedelta

from dev.seed.catalog import EventSpec, Venue
from dev.seed.context import ACTIVITY_PERIOD, SeedContext
from dev.seed.schedule import TIME_ZONE, build_schedule
from hereabouts.core.categories import CategoryId
from hereabouts.core.time import convert_to_zone
from hereabouts.events.models import Announcement, Event, EventCounters, EventStatus, EventView
from hereabouts.favorites.models import Favorite
from hereabouts.participations.models import Participation, WaitlistEntry
from hereabouts.users.models import User

CHECK_IN_RATE = 0.8


def add_event(context: SeedContext, spec: EventSpec, organizer: User, venue: Venue) -> Event:
    event = Event(
        id=spec.id,
        organizer_id=organizer.id,
        status=EventStatus(spec.status),
        title=spec.title,
        description=spec.description,
        category_id=CategoryId(spec.category_id),
        time_zone=TIME_ZONE,
        venue_name=venue.name,
        address=venue.address,
        lat=venue.lat,
        lng=venue.lng,
        capacity=spec.capacity,
        price_text=spec.price_text,
        image_keys=[f"posters/{name}" for name in spec.posters],
        reject_reason=spec.reject_reason,
        **build_schedule(spec, context.now),
    )
    event.is_listed = event.status == EventStatus.PUBLISHED and event.end_at > context.now
    set_history(context, spec, event)
    if spec.approved:
        event.approved_title = spec.approved.title
        for column in ("time_zone", "venue_name", "address", "lat", "lng"):
            setattr(event, f"approved_{column}", getattr(event, column))
    context.add_rows(event)
    return event


def set_history(context: SeedContext, spec: EventSpec, event: Event) -> None:
    recent_time = context.now - timedelta(hours=context.random.uniform(1, 20))
    if spec.was_published:
        event.published_at = min(event.start_at, context.now) - ACTIVITY_PERIOD
    event.created_at = event.updated_at = event.published_at or recent_time
    if event.status != EventStatus.DRAFT:
        is_in_review = event.status == EventStatus.SUBMITTED
        event.submitted_at = recent_time if is_in_review else event.created_at
    if event.status == EventStatus.CANCELLED:
        event.cancelled_at = recent_time


def pick_audience(context: SeedContext, spec: EventSpec) -> list[User]:
    """Pick the members who viewed the event. The first of them also joined or saved it."""
    return context.pick_members(round(spec.join_count * context.random.uniform(1.6, 2.6)))


def add_activity(context: SeedContext, spec: EventSpec, event: Event) -> list[User]:
    """Add the views, favorites, joins and their counters, and return the joined users."""
    viewers = pick_audience(context, spec)
    joined_users = viewers[: spec.join_count]
    waitlisted_users = viewers[spec.join_count :][: spec.waitlist_count]
    saving_users = viewers[::3]
    if "joined" in spec.participant:
        joined_users[-1] = context.participant
    if "waitlisted" in spec.participant:
        waitlisted_users[1] = context.participant
    if "saved" in spec.participant:
        saving_users.append(context.participant)

    times = {
        user.id: context.pick_time_before(event.start_at)
        for user in [*viewers, context.participant]
    }
    for user in viewers:
        view_date = convert_to_zone(times[user.id], TIME_ZONE).date()
        context.add_rows(
            EventView(
                event_id=event.id, user_id=user.id, view_date=view_date, created_at=times[user.id]
            )
        )
    for user in saving_users:
        context.add_rows(Favorite(event_id=event.id, user_id=user.id, created_at=times[user.id]))
    for user in joined_users:
        is_checked_in = event.start_at < context.now and context.random.random() < CHECK_IN_RATE
        context.add_rows(
            Participation(
                event_id=event.id,
                user_id=user.id,
                joined_at=times[user.id],
                checked_in_at=event.start_at if is_checked_in else None,
            )
        )
    for user in waitlisted_users:
        context.add_rows(WaitlistEntry(event_id=event.id, user_id=user.id))

    context.add_rows(
        EventCounters(
            event_id=event.id,
            view_count=len(viewers),
            favorite_count=len(saving_users),
            join_count=len(joined_users),
            waitlist_count=len(waitlisted_users),
        )
    )
    return joined_users


def add_announcements(context: SeedContext, spec: EventSpec, event: Event) -> None:
    for text in spec.announcements:
        context.add_rows(
            Announcement(
                event_id=event.id,
                text=text,
                recipient_count=spec.join_count,
                created_at=context.now - timedelta(hours=3),
            )
        )
