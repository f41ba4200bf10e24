from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from hereabouts.core.errors import InvalidFieldsError


def get_current_time() -> datetime:
    return datetime.now(UTC)


def convert_to_zone(instant: datetime, time_zone: str) -> datetime:
    """Return `instant` with the offset that `time_zone` has at that instant, for a response."""
    return instant.astimezone(ZoneInfo(time_zone))


def resolve_wall_clock_time(value: datetime, time_zone: str, field_name: str) -> datetime:
    """Return `value` in UTC, reading a naive `value` as wall-clock time in `time_zone`.

    An ambiguous time takes its first occurrence. A time in a DST gap raises
    `InvalidFieldsError` for `field_name`.
    """
    if value.tzinfo is not None:
        return value.astimezone(UTC)

    instant = value.replace(tzinfo=ZoneInfo(time_zone), fold=0).astimezone(UTC)
    if convert_to_zone(instant, time_zone).replace(tzinfo=None) != value:
        raise InvalidFieldsError(
            {field_name: "The clocks go forward then, so this time doesn't exist. Pick another."}
        )
    return instant
