"""The one error shape of the API, and the errors that any package can raise."""

from collections import defaultdict
from typing import Any, ClassVar

from hereabouts.core.schemas import Schema


class ErrorResponse(Schema):
    code: str
    message: str
    field_errors: dict[str, str] | None = None


class ApiError(Exception):
    """Base class. Clients branch on `code` and show `message` to the user."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    message: str

    def __init__(
        self,
        message: str | None = None,
        *,
        field_errors: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        self.message = message or self.message
        self.field_errors = field_errors
        self.headers = headers
        super().__init__(self.message)


class BadRequestError(ApiError):
    status_code = 400
    code = "bad_request"
    message = "The request could not be read."


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = "Sign in to continue."


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    message = "You don't have permission to do that."


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "We couldn't find that."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    message = "This address doesn't accept that method."


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"
    message = "That is no longer possible."


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    message = "That is too large to send."


class UnprocessableError(ApiError):
    status_code = 422
    code = "unprocessable"
    message = "That request isn't valid."


class InvalidFieldsError(UnprocessableError):
    code = "invalid_fields"
    message = "Some fields need attention."

    def __init__(self, field_errors: dict[str, str], message: str | None = None) -> None:
        """`field_errors` maps a camelCase field name to a sentence for the user."""
        super().__init__(message or next(iter(field_errors.values())), field_errors=field_errors)


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = "Too many requests. Try again shortly."


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = "Something went wrong on our side. Try again."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "Hereabouts is unavailable right now. Try again in a moment."


def declare_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument, which lists the error codes of each status."""
    codes_by_status = defaultdict(list)
    for error_class in error_classes:
        codes_by_status[error_class.status_code].append(f"`{error_class.code}`")
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }
