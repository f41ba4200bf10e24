"""The origin of the URLs in responses and mail. Each request and job sets it."""

from contextvars import ContextVar

current_base_url: ContextVar[str] = ContextVar("public_base_url")


def set_public_base_url(url: str) -> None:
    current_base_url.set(url)


def get_public_base_url() -> str:
    """Return the base URL, which has no trailing slash."""
    return current_base_url.get()
