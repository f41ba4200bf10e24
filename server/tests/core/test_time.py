from datetime import UTC, datetime

import pytest

from hereabouts.core.errors import InvalidFieldsError
from hereabouts.core.time import resolve_wall_clock_time


def test_ambiguous_time_takes_its_first_occurrence():
    value = datetime.fromisoformat("2027-11-07T01:30")

    instant = resolve_wall_clock_time(value, "America/Chicago", "startAt")

    assert instant == datetime(2027, 11, 7, 6, 30, tzinfo=UTC)


def test_time_in_dst_gap_is_refused():
    value = datetime.fromisoformat("2027-03-14T02:30")

    with pytest.raises(InvalidFieldsError) as raised:
        resolve_wall_clock_time(value, "America/Chicago", "startAt")

    assert list(raised.value.field_errors) == ["startAt"]
