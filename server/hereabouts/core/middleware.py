from time import perf_counter
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hereabouts.core.error_handlers import (
    build_body_too_large_error,
    build_error_response,
    convert_unhandled_exception,
)
from hereabouts.core.errors import BodyTooLargeError
from hereabouts.core.public_url import set_public_base_url
from hereabouts.core.settings import Settings

MAX_JSON_BODY_BYTES = 64 * 1024

logger = structlog.stdlib.get_logger()


class RequestContextMiddleware:
    """Gives a request its id and base URL, answers unhandled exceptions and logs the result."""

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self.app = app
        self.settings = settings

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        set_public_base_url(self.get_base_url(scope))
        start_time = perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as exception:
            error = convert_unhandled_exception(exception)
            if status_code is None:
                await build_error_response(error)(scope, receive, send_with_request_id)

        # The query string is omitted: it holds coordinates and search text.
        logger.info(
            "request",
            method=scope["method"],
            path=scope["path"],
            status_code=status_code,
            duration_ms=round((perf_counter() - start_time) * 1000, 1),
        )

    def get_base_url(self, scope: Scope) -> str:
        if self.settings.trust_request_host:
            return str(Request(scope).base_url).removesuffix("/")
        return self.settings.public_base_url


class BodyLimitResponseMiddleware:
    """Replaces the plain-text 413 of Starlette's body limiter with the API's error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_413(message):
                is_replaced = True
                await build_error_response(build_body_too_large_error(scope))(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def is_plain_text_413(message: Message) -> bool:
    if message.get("status") != BodyTooLargeError.status_code:
        return False
    return Headers(raw=message["headers"])["content-type"].startswith("text/plain")
