from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from hereabouts.core.time import convert_to_zone, get_current_time


def get_local_time(time_zone: str, *, day_offset: int = 0, hour: int = 0) -> datetime:
    """Return the instant of `hour` o'clock in `time_zone`, `day_offset` days from today there."""
    today = convert_to_zone(get_current_time(), time_zone).date()
    return datetime.combine(today + timedelta(days=day_offset), time(hour), ZoneInfo(time_zone))
