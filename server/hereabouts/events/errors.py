from hereabouts.core.errors import ConflictError, ForbiddenError, NotFoundError


class EventNotFoundError(NotFoundError):
    code = "event_not_found"
    message = "This event isn't available."


class EventEndedError(ConflictError):
    code = "event_ended"
    message = "This event has ended."


class EventCancelledError(ConflictError):
    code = "event_cancelled"
    message = "This event was cancelled."


class EventNotOpenError(ConflictError):
    code = "event_not_open"
    message = "This event isn't taking sign-ups right now."


class OwnEventError(ForbiddenError):
    code = "own_event"
    message = "You organize this event."


class NotEventOrganizerError(ForbiddenError):
    code = "not_event_organizer"
    message = "Only the event's organizer can do that."
