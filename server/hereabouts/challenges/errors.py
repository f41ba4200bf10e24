from hereabouts.core.errors import ConflictError, NotFoundError


class ChallengeNotFoundError(NotFoundError):
    code = "challenge_not_found"
    message = "We couldn't find that challenge."


class ChallengeAlreadyClaimedError(ConflictError):
    code = "challenge_already_claimed"
    message = "You already claimed this reward."


class ChallengeIncompleteError(ConflictError):
    code = "challenge_incomplete"
    message = "Finish this challenge to claim its reward."


class ChallengeNotActiveError(ConflictError):
    code = "challenge_not_active"
    message = "That isn't one of today's challenges."
