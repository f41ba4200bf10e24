"""Creating, editing and deleting events."""

from typing import Any
from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time import resolve_wall_clock_time
from hereabouts.draws.closing import close_due_event_draw
from hereabouts.events.models import Event, EventCounters, EventStatus
from hereabouts.events.public_values import (
    REVIEWED_FIELD_NAMES,
    get_latest_values,
    store_approved_values,
)
from hereabouts.events.service import lock_counters
from hereabouts.media.service import resolve_media_keys
from hereabouts.participations.service import promote_waitlist
from hereabouts.publishing import validation
from hereabouts.publishing.errors import EventIdTakenError, VersionConflictError
from hereabouts.publishing.schemas import EventCreate, EventFields, EventUpdate
from hereabouts.publishing.state_machine import EventAction, apply_transition, check_action
from hereabouts.users.models import User

REQUIRED_TEXT_COLUMNS = ("title", "description", "venue_name")
OPTIONAL_TEXT_COLUMNS = ("address", "price_text")
TIME_FIELD_NAMES = {"start_at": "startAt", "end_at": "endAt"}


async def resolve_changes(
    session: AsyncSession, event: Event, fields: EventFields
) -> dict[str, Any]:
    """Convert the fields that the request sets to column values, omitting unchanged ones."""
    values = {
        name: getattr(fields, name)
        for name in fields.model_fields_set & EventFields.model_fields.keys()
    }
    values["time_zone"] = fields.time_zone or event.time_zone
    for name, value in values.items():
        if name in REQUIRED_TEXT_COLUMNS:
            values[name] = value or ""
        elif name in OPTIONAL_TEXT_COLUMNS:
            values[name] = value or None
        elif name in TIME_FIELD_NAMES and value is not None:
            values[name] = resolve_wall_clock_time(
                value, values["time_zone"], TIME_FIELD_NAMES[name]
            )
    if "images" in values:
        values["image_keys"] = await resolve_media_keys(
            session, event.organizer_id, values.pop("images"), field_name="images"
        )
    return {name: value for name, value in values.items() if value != getattr(event, name)}


def assign_columns(event: Event, values: dict[str, Any]) -> None:
    for name, value in values.items():
        setattr(event, name, value)


async def create_draft(session: AsyncSession, organizer: User, fields: EventCreate) -> Event:
    """Create a draft. If the organizer already has an event with `fields.id`, return it as is."""
    event_id = fields.id or uuid4()
    event = await session.scalar(
        insert(Event)
        .values(id=event_id, organizer_id=organizer.id, time_zone=organizer.time_zone)
        .on_conflict_do_nothing()
        .returning(Event)
    )
    if event is None:
        existing_event = await session.get_one(Event, event_id)
        if existing_event.organizer_id != organizer.id:
            raise EventIdTakenError
        return existing_event

    assign_columns(event, await resolve_changes(session, event, fields))
    validation.check_draft(event)
    session.add(EventCounters(event_id=event.id))
    return event


def validate_edit(event: Event, *, is_start_new: bool) -> None:
    # Only a draft that nobody else can see may be incomplete or in the past.
    if event.status == EventStatus.DRAFT and event.published_at is None:
        validation.check_draft(event)
    else:
        validation.check_publishable(event, is_start_new=is_start_new)


async def update_event(session: AsyncSession, event: Event, fields: EventUpdate) -> None:
    """Edit the locked `event`. An edit that changes no value keeps the version."""
    check_action(event, EventAction.EDIT)
    if fields.version != event.version:
        raise VersionConflictError
    changes = await resolve_changes(session, event, fields)
    if not changes and event.status != EventStatus.REJECTED:
        return

    # Counters come before the draw in the lock order.
    counters = await lock_counters(session, event.id)
    is_revision = not changes.keys().isdisjoint(REVIEWED_FIELD_NAMES)
    if is_revision and event.status == EventStatus.PUBLISHED:
        await close_due_event_draw(session, event)
        store_approved_values(event, get_latest_values(event))
    apply_transition(event, EventAction.REVISE if is_revision else EventAction.EDIT)
    assign_columns(event, changes)
    validate_edit(event, is_start_new="start_at" in changes)
    await validation.check_seats_and_draw(session, event, counters.join_count)
    if "capacity" in changes:
        await promote_waitlist(session, event)


async def delete_event(session: AsyncSession, event: Event) -> None:
    check_action(event, EventAction.DELETE)
    await session.delete(event)
