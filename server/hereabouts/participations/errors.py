from hereabouts.core.errors import ConflictError, NotFoundError


class EventFullError(ConflictError):
    code = "event_full"
    message = "This event is full."


class EventNotFullError(ConflictError):
    code = "event_not_full"
    message = "A spot is free, so you can join right now."


class ParticipantNotFoundError(NotFoundError):
    code = "participant_not_found"
    message = "This person is no longer on the list."
