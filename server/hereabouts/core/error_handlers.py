"""Converts every exception into the API's error shape."""

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import Scope

from hereabouts.core.errors import (
    ApiError,
    BadRequestError,
    BodyTooLargeError,
    ErrorResponse,
    InternalError,
    MethodNotAllowedError,
    NotFoundError,
    ServiceUnavailableError,
)
from hereabouts.core.validation_messages import build_invalid_fields_error

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE
# A retry can succeed after these: connection exception, missing database, transaction rollback,
# insufficient resources, database not accepting connections, operator intervention.
TRANSIENT_SQLSTATE_PREFIXES = ("08", "3D", "40", "53", "55000", "57")
HTTP_ERROR_CLASSES: dict[int, type[ApiError]] = {404: NotFoundError, 405: MethodNotAllowedError}

logger = structlog.stdlib.get_logger()


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, field_errors=error.field_errors)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def build_body_too_large_error(scope: Scope) -> BodyTooLargeError:
    limit = scope[MAX_BODY_SIZE_SCOPE_KEY]
    size = f"{limit // MEGABYTE} MB" if limit >= MEGABYTE else f"{limit // KILOBYTE} KB"
    return BodyTooLargeError(f"That is too large to send. The limit is {size}.")


def is_outage(exception: BaseException | None) -> bool:
    if isinstance(exception, DBAPIError):
        driver_error = exception.orig and exception.orig.__cause__
        return exception.connection_invalidated or is_outage(driver_error)
    if isinstance(exception, asyncpg.PostgresError):
        return getattr(exception, "sqlstate", "").startswith(TRANSIENT_SQLSTATE_PREFIXES)
    # asyncpg raises OSError, unwrapped, when it cannot connect.
    return isinstance(exception, OSError | PoolTimeoutError)


def convert_unhandled_exception(exception: Exception) -> ApiError:
    if is_outage(exception):
        logger.warning("service_unavailable", exception_type=type(exception).__name__)
        return ServiceUnavailableError()
    logger.error("unhandled_exception", exc_info=exception)
    return InternalError()


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(build_invalid_fields_error(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == BodyTooLargeError.status_code:
            return build_error_response(build_body_too_large_error(request.scope))
        error_class = HTTP_ERROR_CLASSES.get(error.status_code, BadRequestError)
        return build_error_response(error_class(headers=dict(error.headers or {})))
