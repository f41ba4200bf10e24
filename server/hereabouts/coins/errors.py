from hereabouts.core.errors import ConflictError


class InsufficientBalanceError(ConflictError):
    code = "insufficient_balance"
    message = "You don't have enough coins."
