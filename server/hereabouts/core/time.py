from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from hereabouts.core.errors import InvalidFieldsError


def get_current_time() -> datetime:
    return datetime.now(UTC)


def convert_to_zone(instant: datetime, time_zone: str) -> datetime:
    """Return `instant` with the offset that `time_zone` has at that instant, for a response."""
    return instant.astimezone(ZoneInfo(time_zone))


def get_local_date(time_zone: str) -> date:
    return convert_to_zone(get_current_time(), time_zone).date()


def build_local_time(day: date, time_zone: str, *, day_offset: int = 0, hour: int = 0) -> datetime:
    """Return the instant of `hour` o'clock in `time_zone`, `day_offset` days after `day`."""
    return datetime.combine(day + timedelta(days=day_offset), time(hour), ZoneInfo(time_zone))


def get_local_midnight(time_zone: str) -> datetime:
    """Return the start of today in `time_zone`."""
    return build_local_time(get_local_date(time_zone), time_zone)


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
