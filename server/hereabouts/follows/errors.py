from hereabouts.core.errors import ConflictError, ForbiddenError, NotFoundError


class OrganizerNotFoundError(NotFoundError):
    code = "organizer_not_found"
    message = "This profile isn't available."


class SelfFollowError(ForbiddenError):
    code = "own_profile"
    message = "You can't follow yourself."


class OrganizerBlockedError(ConflictError):
    code = "organizer_blocked"
    message = "Unblock this organizer to follow them."
