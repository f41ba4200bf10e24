import csv
import io
from datetime import UTC, datetime

import pytest

from hereabouts.core.time import get_current_time
from hereabouts.organizers import participants_csv


@pytest.fixture
async def event(organizer, create_event):
    return await create_event(organizer)


@pytest.fixture
def add_participant(event, create_user, create_participation):
    async def add(display_name, **values):
        user = await create_user(display_name=display_name)
        await create_participation(user, event, **values)
        return user

    return add


@pytest.fixture
def request_participants(client, authorize, organizer, event):
    async def request(suffix="", method="GET", **params):
        path = f"/organizers/{organizer.id}/events/{event.id}/participants{suffix}"
        return await client.request(method, path, params=params, headers=authorize(organizer))

    return request


def list_names(response):
    return [participant["displayName"] for participant in response.json()["items"]]


def parse_csv(response):
    return list(csv.reader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))


async def test_list_has_only_this_events_current_participants(
    add_participant, create_user, create_event, create_participation, request_participants
):
    await add_participant("Maya")
    await add_participant("Noor", status="left")
    await add_participant("Ari")
    await create_participation(await create_user(), await create_event())

    assert list_names(await request_participants()) == ["Maya", "Ari"]


@pytest.mark.parametrize(
    ("search_text", "expected_names"),
    [
        ("zoe", ["Zoë Lindqvist"]),
        ("LIND Zoe\u0308", ["Zoë Lindqvist"]),
        ("o\u2019b", ["Pat O'Brien"]),
        ("太郎", ["山田太郎"]),
        ("%", []),
    ],
)
async def test_search_ignores_case_accents_and_word_order(
    add_participant, request_participants, search_text, expected_names
):
    for name in ("Zoë Lindqvist", "Pat O'Brien", "山田太郎"):
        await add_participant(name)

    assert list_names(await request_participants(q=search_text)) == expected_names


async def test_deleted_user_is_anonymous_in_list_search_and_export(
    event, create_user, create_participation, request_participants
):
    user = await create_user(display_name="Maya", deletion_requested_at=get_current_time())
    await create_participation(user, event)

    assert list_names(await request_participants()) == ["Former member"]
    assert list_names(await request_participants(q="Maya")) == []
    assert parse_csv(await request_participants(".csv"))[1][0] == "Former member"


async def test_check_in_is_idempotent_and_counted(
    event, add_participant, request_participants, get_managed_event
):
    user = await add_participant("Maya")
    await add_participant("Ari")

    first = await request_participants(f"/{user.id}/check-in", "POST")
    second = await request_participants(f"/{user.id}/check-in", "POST")

    assert first.json() == second.json()
    assert (await get_managed_event(event.id))["checkedInCount"] == 1


async def test_check_in_is_reversible(add_participant, request_participants):
    user = await add_participant("Maya", checked_in_at=get_current_time())

    response = await request_participants(f"/{user.id}/check-in", "DELETE")

    assert response.json() == {"checkedInAt": None, "checkedInCount": 0}


async def test_user_who_left_cannot_be_checked_in(add_participant, request_participants):
    user = await add_participant("Maya", status="left")

    response = await request_participants(f"/{user.id}/check-in", "POST")

    assert response.status_code == 404


async def test_csv_is_utf8_with_a_bom_quoting_and_venue_time(add_participant, request_participants):
    await add_participant("Zoë", joined_at=datetime(2027, 1, 5, 18, 30, 0, 123, tzinfo=UTC))
    await add_participant('Kim, "Jo"', joined_at=datetime(2027, 7, 5, 18, 30, tzinfo=UTC))

    response = await request_participants(".csv")

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.content.decode() == (
        "\ufeffdisplayName,joinedAt,status\r\n"
        "Zoë,2027-01-05T12:30:00-06:00,joined\r\n"
        '"Kim, ""Jo""",2027-07-05T13:30:00-05:00,joined\r\n'
    )


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1+1", "\uff1d1+1"])
async def test_csv_neutralizes_formulas(add_participant, request_participants, name):
    await add_participant(name)

    assert parse_csv(await request_participants(".csv"))[1][0] == f"'{name}"


async def test_csv_lists_who_left_only_on_request(add_participant, request_participants):
    await add_participant("Noor", status="left")
    await add_participant("Maya")

    current_rows = parse_csv(await request_participants(".csv"))[1:]
    all_rows = parse_csv(await request_participants(".csv", includeLeft=True))[1:]

    assert [row[::2] for row in current_rows] == [["Maya", "joined"]]
    assert [row[::2] for row in all_rows] == [["Maya", "joined"], ["Noor", "left"]]


async def test_csv_batches_lose_no_rows_with_equal_join_times(
    monkeypatch, add_participant, request_participants
):
    monkeypatch.setattr(participants_csv, "BATCH_SIZE", 2)
    names, joined_at = ["A", "B", "C", "D", "E"], get_current_time()
    for name in names:
        await add_participant(name, joined_at=joined_at)

    rows = parse_csv(await request_participants(".csv"))[1:]

    assert sorted(row[0] for row in rows) == names
