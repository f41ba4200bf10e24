from hereabouts.core.errors import ConflictError, ForbiddenError, NotFoundError


class UserNotFoundError(NotFoundError):
    code = "user_not_found"
    message = "This person isn't available."


class SelfBlockError(ForbiddenError):
    code = "own_profile"
    message = "You can't block yourself."


class TargetNotFoundError(NotFoundError):
    code = "target_not_found"
    message = "This is no longer available."


class OwnContentError(ForbiddenError):
    code = "own_content"
    message = "You can't do that with your own content."


class AlreadyReportedError(ConflictError):
    code = "already_reported"
    message = "You have already reported this."


class ReportNotFoundError(NotFoundError):
    code = "report_not_found"
    message = "This report isn't available."


class DecisionNotFoundError(NotFoundError):
    code = "decision_not_found"
    message = "This decision isn't available."


class AlreadyDecidedError(ConflictError):
    code = "already_decided"
    message = "A moderator has already dealt with this."


class ActionUnavailableError(ConflictError):
    code = "action_unavailable"
    message = "That decision isn't possible here. Reload and choose another."
