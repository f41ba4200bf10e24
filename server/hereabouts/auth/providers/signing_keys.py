import asyncio
import re
from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from typing import Any

from jose import jwt
from jose.exceptions import JOSEError

from hereabouts.auth.errors import InvalidCredentialError, ProviderUnavailableError
from hereabouts.auth.providers.http import ProviderClient, parse_json_object
from hereabouts.core.time import get_current_time

SIGNING_ALGORITHM = "RS256"
DEFAULT_CACHE_LIFETIME = timedelta(hours=1)
MIN_DOWNLOAD_INTERVAL = timedelta(minutes=1)

KeyParser = Callable[[dict[str, Any]], dict[str, Any]]


def index_jwks(document: dict[str, Any]) -> dict[str, Any]:
    return {key["kid"]: key for key in document["keys"]}


class SigningKeyCache:
    """A provider's public keys by key ID, cached for the response's `max-age`."""

    def __init__(self, client: ProviderClient, url: str, parse_keys: KeyParser) -> None:
        self._client = client
        self._url = url
        self._parse_keys = parse_keys
        self._keys: dict[str, Any] = {}
        self._downloaded_at = self._expires_at = datetime.min.replace(tzinfo=UTC)
        self._download_task: asyncio.Task[None] | None = None

    async def get_token_key(self, token: str) -> Any:
        """Return the public key that the `kid` header of `token` names."""
        key_id = read_key_id(token)
        if self._is_stale(key_id):
            # Concurrent sign-ins share one download, and its failure.
            if self._download_task is None or self._download_task.done():
                self._download_task = asyncio.create_task(self._download_keys())
            await asyncio.shield(self._download_task)
        if key_id not in self._keys:
            raise InvalidCredentialError
        return self._keys[key_id]

    def _is_stale(self, key_id: str) -> bool:
        now = get_current_time()
        if now < self._downloaded_at + MIN_DOWNLOAD_INTERVAL:
            return False
        return now >= self._expires_at or key_id not in self._keys

    async def _download_keys(self) -> None:
        response = await self._client.get(self._url)
        if not response.is_success:
            raise ProviderUnavailableError
        self._keys = self._parse_keys(parse_json_object(response))
        max_age = re.search(r"max-age=(\d+)", response.headers.get("Cache-Control", ""))
        lifetime = timedelta(seconds=int(max_age[1])) if max_age else DEFAULT_CACHE_LIFETIME
        self._downloaded_at = get_current_time()
        self._expires_at = self._downloaded_at + lifetime


def read_key_id(token: str) -> str:
    try:
        header = jwt.get_unverified_header(token)
    except JOSEError as error:
        raise InvalidCredentialError from error
    key_id = header.get("kid")
    if header.get("alg") != SIGNING_ALGORITHM or not isinstance(key_id, str):
        raise InvalidCredentialError
    return key_id
