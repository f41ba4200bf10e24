from datetime import UTC, datetime, time, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

WEEKEND_START_TIME = time(17)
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
    zone = ZoneInfo(time_zone)
    today = now.astimezone(zone).date()

    def compute_instant(day_offset: int, local_time: time = time.min) -> datetime:
        return datetime.combine(today + timedelta(days=day_offset), local_time, zone)

    match date_filter:
        case DateFilter.TODAY:
            return now, compute_instant(1)
        case DateFilter.WEEK:
            return now, compute_instant(7)
        case DateFilter.WEEKEND:
            monday_offset = 7 - today.weekday()
            friday_evening = compute_instant(monday_offset - 3, WEEKEND_START_TIME)
            return max(now, friday_evening), compute_instant(monday_offset)
        case DateFilter.ANY:
            return now, END_OF_TIME
