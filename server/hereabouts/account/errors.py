from hereabouts.core.errors import ForbiddenError


class ModeratorCannotOrganizeError(ForbiddenError):
    code = "moderator_cannot_organize"
    message = "Moderators can't publish events. Use a separate account to organize."
