from hereabouts.core.errors import ForbiddenError, ServiceUnavailableError, UnauthorizedError


class InvalidCredentialError(UnauthorizedError):
    code = "invalid_credential"
    message = "We couldn't confirm that sign-in. Please try again."


class InvalidRefreshTokenError(UnauthorizedError):
    code = "invalid_refresh_token"
    message = "You were signed out. Please sign in again."


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"
    message = "This account is suspended. Contact support if you think that's a mistake."


class ProviderUnavailableError(ServiceUnavailableError):
    code = "provider_unavailable"
    message = "We couldn't reach the sign-in provider. Try again in a moment."


class ProviderNotConfiguredError(ServiceUnavailableError):
    code = "provider_not_configured"
    message = "That way of signing in isn't available. Choose another."
