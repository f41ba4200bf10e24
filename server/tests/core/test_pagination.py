from uuid import uuid4

import pytest

from hereabouts.core.pagination import encode_cursor


async def test_pages_continue_after_the_cursor(sample_client, create_user):
    for name in "abcd":
        await create_user(display_name=name)

    first_page = (await sample_client.get("/samples", params={"limit": 2})).json()
    params = {"limit": 2, "cursor": first_page["nextCursor"]}
    second_page = (await sample_client.get("/samples", params=params)).json()

    assert first_page["items"] == ["d", "c"]
    assert second_page == {"items": ["b", "a"], "nextCursor": None}


@pytest.mark.parametrize(
    "cursor",
    [
        "not a cursor",
        "é",
        encode_cursor(1),
        encode_cursor("2027-01-01T00:00:00", uuid4()),
        encode_cursor("0001-01-01T00:00:00+10:00", uuid4()),
    ],
    ids=["text", "non-ascii", "length", "naive", "overflow"],
)
async def test_forged_cursor_is_refused(sample_client, cursor):
    response = await sample_client.get("/samples", params={"cursor": cursor})

    assert response.status_code == 422
    assert "cursor" in response.json()["fieldErrors"]


async def test_page_size_is_limited(sample_client):
    response = await sample_client.get("/samples", params={"limit": 101})

    assert response.json()["message"] == "Limit: Enter 100 or less."
