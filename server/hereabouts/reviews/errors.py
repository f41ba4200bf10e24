from hereabouts.core.errors import ConflictError, ForbiddenError, NotFoundError


class ReviewNotFoundError(NotFoundError):
    code = "review_not_found"
    message = "This review isn't available."


class NotAttendedError(ForbiddenError):
    code = "not_attended"
    message = "You can review an event that you joined, once it has ended."


class AlreadyReviewedError(ConflictError):
    code = "already_reviewed"
    message = "You have already reviewed this event."
