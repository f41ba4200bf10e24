"""Turns Pydantic's validation errors into sentences for users."""

import re
from collections.abc import Sequence

from pydantic_core import ErrorDetails

from hereabouts.core.errors import InvalidFieldsError
from hereabouts.core.schemas import NO_NUL_PATTERN

REQUIRED_MESSAGE = "This is required."
UNSUPPORTED_CHARACTER_MESSAGE = "Remove the unsupported character."

MESSAGE_TEMPLATES = {
    "missing": REQUIRED_MESSAGE,
    "value_error": "{error}",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length} characters.",
    "string_unicode": UNSUPPORTED_CHARACTER_MESSAGE,
    "string_pattern_mismatch": "This isn't in the expected format.",
    "too_short": "Add at least {min_length}.",
    "too_long": "Use at most {max_length}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "json_invalid": "This isn't valid JSON.",
    "uuid_parsing": "This isn't a valid id.",
}


def describe_error(error: ErrorDetails) -> str:
    context = error.get("ctx", {})
    if context.get("pattern") == NO_NUL_PATTERN:
        return UNSUPPORTED_CHARACTER_MESSAGE
    if error["type"] == "string_too_short" and context["min_length"] == 1:
        return REQUIRED_MESSAGE
    template = MESSAGE_TEMPLATES.get(error["type"])
    return template.format(**context) if template else f"{error['msg'].removesuffix('.')}."


def get_field_name(error: ErrorDetails) -> str:
    """Return the top-level field of `error`, whose location starts with `body`, `query`, …"""
    source, *path = error["loc"]
    return path[0] if path and isinstance(path[0], str) else str(source)


def build_invalid_fields_error(errors: Sequence[ErrorDetails]) -> InvalidFieldsError:
    field_errors: dict[str, str] = {}
    for error in errors:
        field_errors.setdefault(get_field_name(error), describe_error(error))

    field_name, description = next(iter(field_errors.items()))
    label = re.sub(r"(?<=[a-z])(?=[A-Z])|_", " ", field_name).capitalize()
    return InvalidFieldsError(field_errors, f"{label}: {description}")
