from datetime import datetime, timedelta

REMINDER_LEAD_TIMES = (timedelta(hours=24), timedelta(hours=2))


def list_reminder_times(start_at: datetime, now: datetime) -> list[datetime]:
    """List the reminders of an event that are still ahead, earliest first."""
    return [start_at - lead_time for lead_time in REMINDER_LEAD_TIMES if start_at - lead_time > now]
