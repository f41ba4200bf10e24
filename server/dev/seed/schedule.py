from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from dev.seed.catalog import EventSpec
from hereabouts.core.time import convert_to_zone

TIME_ZONE = "America/Chicago"


def get_start_time(spec: EventSpec, now: datetime, start_time: time) -> datetime:
    local_now = convert_to_zone(now, TIME_ZONE)
    if spec.day_offset is None:
        # A fifth of the event has passed, so that live events differ in their start.
        start_at = local_now - timedelta(hours=spec.duration_hours / 5)
        return start_at.replace(minute=start_at.minute // 30 * 30, second=0, microsecond=0)
    start_date = local_now.date() + timedelta(days=spec.day_offset)
    return datetime.combine(start_date, start_time, ZoneInfo(TIME_ZONE))


def build_schedule(spec: EventSpec, now: datetime) -> dict[str, datetime]:
    """Return the values of the event's time columns, relative to `now`."""
    duration = timedelta(hours=spec.duration_hours)
    start_at = get_start_time(spec, now, spec.start_time)
    schedule = {"start_at": start_at, "end_at": start_at + duration}
    if spec.approved:
        approved_start_at = get_start_time(spec, now, spec.approved.start_time)
        schedule["approved_start_at"] = approved_start_at
        schedule["approved_end_at"] = approved_start_at + duration
    return schedule
