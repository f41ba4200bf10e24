from datetime import UTC, datetime
from enum import StrEnum

from hereabouts.core.time import build_local_time, convert_to_zone

WEEKEND_START_HOUR = 17
END_OF_TIME = datetime(9999, 1, 1, tzinfo=UTC)


class DateFilter(StrEnum):
    TODAY = "today"
    WEEKEND = "weekend"
    WEEK = "week"
    ANY = "any"


def compute_date_window(
    date_filter: DateFilter, time_zone: str, now: datetime
) -> tuple[datetime, datetime]:
    """Return the interval that a matching event overlaps. Its end is exclusive."""
    today = convert_to_zone(now, time_zone).date()

    match date_filter:
        case DateFilter.TODAY:
            return now, build_local_time(today, time_zone, day_offset=1)
        case DateFilter.WEEK:
            return now, build_local_time(today, time_zone, day_offset=7)
        case DateFilter.WEEKEND:
            monday_offset = 7 - today.weekday()
            friday_evening = build_local_time(
                today, time_zone, day_offset=monday_offset - 3, hour=WEEKEND_START_HOUR
            )
            return max(now, friday_evening), build_local_time(
                today, time_zone, day_offset=monday_offset
            )
        case DateFilter.ANY:
            return now, END_OF_TIME
