from hereabouts.core.errors import ConflictError, RateLimitedError


class InvalidTransitionError(ConflictError):
    code = "invalid_transition"
    message = "That isn't possible in the event's current status."


class VersionConflictError(ConflictError):
    code = "version_conflict"
    message = "This event has changed since you opened it."


class EventIdTakenError(ConflictError):
    code = "event_id_taken"
    message = "Another event already has this id."


class AnnouncementLimitError(RateLimitedError):
    code = "announcement_limit"
