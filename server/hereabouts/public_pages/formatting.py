"""The wording of dates and counts, which follows the app's."""

from datetime import datetime, timedelta

from hereabouts.core.time_formatting import format_clock, format_short_date

# An event this short that passes midnight reads as one night, not two days.
OVERNIGHT_LIMIT = timedelta(hours=12)


def is_single_day(start: datetime, end: datetime) -> bool:
    return start.date() == end.date() or end - start <= OVERNIGHT_LIMIT


def format_date_range(start: datetime, end: datetime) -> str:
    if is_single_day(start, end):
        return f"{start:%A, %B} {start.day}, {start.year}"
    return f"{format_short_date(start)} \N{EN DASH} {format_short_date(end)}, {end.year}"


def format_time_range(start: datetime, end: datetime, time_zone: str) -> str:
    """Always names the zone, because the server does not know the reader's."""
    clocks = [
        format_clock(time) if is_single_day(start, end) else f"{time:%a} {format_clock(time)}"
        for time in (start, end)
    ]
    city_name = time_zone.rpartition("/")[2].replace("_", " ")
    return f"{clocks[0]} \N{EN DASH} {clocks[1]} {city_name} time"


def format_quantity(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def format_initials(name: str) -> str:
    return "".join(word[0] for word in name.split()[:2]).upper()
