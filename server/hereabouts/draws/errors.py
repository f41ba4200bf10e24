from hereabouts.core.errors import ConflictError, ForbiddenError, NotFoundError, UnprocessableError


class DrawNotFoundError(NotFoundError):
    code = "draw_not_found"
    message = "This draw isn't available."


class DrawNotOpenError(ConflictError):
    code = "draw_not_open"
    message = "This draw has closed."


class EntryLimitReachedError(ConflictError):
    code = "entry_limit_reached"
    message = "You have reached the entry limit of this draw."


class EntryCostChangedError(ConflictError):
    code = "entry_cost_changed"
    message = "The organizer changed the cost of an entry. Check it and try again."


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"
    message = "Your earlier entry went through, so we didn't add this one. Check your entries."


class RulesNotAcceptedError(UnprocessableError):
    code = "rules_not_accepted"
    message = "Confirm that you are 18 or older and accept the official rules."


class ModeratorEntryError(ForbiddenError):
    code = "moderator_cannot_enter"
    message = "Moderators can't enter draws."


class DrawTermsFrozenError(ConflictError):
    code = "draw_terms_frozen"
    message = "This draw can no longer be changed."


class DrawNotDrawnError(ConflictError):
    code = "draw_not_drawn"
    message = "This draw has no winner."


class PrizeAlreadyRedeemedError(ConflictError):
    code = "prize_already_redeemed"
    message = "This prize has already been collected."
