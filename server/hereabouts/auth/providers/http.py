import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import httpx

from hereabouts.auth.errors import ProviderUnavailableError

REQUEST_TIMEOUT_SECONDS = 5

# httpx logs request URLs at INFO, and Graph API URLs contain access tokens and the app secret.
logging.getLogger("httpx").setLevel(logging.WARNING)


class ProviderClient:
    """HTTP client that reports every provider outage as `ProviderUnavailableError`."""

    def __init__(self, transport: httpx.AsyncBaseTransport | None = None) -> None:
        self._transport = transport

    async def get(self, url: str, params: Mapping[str, str] | None = None) -> httpx.Response:
        return await self._send_request(httpx.Request("GET", url, params=params))

    async def post_form(self, url: str, fields: Mapping[str, str]) -> httpx.Response:
        return await self._send_request(httpx.Request("POST", url, data=fields))

    async def _send_request(self, request: httpx.Request) -> httpx.Response:
        request.extensions["timeout"] = httpx.Timeout(REQUEST_TIMEOUT_SECONDS).as_dict()
        try:
            async with httpx.AsyncClient(transport=self._transport) as client:
                response = await client.send(request)
        except httpx.RequestError as error:
            raise ProviderUnavailableError from error
        if response.is_server_error or response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            raise ProviderUnavailableError
        return response


def parse_json_object(response: httpx.Response) -> dict[str, Any]:
    try:
        body: dict[str, Any] = response.json()
    except ValueError as error:
        raise ProviderUnavailableError from error
    return body
