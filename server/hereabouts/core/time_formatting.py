"""The wording of dates in notifications and public pages, which follows the app's."""

from datetime import datetime


def format_clock(time: datetime) -> str:
    return f"{time:%I:%M %p}".removeprefix("0")


def format_short_date(time: datetime) -> str:
    return f"{time:%a, %b} {time.day}"
