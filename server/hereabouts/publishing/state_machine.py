"""Every change of an event's status. No other module assigns `Event.status`."""

from enum import StrEnum

from hereabouts.core.errors import ConflictError
from hereabouts.core.time import get_current_time
from hereabouts.events.errors import EventCancelledError, EventEndedError
from hereabouts.events.models import Event, EventStatus
from hereabouts.events.service import has_ended
from hereabouts.publishing.errors import InvalidTransitionError


class EventAction(StrEnum):
    EDIT = "edit"
    # An edit that changes the title, time or venue.
    REVISE = "revise"
    SUBMIT = "submit"
    WITHDRAW = "withdraw"
    APPROVE = "approve"
    REJECT = "reject"
    CANCEL = "cancel"
    DELETE = "delete"
    ANNOUNCE = "announce"


DRAFT = EventStatus.DRAFT
SUBMITTED = EventStatus.SUBMITTED
PUBLISHED = EventStatus.PUBLISHED
REJECTED = EventStatus.REJECTED
CANCELLED = EventStatus.CANCELLED
ACTIVE_STATUSES = (DRAFT, SUBMITTED, PUBLISHED, REJECTED)

# For each action, the statuses that allow it and the status that results.
TRANSITIONS: dict[EventAction, dict[EventStatus, EventStatus]] = {
    EventAction.EDIT: {DRAFT: DRAFT, SUBMITTED: SUBMITTED, PUBLISHED: PUBLISHED, REJECTED: DRAFT},
    EventAction.REVISE: {DRAFT: DRAFT, SUBMITTED: SUBMITTED, PUBLISHED: SUBMITTED, REJECTED: DRAFT},
    EventAction.SUBMIT: {DRAFT: SUBMITTED},
    EventAction.WITHDRAW: {SUBMITTED: DRAFT},
    EventAction.APPROVE: {SUBMITTED: PUBLISHED},
    EventAction.REJECT: {SUBMITTED: REJECTED},
    EventAction.CANCEL: dict.fromkeys(ACTIVE_STATUSES, CANCELLED),
    EventAction.DELETE: {status: status for status in ACTIVE_STATUSES},
    EventAction.ANNOUNCE: {status: status for status in ACTIVE_STATUSES},
}

STATUS_MESSAGES = {
    DRAFT: "This event is a draft.",
    SUBMITTED: "This event is already in review.",
    PUBLISHED: "This event is already published.",
    REJECTED: "This event was rejected. Edit it, then submit it again.",
}

TRANSITION_ERRORS = (InvalidTransitionError, EventCancelledError, EventEndedError)


def is_past_deadline(event: Event, action: EventAction) -> bool:
    match action:
        case EventAction.REJECT:
            # A moderator must be able to clear an expired submission from the queue.
            return False
        case EventAction.APPROVE:
            # The submitted end counts, so an extension can be approved after the old end.
            return event.end_at is not None and event.end_at <= get_current_time()
        case _:
            return has_ended(event)


def find_action_error(event: Event, action: EventAction) -> ConflictError | None:
    """Return the error that `action` on `event` raises, or None if it is allowed."""
    if event.status == CANCELLED:
        return EventCancelledError()
    if is_past_deadline(event, action):
        return EventEndedError()
    if event.status not in TRANSITIONS[action]:
        return InvalidTransitionError(STATUS_MESSAGES[event.status])
    if action == EventAction.DELETE and event.published_at is not None:
        return InvalidTransitionError("An event that was published can only be cancelled.")
    if action in (EventAction.CANCEL, EventAction.ANNOUNCE) and event.published_at is None:
        return InvalidTransitionError("This event hasn't been published yet.")
    return None


def is_allowed(event: Event, action: EventAction) -> bool:
    return find_action_error(event, action) is None


def check_action(event: Event, action: EventAction) -> None:
    if error := find_action_error(event, action):
        raise error


def apply_transition(event: Event, action: EventAction) -> None:
    """Move the locked `event` to the status that `action` leads to, as a new version."""
    check_action(event, action)
    now = get_current_time()
    status = TRANSITIONS[action][event.status]

    if status == SUBMITTED and event.status != SUBMITTED:
        event.submitted_at = now
        event.reject_reason = None
    if status == CANCELLED:
        event.cancelled_at = now
    if status != PUBLISHED:
        event.is_listed = False
    if event.published_at is not None:
        event.calendar_sequence += 1
    event.status = status
    event.version += 1
    event.updated_at = now
